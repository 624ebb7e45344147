import { useNavigation } from '@react-navigation/native';
import { DETAIL_FIELDS } from '@tagworth/contract';
import CheckIcon from 'lucide-react-native/icons/check';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ButtonRow, Card } from '../../components/common';
import { ValuationErrorNotice } from '../../components/valuation';
import { SPACING } from '../../config';
import type { PricedItem } from '../../domain';
import { useReprice, useRepriceSnackbar } from '../../hooks';
import { selectIsOnline, selectLanguage, useAppSelector } from '../../store';

/** Asks the seller to confirm the details that came from the photo. Hidden once they have. */
export const DetailsCheck = memo(({ item }: { item: PricedItem }) => {
  const { t } = useTranslation(['listing', 'common', 'item']);
  const navigation = useNavigation();
  const showRepriceSnackbar = useRepriceSnackbar();
  const isOnline = useAppSelector(selectIsOnline);
  const language = useAppSelector(selectLanguage);
  const { mutate, error, isPending } = useReprice(item.id);
  const { itemType, typeNames, brand, model, condition, sources } = item.valuation;
  const values = {
    itemType: typeNames[language],
    brand,
    model,
    condition: t(`common:conditions.${condition}`),
  };

  if (DETAIL_FIELDS.every(field => sources[field] === 'seller')) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        {t('detailsCheck.title')}
      </AppText>
      <View style={styles.fields}>
        {DETAIL_FIELDS.map(field => (
          <View key={field} accessible style={styles.field}>
            <AppText variant="caption" color="inkMuted">
              {t(`common:details.${field}`)}
            </AppText>
            {values[field] ? (
              <AppText variant="bodyStrong">{values[field]}</AppText>
            ) : (
              <AppText color="inkMuted">{t('item:identity.unknown')}</AppText>
            )}
          </View>
        ))}
      </View>
      <ValuationErrorNotice itemId={item.id} error={error} />
      <ButtonRow
        buttons={[
          {
            label: t('detailsCheck.edit'),
            icon: PencilIcon,
            variant: 'secondary',
            isDisabled: !isOnline || isPending,
            onPress: () => navigation.navigate('EditDetails', { itemId: item.id }),
          },
          {
            label: t('item:identity.confirm'),
            icon: CheckIcon,
            variant: 'secondary',
            isLoading: isPending,
            isDisabled: !isOnline,
            onPress: () =>
              mutate({ itemType, isConfirmed: true }, { onSuccess: showRepriceSnackbar }),
          },
        ]}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 12 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  field: { maxWidth: '100%' },
});
