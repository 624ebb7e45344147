import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface SectionProps {
  title: string;
  description?: string;
  /** A text button opposite the title. */
  action?: ButtonProps;
}

export const Section = ({
  title,
  description,
  action,
  children,
}: PropsWithChildren<SectionProps>) => (
  <View style={styles.section}>
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {!!description && (
          <AppText variant="bodySmall" color="inkMuted">
            {description}
          </AppText>
        )}
      </View>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  // The negative margins keep the touch target from adding height to the header.
  action: { maxWidth: '50%', marginVertical: -10, marginRight: -SPACING.sm },
});
