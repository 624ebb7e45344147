import { Header, Screen } from '../../components/common';

export const CloseUpScreen = () => <Screen header={<Header title="CloseUp" />} />;
