import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../hooks';
import { AppText } from './AppText';
import { CenteredContent } from './CenteredContent';

export const LoadingState = ({ message }: { message: string }) => {
  const { colors } = useTheme();
  return (
    <CenteredContent aria-live="polite">
      <ActivityIndicator aria-hidden size="large" color={colors.brand} />
      <AppText color="inkMuted" align="center">
        {message}
      </AppText>
    </CenteredContent>
  );
};
