import { useNavigation } from '@react-navigation/native';
import { getItemName, type Identity } from '@tagworth/contract';
import CheckIcon from 'lucide-react-native/icons/check';
import ScanTextIcon from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Chip,
  ChipGroup,
  Divider,
  ListRow,
  Section,
} from '../../components/common';
import { SPACING } from '../../config';
import { isCloseUpUseful, isIdentityConfirmed } from '../../domain';
import { selectLanguage, useAppSelector } from '../../store';
import { DetailGrid } from './DetailGrid';
import { FactsRow } from './FactsRow';
import type { RepriceProps } from './repriceProps';

/** Shows what the item was identified as, with every way to confirm or correct it. */
export const IdentitySection = (props: RepriceProps) => {
  const { item, canReprice, onReprice } = props;
  const { t } = useTranslation('item');
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const { id: itemId, valuation } = item;
  const isConfirmed = isIdentityConfirmed(valuation);

  const getAlternativeLabel = (alternative: Identity) => {
    if (alternative.brand === valuation.brand && alternative.model === valuation.model) {
      return alternative.typeNames[language];
    }
    // A name with a model omits the type.
    const name = getItemName(alternative, language);
    const needsType = alternative.model && alternative.itemType !== valuation.itemType;
    return needsType ? `${name} · ${alternative.typeNames[language]}` : name;
  };

  return (
    <Section
      title={t(isConfirmed ? 'identity.confirmedTitle' : 'identity.unconfirmedTitle')}
      action={{
        label: t('identity.edit'),
        isDisabled: !canReprice,
        onPress: () => navigation.navigate('EditDetails', { itemId }),
      }}
    >
      <DetailGrid {...props} />
      {!isConfirmed && (
        <Button
          variant="secondary"
          icon={CheckIcon}
          label={t('identity.confirm')}
          isDisabled={!canReprice}
          onPress={() => onReprice({ itemType: valuation.itemType, isConfirmed: true })}
        />
      )}
      {valuation.alternatives.length > 0 && (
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
      )}
      <Card isFlush>
        {isCloseUpUseful(valuation) && (
          <>
            <ListRow
              icon={ScanTextIcon}
              title={t('identity.closeUp')}
              subtitle={t('identity.closeUpHint')}
              isDisabled={!canReprice}
              onPress={() => navigation.navigate('CloseUp', { itemId })}
            />
            <Divider />
          </>
        )}
        <FactsRow item={item} />
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  alternatives: { gap: SPACING.sm, marginVertical: SPACING.xs },
});
