import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Header, Screen, UnsavedChangesGuard } from '../../components/common';
import { ValuationErrorNotice } from '../../components/valuation';
import { SPACING } from '../../config';
import type { PricedItem } from '../../domain';
import { useCloseAfterSave, useReprice, useRepriceSnackbar } from '../../hooks';
import type { RootScreenProps } from '../../navigation';
import {
  itemFactsChanged,
  selectPricedItemById,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { FactField } from './FactField';
import { havePriceFactsChanged, listFactKeys } from './factFields';
import { useFactsForm } from './useFactsForm';

const FactsEditor = ({ item }: { item: PricedItem }) => {
  const { t } = useTranslation(['facts', 'common', 'item']);
  const dispatch = useAppDispatch();
  const showRepriceSnackbar = useRepriceSnackbar();
  const form = useFactsForm(item.facts);
  const reprice = useReprice(item.id);
  const { isSaved, closeScreen } = useCloseAfterSave();

  // A price fact is stored only together with its new valuation, so that the two always agree.
  const saveFacts = form.handleSubmit(facts => {
    if (havePriceFactsChanged(item.facts, facts)) {
      reprice.mutate(
        { facts },
        {
          onSuccess(valuation) {
            showRepriceSnackbar(valuation);
            closeScreen();
          },
        },
      );
    } else {
      dispatch(itemFactsChanged({ itemId: item.id, facts }));
      closeScreen();
    }
  });

  const footer = (
    <>
      <ValuationErrorNotice itemId={item.id} error={reprice.error} />
      <Button label={t('common:actions.save')} isLoading={reprice.isPending} onPress={saveFacts} />
    </>
  );

  return (
    <Screen
      header={<Header title={t('item:facts.title')} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <AppText color="inkMuted">{t('introduction')}</AppText>
      {listFactKeys(item).map(factKey => (
        <FactField key={factKey} form={form} factKey={factKey} item={item} />
      ))}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isSaved} />
    </Screen>
  );
};

export const ItemFactsScreen = ({ route }: RootScreenProps<'ItemFacts'>) => {
  const item = useAppSelector(state => selectPricedItemById(state, route.params.itemId));
  return item ? <FactsEditor item={item} /> : null;
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xs },
});
