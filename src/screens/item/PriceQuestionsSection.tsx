import type { PriceQuestionKey } from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Chip, ChipGroup, Section } from '../../components/common';
import { SPACING } from '../../config';
import { useFactFormatter } from '../../hooks';
import type { RepriceProps } from './repriceProps';

/** One-tap questions about the facts that move this item's price most. */
export const PriceQuestionsSection = ({ item, canReprice, onReprice }: RepriceProps) => {
  const { t } = useTranslation('item');
  const formatFact = useFactFormatter();
  const { questions } = item.valuation;

  const formatAnswer = (key: PriceQuestionKey, answer: string) =>
    key === 'quantity' ? answer : formatFact(key, answer);

  const answerQuestion = (key: PriceQuestionKey, answer: string) =>
    onReprice(
      key === 'quantity'
        ? { quantity: Number(answer) }
        : { facts: { ...item.facts, [key]: answer } },
    );

  if (questions.length === 0) {
    return null;
  }
  return (
    <Section title={t('questions.title')} description={t('questions.description')}>
      <Card>
        {questions.map(({ key, options, value, isAssumed }) => (
          <View key={key} style={styles.question}>
            <View style={styles.header}>
              <AppText variant="bodyStrong">{t(`questions.prompts.${key}`)}</AppText>
              {isAssumed && (
                <AppText variant="caption" color="inkMuted">
                  {t('questions.assumed', { value: formatAnswer(key, value) })}
                </AppText>
              )}
            </View>
            <ChipGroup role="radiogroup" label={t(`questions.prompts.${key}`)}>
              {options.map(option => (
                <Chip
                  key={option}
                  role="radio"
                  label={formatAnswer(key, option)}
                  isSelected={!isAssumed && option === value}
                  isDisabled={!canReprice}
                  onPress={() => answerQuestion(key, option)}
                />
              ))}
            </ChipGroup>
          </View>
        ))}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  question: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
