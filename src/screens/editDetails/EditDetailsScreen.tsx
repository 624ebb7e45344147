import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';
import { Button, FormField, Header, Screen, UnsavedChangesGuard } from '../../components/common';
import { ValuationErrorNotice } from '../../components/valuation';
import { SPACING } from '../../config';
import type { IdentityField, PricedItem } from '../../domain';
import { useCloseAfterSave, useReprice, useRepriceSnackbar } from '../../hooks';
import type { RootScreenProps } from '../../navigation';
import { selectIsOnline, selectPricedItemById, useAppSelector } from '../../store';
import { ConditionField } from './ConditionField';
import { IdentityFields } from './IdentityFields';
import { useDetailsForm } from './useDetailsForm';

interface DetailsEditorProps {
  item: PricedItem;
  focusedField: IdentityField | undefined;
}

const DetailsEditor = ({ item, focusedField }: DetailsEditorProps) => {
  const { t } = useTranslation(['editDetails', 'common']);
  const { isSaved, closeScreen } = useCloseAfterSave();
  const showRepriceSnackbar = useRepriceSnackbar();
  const isOnline = useAppSelector(selectIsOnline);
  const scrollRef = useRef<ScrollView>(null);
  const form = useDetailsForm(item.valuation);
  const { mutate, error, isPending } = useReprice(item.id);

  const saveDetails = form.handleSubmit(({ itemType, brand, model, condition, quantity }) => {
    // An unchanged type is omitted, which lets the server derive the type of a known model.
    const changedType = itemType === item.valuation.itemType ? undefined : itemType;
    mutate(
      { itemType: changedType, brand, model, condition, quantity, isConfirmed: true },
      {
        onSuccess(valuation) {
          showRepriceSnackbar(valuation);
          closeScreen();
        },
      },
    );
  });

  const footer = (
    <>
      <ValuationErrorNotice itemId={item.id} error={error} />
      <Button
        label={t('save')}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={saveDetails}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={footer}
      scrollRef={scrollRef}
      contentStyle={styles.content}
    >
      <IdentityFields form={form} initialField={focusedField} scrollRef={scrollRef} />
      <ConditionField form={form} />
      <FormField
        control={form.control}
        name="quantity"
        label={t('common:details.quantity')}
        hint={t('quantityHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isSaved} />
    </Screen>
  );
};

export const EditDetailsScreen = ({ route }: RootScreenProps<'EditDetails'>) => {
  const { itemId, focusedField } = route.params;
  const item = useAppSelector(state => selectPricedItemById(state, itemId));
  return item ? <DetailsEditor item={item} focusedField={focusedField} /> : null;
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
