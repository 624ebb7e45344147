import { Header, Screen } from '../../components/common';

export const HomeScreen = () => <Screen header={<Header title="Home" leading="none" />} />;
