import { FREE_SCANS_PER_MONTH } from '@tagworth/contract';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { formatDate, getQuotaResetTime } from '../../domain';
import { useLocale } from '../../hooks';
import { selectQuota, selectScansLeft, useAppSelector } from '../../store';

interface QuotaNoticeProps {
  /** True when the paywall interrupted the valuation of a stored photo. */
  hasSavedPhoto: boolean;
}

export const QuotaNotice = ({ hasSavedPhoto }: QuotaNoticeProps) => {
  const { t } = useTranslation(['paywall', 'home']);
  const locale = useLocale();
  const scansLeft = useAppSelector(selectScansLeft);
  const resetTime = getQuotaResetTime(useAppSelector(selectQuota), new Date());

  return (
    <>
      <Notice
        tone="neutral"
        icon={CalendarIcon}
        title={scansLeft > 0 ? t('home:quota.scansLeft', { count: scansLeft }) : t('quota.usedUp')}
        message={t('quota.reset', {
          count: FREE_SCANS_PER_MONTH,
          date: formatDate(resetTime, locale),
        })}
      />
      {hasSavedPhoto && <Notice tone="neutral" icon={ImageIcon} message={t('quota.draftSaved')} />}
    </>
  );
};
