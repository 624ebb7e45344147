import type { Currency } from '@tagworth/contract';
import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, View } from 'react-native';
import { RADII, SPACING } from '../../config';
import { createThemedStyles } from '../../hooks';
import { CURRENCY_NAMES } from '../../i18n/names';
import {
  profileUpdated,
  selectLanguage,
  selectPreferredCurrency,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { AppText, EmptyState, SearchField } from '../common';
import { OptionCard } from '../options';
import { searchCurrencies, sortCurrencies } from './searchCurrencies';

interface CurrencyPickerProps {
  /** Rendered above the search field. A query hides it, to keep the results above the keyboard. */
  header: ReactNode;
}

/** Applies a selection to the profile immediately. Needs a `Screen` with `isScrollable={false}`. */
export const CurrencyPicker = ({ header }: CurrencyPickerProps) => {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const selectedCurrency = useAppSelector(selectPreferredCurrency);
  // The order is fixed on mount, so that a row does not move when it is selected.
  const [initialCurrency] = useState(selectedCurrency);
  const [query, setQuery] = useState('');
  const currencies = useMemo(
    () => sortCurrencies(initialCurrency, language),
    [initialCurrency, language],
  );

  const selectCurrency = (currency: Currency) => {
    Keyboard.dismiss();
    dispatch(profileUpdated({ currency }));
  };

  return (
    <FlatList
      data={searchCurrencies(currencies, query, language)}
      keyExtractor={currency => currency}
      renderItem={({ item: currency }) => (
        <OptionCard
          role="radio"
          title={CURRENCY_NAMES[language][currency]}
          leading={
            <View style={styles.code}>
              <AppText variant="captionStrong" color="brand" align="center">
                {currency}
              </AppText>
            </View>
          }
          isSelected={currency === selectedCurrency}
          onPress={() => selectCurrency(currency)}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {query === '' && header}
          <SearchField label={t('currency.search')} value={query} onChangeText={setQuery} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchIcon}
          title={t('currency.noMatch.title')}
          message={t('currency.noMatch.message')}
        />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  content: { gap: SPACING.sm, padding: SPACING.md },
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
  code: {
    minWidth: 48,
    padding: 6,
    borderRadius: RADII.control,
    backgroundColor: colors.well,
  },
}));
