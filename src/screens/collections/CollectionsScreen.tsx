import { Header, Screen } from '../../components/common';

export const CollectionsScreen = () => (
  <Screen header={<Header title="Collections" leading="none" />} />
);
