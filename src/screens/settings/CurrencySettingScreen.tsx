import { Header, Screen } from '../../components/common';

export const CurrencySettingScreen = () => <Screen header={<Header title="CurrencySetting" />} />;
