import { Header, Screen } from '../../components/common';

export const ItemScreen = () => <Screen header={<Header title="Item" />} />;
