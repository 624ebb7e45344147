import { useNavigation } from '@react-navigation/native';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import LinkIcon from 'lucide-react-native/icons/link';
import ShareIcon from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText, Badge, Button, ButtonRow, Card } from '../../components/common';
import { PALETTES, RADII, SPACING } from '../../config';
import { formatDate, type SavedReport } from '../../domain';
import { useCopyText, useLocale, useServices, useShareFile } from '../../hooks';
import { selectIsOnline, useAppSelector } from '../../store';
import { usePdfDownload } from './usePdfDownload';

const QR_CODE_SIZE = 148;
/** Used in dark mode too: not every scanner reads an inverted code. */
const QR_CODE_COLORS = PALETTES.light;

export const IssuedReportCard = ({ report }: { report: SavedReport }) => {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const locale = useLocale();
  const copyText = useCopyText();
  const isOnline = useAppSelector(selectIsOnline);
  const downloadPdf = usePdfDownload(report);
  const { shareFile, isSharing } = useShareFile(downloadPdf, t('shareFailed'));
  const verifyUrl = useServices().api.resolveUrl(report.verifyPath);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Badge
          tone="high"
          icon={BadgeCheckIcon}
          label={t('issuedOn', { date: formatDate(report.issuedAt, locale) })}
        />
        <View accessible role="img" aria-label={t('qrCode')} style={styles.qrCode}>
          <QRCode
            value={verifyUrl}
            size={QR_CODE_SIZE}
            color={QR_CODE_COLORS.ink}
            backgroundColor={QR_CODE_COLORS.panel}
          />
        </View>
        <View accessible>
          <AppText variant="caption" color="inkMuted" align="center">
            {t('code')}
          </AppText>
          <AppText
            testID="report-code"
            variant="title"
            align="center"
            selectable
            style={styles.code}
          >
            {report.code}
          </AppText>
        </View>
        <AppText variant="bodySmall" color="inkMuted" align="center">
          {t('explanation')}
        </AppText>
      </View>
      <View style={styles.actions}>
        <ButtonRow
          buttons={[
            {
              label: t('viewPdf'),
              icon: FileTextIcon,
              variant: 'secondary',
              isDisabled: !isOnline,
              onPress: () => navigation.navigate('ReportPdf', { reportId: report.id }),
            },
            {
              label: t('sharePdf'),
              icon: ShareIcon,
              isLoading: isSharing,
              isDisabled: !isOnline,
              onPress: shareFile,
            },
          ]}
        />
        <Button
          variant="text"
          icon={LinkIcon}
          label={t('copyLink')}
          onPress={() => copyText(verifyUrl, t('linkCopied'))}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  summary: { alignItems: 'center', gap: SPACING.sm },
  // The padding is the code's quiet zone.
  qrCode: { padding: SPACING.md, borderRadius: RADII.card, backgroundColor: QR_CODE_COLORS.panel },
  code: { letterSpacing: 2 },
  actions: { gap: SPACING.xs },
});
