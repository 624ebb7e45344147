import { Header, Screen } from '../../components/common';

export const ListingScreen = () => <Screen header={<Header title="Listing" />} />;
