import { Header, Screen } from '../../components/common';

export const SellerProfileScreen = () => <Screen header={<Header title="SellerProfile" />} />;
