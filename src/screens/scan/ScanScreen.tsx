import { Header, Screen } from '../../components/common';

export const ScanScreen = () => <Screen header={<Header title="Scan" />} />;
