import { useNavigation } from '@react-navigation/native';
import { type FactKey, factKeySchema } from '@tagworth/contract';
import ListIcon from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common';
import type { PricedItem } from '../../domain';
import { useFactFormatter } from '../../hooks';

/** Facts whose value means nothing without its label. */
const LABELED_KEYS: FactKey[] = ['size', 'isbn', 'barcode', 'included', 'damage'];

/** Summarizes the facts that were detected in the photo or entered, and opens their form. */
export const FactsRow = ({ item }: { item: PricedItem }) => {
  const { t } = useTranslation(['item', 'common']);
  const navigation = useNavigation();
  const formatFact = useFactFormatter();

  const factTexts = factKeySchema.options.flatMap(key => {
    const fact = item.facts[key];
    if (!fact) {
      return [];
    }
    const value = formatFact(key, fact);
    return LABELED_KEYS.includes(key)
      ? t('facts.labeledValue', { label: t(`common:factLabels.${key}`), value })
      : value;
  });

  return (
    <ListRow
      icon={ListIcon}
      title={t('facts.title')}
      subtitle={factTexts.join(' · ') || t('facts.hint')}
      onPress={() => navigation.navigate('ItemFacts', { itemId: item.id })}
    />
  );
};
