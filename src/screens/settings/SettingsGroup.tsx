import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components/common';
import { SPACING } from '../../config';

export const SettingsGroup = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <View style={styles.group}>
    <AppText role="heading" variant="label" color="inkMuted">
      {title}
    </AppText>
    <Card isFlush>{children}</Card>
  </View>
);

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
