import { Header, Screen } from '../../components/common';

export const SettingsScreen = () => <Screen header={<Header title="Settings" leading="none" />} />;
