import SearchIcon from 'lucide-react-native/icons/search';
import TagsIcon from 'lucide-react-native/icons/tags';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  EmptyState,
  Header,
  LoadingState,
  Screen,
  SearchField,
  TabStrip,
} from '../../components/common';
import { ItemList } from '../../components/items';
import { SPACING } from '../../config';
import { filterItems, formatDate, STATUS_FILTERS, type StatusFilter } from '../../domain';
import { useLocale, useStartScan } from '../../hooks';
import { selectIsLoadComplete, selectItems, selectLanguage, useAppSelector } from '../../store';

export const ItemsScreen = () => {
  const { t } = useTranslation(['items', 'common']);
  const locale = useLocale();
  const startScan = useStartScan();
  const items = useAppSelector(selectItems);
  const language = useAppSelector(selectLanguage);
  const isLoadComplete = useAppSelector(selectIsLoadComplete);
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  const deferredQuery = useDeferredValue(query);
  const matchingItems = useMemo(
    () => filterItems(items, { query: deferredQuery, status, language }),
    [items, deferredQuery, status, language],
  );

  const clearFilters = () => {
    setQuery('');
    setStatus('all');
  };

  const header = (
    <Header leading="none" title={t('common:tabs.Items')}>
      {isLoadComplete && items.length > 0 && (
        <AppText variant="bodySmall" color="inkMuted" style={styles.count}>
          {t('count', { count: matchingItems.length })}
        </AppText>
      )}
    </Header>
  );

  if (items.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={TagsIcon}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('common:actions.scanItem'), onPress: startScan }}
        />
      </Screen>
    );
  }

  const noMatchState = (
    <EmptyState
      icon={SearchIcon}
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.action'), variant: 'secondary', onPress: clearFilters }}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <View style={styles.filters}>
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        <TabStrip
          options={STATUS_FILTERS.map(value => ({ value, label: t(`filters.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <ItemList
        items={matchingItems}
        getCaption={item => formatDate(item.sale?.soldAt ?? item.createdAt, locale)}
        emptyState={isLoadComplete ? noMatchState : <LoadingState message={t('loading')} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  count: { paddingRight: SPACING.sm },
  filters: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
