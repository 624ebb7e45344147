import { Header, Screen } from '../../components/common';

export const GoalScreen = () => <Screen header={<Header title="Goal" />} />;
