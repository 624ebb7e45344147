import { useNavigation } from '@react-navigation/native';
import QuestionIcon from 'lucide-react-native/icons/message-circle-question-mark';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../components/common';
import type { PricedItem } from '../../domain';

/** Asks for the one fact that a buyer must have, while the item lacks it. */
export const EssentialFactPrompt = memo(({ item }: { item: PricedItem }) => {
  const { t } = useTranslation(['listing', 'common']);
  const navigation = useNavigation();
  const { essentialFactKey } = item.valuation;

  if (!essentialFactKey || item.facts[essentialFactKey]) {
    return null;
  }
  return (
    <Card isFlush>
      <ListRow
        icon={QuestionIcon}
        title={t(`essentialFact.prompts.${essentialFactKey}`, {
          defaultValue: t(`common:factLabels.${essentialFactKey}`),
        })}
        subtitle={t('essentialFact.reason')}
        onPress={() => navigation.navigate('ItemFacts', { itemId: item.id })}
      />
    </Card>
  );
});
