import { Header, Screen } from '../../components/common';

export const ReportPdfScreen = () => <Screen header={<Header title="ReportPdf" />} />;
