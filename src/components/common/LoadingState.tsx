import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../config';
import { useTheme } from '../../hooks';
import { AppText } from './AppText';

export const LoadingState = ({ message }: { message: string }) => {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.brand} />
      <AppText color="inkMuted" align="center">
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
