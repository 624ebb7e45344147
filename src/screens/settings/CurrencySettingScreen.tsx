import { useTranslation } from 'react-i18next';
import { Header, Notice, Screen } from '../../components/common';
import { CurrencyPicker } from '../../components/profile';
import { formatDate } from '../../domain';
import { useLocale, useMoney } from '../../hooks';
import { selectPreferredCurrency, selectRateTable, useAppSelector } from '../../store';

export const CurrencySettingScreen = () => {
  const { t } = useTranslation('settings');
  const locale = useLocale();
  const { isUsdFallback } = useMoney();
  const currency = useAppSelector(selectPreferredCurrency);
  const rateTable = useAppSelector(selectRateTable);
  const ratesMessage = rateTable
    ? t('currency.ratesDate', { date: formatDate(rateTable.date, locale) })
    : t('currency.noRates');

  return (
    <Screen
      header={<Header title={t('currency.title')} />}
      footer={
        isUsdFallback && <Notice tone="medium" message={t('currency.missingRate', { currency })} />
      }
      isScrollable={false}
    >
      <CurrencyPicker header={<Notice tone="neutral" message={ratesMessage} />} />
    </Screen>
  );
};
