import { getItemName, type Identity } from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, ChipGroup } from '../../components/common';
import { SPACING } from '../../config';
import { selectLanguage, useAppSelector } from '../../store';
import type { RepriceProps } from './repriceProps';

export const AlternativeChips = ({ item: { valuation }, canReprice, onReprice }: RepriceProps) => {
  const { t } = useTranslation('item');
  const language = useAppSelector(selectLanguage);

  const getAlternativeLabel = (alternative: Identity) => {
    if (alternative.brand === valuation.brand && alternative.model === valuation.model) {
      return alternative.typeNames[language];
    }
    // A name with a model omits the type.
    const name = getItemName(alternative, language);
    const needsType = alternative.model && alternative.itemType !== valuation.itemType;
    return needsType ? `${name} · ${alternative.typeNames[language]}` : name;
  };

  if (valuation.alternatives.length === 0) {
    return null;
  }
  return (
    <View style={styles.alternatives}>
      <AppText variant="label">{t('identity.alternatives')}</AppText>
      <ChipGroup label={t('identity.alternatives')}>
        {valuation.alternatives.map(alternative => {
          const { itemType, brand, model } = alternative;
          return (
            <Chip
              key={`${itemType}/${brand}/${model}`}
              label={getAlternativeLabel(alternative)}
              isDisabled={!canReprice}
              onPress={() => onReprice({ itemType, brand, model })}
            />
          );
        })}
      </ChipGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  alternatives: { gap: SPACING.sm, marginVertical: SPACING.xs },
});
