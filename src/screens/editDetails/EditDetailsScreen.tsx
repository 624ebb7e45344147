import { Header, Screen } from '../../components/common';

export const EditDetailsScreen = () => <Screen header={<Header title="EditDetails" />} />;
