import { useNavigation } from '@react-navigation/native';
import { DETAIL_FIELDS, type DetailField } from '@tagworth/contract';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, PickerSheet, Touchable } from '../../components/common';
import { RADII, SPACING } from '../../config';
import { createThemedStyles, useConditionOptions } from '../../hooks';
import { selectLanguage, useAppSelector } from '../../store';
import type { RepriceProps } from './repriceProps';

/** The type, brand, model and condition. A tap on a tile corrects it. */
export const DetailGrid = ({ item, canReprice, onReprice }: RepriceProps) => {
  const { t } = useTranslation(['common', 'item']);
  const styles = useStyles();
  const navigation = useNavigation();
  const language = useAppSelector(selectLanguage);
  const conditionOptions = useConditionOptions();
  const [isPickingCondition, setIsPickingCondition] = useState(false);
  const { category, typeNames, brand, model, condition } = item.valuation;
  const values = {
    itemType: typeNames[language],
    brand,
    model,
    condition: t(`conditions.${condition}`),
  };

  const editField = (field: DetailField) => {
    if (field === 'condition') {
      setIsPickingCondition(true);
    } else {
      navigation.navigate('EditDetails', { itemId: item.id, focusedField: field });
    }
  };

  const renderTile = (field: DetailField) => {
    const isTitle = field === 'model' && category === 'books_media';
    const label = t(`details.${isTitle ? 'title' : field}`);
    const value = values[field] || t('item:identity.unknown');
    const content = (
      <>
        <View style={styles.labelRow}>
          <AppText variant="caption" color="inkMuted" style={styles.label}>
            {label}
          </AppText>
          {canReprice && (
            <Icon source={values[field] ? PencilIcon : PlusIcon} size={14} color="brand" />
          )}
        </View>
        <AppText
          variant={values[field] ? 'bodyStrong' : 'body'}
          color={values[field] ? 'ink' : 'inkMuted'}
        >
          {value}
        </AppText>
      </>
    );

    // Offline, a tile is plain text instead of a dimmed button, so that it stays legible.
    return canReprice ? (
      <Touchable
        key={field}
        aria-label={t('item:facts.labeledValue', { label, value })}
        onPress={() => editField(field)}
        style={styles.tile}
      >
        {content}
      </Touchable>
    ) : (
      <View key={field} accessible style={styles.tile}>
        {content}
      </View>
    );
  };

  return (
    <>
      <View style={styles.grid}>{DETAIL_FIELDS.map(renderTile)}</View>
      <PickerSheet
        isOpen={isPickingCondition}
        title={t('details.condition')}
        options={conditionOptions}
        value={condition}
        onChange={newCondition => onReprice({ condition: newCondition })}
        onClose={() => setIsPickingCondition(false)}
      />
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Two tiles share a row, unless a long value needs one of its own.
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.well,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
}));
