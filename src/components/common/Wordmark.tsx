import { StyleSheet, View } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../config';
import { AppText, type AppTextProps } from './AppText';
import { BrandMark } from './BrandMark';

/** The mark beside the app's name. */
export const Wordmark = ({ variant = 'title', ...textProps }: AppTextProps) => (
  <View style={styles.row}>
    <BrandMark size={TYPOGRAPHY[variant].fontSize + SPACING.xs} />
    <AppText variant={variant} {...textProps}>
      Tagworth
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
