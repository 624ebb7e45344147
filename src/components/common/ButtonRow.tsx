import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config';
import { Button, type ButtonProps } from './Button';

/** Lays out `buttons` side by side, and stacks them when their labels do not fit. */
export const ButtonRow = ({ buttons }: { buttons: ButtonProps[] }) => (
  <View style={styles.row}>
    {buttons.map(button => (
      <Button key={button.label} {...button} style={styles.button} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
