import { Header, Screen } from '../../components/common';

export const PaywallScreen = () => <Screen header={<Header title="Paywall" />} />;
