import { Header, Screen } from '../../components/common';

export const ItemFactsScreen = () => <Screen header={<Header title="ItemFacts" />} />;
