import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Divider, Icon, type IconSource, Section } from '../../components/common';
import { SPACING } from '../../config';
import { formatDate, formatPercent, type SavedValuation } from '../../domain';
import { createThemedStyles, useLocale, useMoney } from '../../hooks';
import { selectRateTable, useAppSelector } from '../../store';
import { describeBasis } from './describeBasis';

const MAX_DISPLAYED_LIMITERS = 3;

interface ExplanationProps {
  icon: IconSource;
  summary: string;
  details: string;
}

const Explanation = ({ icon, summary, details, children }: PropsWithChildren<ExplanationProps>) => {
  const styles = useStyles();
  return (
    <View style={styles.explanation}>
      <Icon source={icon} size={22} color="brand" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{summary}</AppText>
        <AppText variant="bodySmall" color="inkMuted">
          {details}
        </AppText>
        {children}
      </View>
    </View>
  );
};

/** Explains the evidence behind the price, what lowers the confidence and what would raise it. */
export const PriceBasisSection = ({ valuation }: { valuation: SavedValuation }) => {
  const { t } = useTranslation('item');
  const styles = useStyles();
  const locale = useLocale();
  const { currency } = useMoney();
  const rateTable = useAppSelector(selectRateTable);
  const pricedDate = formatDate(valuation.pricedAt, locale);

  return (
    <Section title={t('basis.title')}>
      <Card>
        <Explanation icon={ChartColumnIcon} {...describeBasis(valuation.basis, t, locale)}>
          <AppText variant="bodySmall" color="inkMuted">
            {rateTable && currency !== 'USD'
              ? t('basis.pricedAndConverted', {
                  pricedDate,
                  ratesDate: formatDate(rateTable.date, locale),
                })
              : t('basis.priced', { pricedDate })}
          </AppText>
        </Explanation>
        <Divider />
        <Explanation
          icon={GaugeIcon}
          summary={t('confidence.summary', {
            percent: formatPercent(valuation.confidence, locale),
          })}
          details={t('confidence.definition')}
        >
          {valuation.confidenceLimiters.slice(0, MAX_DISPLAYED_LIMITERS).map(limiter => (
            <View key={limiter} accessible style={styles.limiter}>
              <AppText variant="label">{t(`confidence.limiters.${limiter}.cause`)}</AppText>
              <AppText variant="bodySmall" color="inkMuted">
                {t(`confidence.limiters.${limiter}.remedy`)}
              </AppText>
            </View>
          ))}
        </Explanation>
        {valuation.cautions.includes('often_faked') && (
          <>
            <Divider />
            <Explanation
              icon={ShieldAlertIcon}
              summary={t('oftenFaked.summary')}
              details={t('oftenFaked.details')}
            />
          </>
        )}
      </Card>
    </Section>
  );
};

const useStyles = createThemedStyles(colors => ({
  explanation: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
  limiter: {
    marginTop: 12,
    paddingLeft: SPACING.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.divider,
  },
}));
