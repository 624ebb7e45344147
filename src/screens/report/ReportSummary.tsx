import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common';
import { SPACING } from '../../config';

interface ReportSummaryProps {
  rows: { label: string; value: string }[];
}

export const ReportSummary = ({ rows }: ReportSummaryProps) => (
  <View style={styles.rows}>
    {rows.map(({ label, value }) => (
      <View key={label} accessible style={styles.row}>
        <AppText variant="bodySmall" color="inkMuted" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" align="right" style={styles.value}>
          {value}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
