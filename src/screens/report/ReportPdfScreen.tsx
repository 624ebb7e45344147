import { useQuery } from '@tanstack/react-query';
import ShareIcon from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Header, LoadingState, Screen } from '../../components/common';
import type { SavedReport } from '../../domain';
import { createThemedStyles, useServices, useShareFile } from '../../hooks';
import type { RootScreenProps } from '../../navigation';
import { selectReportById, useAppSelector } from '../../store';
import type { SharedFile } from '../../types/device';
import { usePdfDownload } from './usePdfDownload';

const SharePdfButton = ({ file }: { file: SharedFile }) => {
  const { t } = useTranslation('report');
  const { shareFile, isSharing } = useShareFile(async () => file, t('shareFailed'));
  return (
    <Button label={t('sharePdf')} icon={ShareIcon} isLoading={isSharing} onPress={shareFile} />
  );
};

const PdfViewer = ({ report }: { report: SavedReport }) => {
  const { t } = useTranslation(['report', 'common']);
  const styles = useStyles();
  const { PdfView } = useServices().device;
  const downloadPdf = usePdfDownload(report);
  const [hasRenderFailed, setHasRenderFailed] = useState(false);
  const {
    data: file,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['reportPdf', report.id],
    queryFn: downloadPdf,
    staleTime: Infinity,
    // The system can purge the cache directory, so each visit downloads the file again.
    gcTime: 0,
  });
  const header = <Header title={t('pdf.title', { code: report.code })} />;

  const retryDownload = () => {
    setHasRenderFailed(false);
    void refetch();
  };

  if (isFetching) {
    return (
      <Screen header={header}>
        <LoadingState message={t('pdf.loading')} />
      </Screen>
    );
  }
  if (!file || hasRenderFailed) {
    return (
      <Screen header={header}>
        <EmptyState
          title={t('pdf.failedTitle')}
          message={t('pdf.failedMessage')}
          action={{
            label: t('common:actions.retry'),
            variant: 'secondary',
            onPress: retryDownload,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<SharePdfButton file={file} />} isScrollable={false}>
      <PdfView uri={file.uri} onError={() => setHasRenderFailed(true)} style={styles.pdf} />
    </Screen>
  );
};

export const ReportPdfScreen = ({ route }: RootScreenProps<'ReportPdf'>) => {
  const report = useAppSelector(state => selectReportById(state, route.params.reportId));
  return report ? <PdfViewer report={report} /> : null;
};

const useStyles = createThemedStyles(colors => ({
  pdf: { flex: 1, backgroundColor: colors.well },
}));
