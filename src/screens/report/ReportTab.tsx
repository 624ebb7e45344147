import { compareDesc } from 'date-fns/compareDesc';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config';
import type { PricedItem } from '../../domain';
import {
  selectDisplayConversion,
  selectItemReports,
  selectLanguage,
  useAppSelector,
} from '../../store';
import { EarlierReports } from './EarlierReports';
import { IssuedReportCard } from './IssuedReportCard';
import { NewReportCard } from './NewReportCard';

export const ReportTab = ({ item }: { item: PricedItem }) => {
  const language = useAppSelector(selectLanguage);
  const { currency } = useAppSelector(selectDisplayConversion);
  const reports = useAppSelector(state => selectItemReports(state, item.id));
  const valuationId = item.valuation.id;

  const currentReport = reports.find(
    report =>
      report.valuationId === valuationId &&
      report.currency === currency &&
      report.language === language,
  );
  const earlierReports = reports
    .filter(report => report !== currentReport)
    .sort((first, second) => compareDesc(first.issuedAt, second.issuedAt));
  const hasEarlierReports = earlierReports.length > 0;

  return (
    <View style={styles.container}>
      {currentReport ? (
        <IssuedReportCard report={currentReport} />
      ) : (
        // The key clears an error that concerned the previous valuation.
        <NewReportCard key={valuationId} item={item} hasEarlierReports={hasEarlierReports} />
      )}
      {hasEarlierReports && <EarlierReports reports={earlierReports} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.lg },
});
