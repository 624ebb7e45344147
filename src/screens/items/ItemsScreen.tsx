import { Header, Screen } from '../../components/common';

export const ItemsScreen = () => <Screen header={<Header title="Items" leading="none" />} />;
