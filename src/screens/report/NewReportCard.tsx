import FileCheckIcon from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Divider } from '../../components/common';
import { ValuationErrorNotice } from '../../components/valuation';
import { SPACING } from '../../config';
import type { PricedItem } from '../../domain';
import { useItemName, useMoney } from '../../hooks';
import { selectIsOnline, useAppSelector } from '../../store';
import { ReportSummary } from './ReportSummary';
import { useCreateReport } from './useCreateReport';

interface NewReportCardProps {
  item: PricedItem;
  hasEarlierReports: boolean;
}

export const NewReportCard = ({ item, hasEarlierReports }: NewReportCardProps) => {
  const { t } = useTranslation(['report', 'common']);
  const getItemName = useItemName();
  const { formatResaleRange } = useMoney();
  const isOnline = useAppSelector(selectIsOnline);
  const { mutate, error, isPending } = useCreateReport(item);

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('new.title')}
        </AppText>
        <AppText variant="bodySmall" color="inkMuted">
          {t(hasEarlierReports ? 'new.changedMessage' : 'new.message')}
        </AppText>
      </View>
      <Divider />
      <ReportSummary
        rows={[
          { label: t('item'), value: getItemName(item) },
          {
            label: t('common:details.condition'),
            value: t(`common:conditions.${item.valuation.condition}`),
          },
          { label: t('common:prices.resaleRange'), value: formatResaleRange(item.valuation) },
        ]}
      />
      <ValuationErrorNotice itemId={item.id} error={error} />
      <Button
        label={t('new.create')}
        icon={FileCheckIcon}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={mutate}
      />
      <AppText variant="caption" color="inkMuted">
        {t('new.privacy')}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
});
