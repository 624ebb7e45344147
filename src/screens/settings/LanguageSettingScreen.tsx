import { Header, Screen } from '../../components/common';

export const LanguageSettingScreen = () => <Screen header={<Header title="LanguageSetting" />} />;
