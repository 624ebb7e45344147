import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common';
import { SPACING } from '../../config';

export const StepHeading = ({ title, message }: { title: string; message: string }) => (
  <View aria-live="polite" style={styles.heading}>
    <AppText role="heading" variant="title">
      {title}
    </AppText>
    <AppText color="inkMuted">{message}</AppText>
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
});
