import { useNavigation } from '@react-navigation/native';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRow, Section } from '../../components/common';
import { formatDate, type SavedReport } from '../../domain';
import { useLocale, useMoney } from '../../hooks';

export const EarlierReports = ({ reports }: { reports: SavedReport[] }) => {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const locale = useLocale();
  const { formatRange } = useMoney();

  const describeReport = ({ issuedAt, currency, snapshot }: SavedReport) => {
    const { resaleLow, resaleHigh } = snapshot.prices;
    const range = formatRange(resaleLow, resaleHigh, currency);
    return `${snapshot.itemName}\n${range} · ${formatDate(issuedAt, locale)}`;
  };

  return (
    <Section title={t('earlier.title')} description={t('earlier.description')}>
      <Card isFlush>
        {reports.map((report, index) => (
          <Fragment key={report.id}>
            {index > 0 && <Divider />}
            <ListRow
              icon={FileTextIcon}
              title={report.code}
              subtitle={describeReport(report)}
              onPress={() => navigation.navigate('ReportPdf', { reportId: report.id })}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
};
