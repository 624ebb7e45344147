import { Header, Screen } from '../../components/common';

export const CollectionDetailScreen = () => <Screen header={<Header title="CollectionDetail" />} />;
