import { Fragment } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, ListRow } from '../../components/common';
import { SPACING } from '../../config';
import { useConditionOptions } from '../../hooks';
import type { DetailsForm } from './useDetailsForm';

export const ConditionField = ({ form }: { form: DetailsForm }) => {
  const { t } = useTranslation();
  const options = useConditionOptions();
  const { field } = useController({ control: form.control, name: 'condition' });

  return (
    <View role="radiogroup" aria-label={t('details.condition')} style={styles.field}>
      <AppText variant="label">{t('details.condition')}</AppText>
      <Card isFlush>
        {options.map(({ value, label, description }, index) => (
          <Fragment key={value}>
            {index > 0 && <Divider />}
            <ListRow
              title={label}
              subtitle={description}
              isSelected={value === field.value}
              onPress={() => field.onChange(value)}
            />
          </Fragment>
        ))}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
