import { MAX_FACT_LENGTH } from '@tagworth/contract';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FormField, GROWING_INPUT_PROPS, Section } from '../../components/common';
import { SPACING } from '../../config';
import { ChipSelect } from './ChipSelect';
import { DELIVERY_OPTIONS, OFFER_OPTIONS, type SellerProfileFormValues } from './sellerProfileForm';

export const ListingTermsSection = ({ control }: { control: Control<SellerProfileFormValues> }) => {
  const { t } = useTranslation('settings');
  const { field: deliveryField } = useController({ control, name: 'delivery' });
  const { field: offersField } = useController({ control, name: 'offers' });
  const noteLength = useWatch({ control, name: 'note' }).trim().length;

  return (
    <Section title={t('terms.title')} description={t('terms.hint')}>
      <View style={styles.field}>
        <AppText variant="label">{t('terms.delivery')}</AppText>
        <ChipSelect
          role="radio"
          label={t('terms.delivery')}
          values={DELIVERY_OPTIONS}
          selectedValues={[deliveryField.value]}
          getLabel={option => t(`terms.deliveryOptions.${option}`)}
          onPress={deliveryField.onChange}
        />
      </View>
      <View style={styles.field}>
        <AppText variant="label">{t('terms.offers')}</AppText>
        <ChipSelect
          role="radio"
          label={t('terms.offers')}
          values={OFFER_OPTIONS}
          selectedValues={[offersField.value]}
          getLabel={option => t(`terms.offerOptions.${option}`)}
          onPress={offersField.onChange}
        />
      </View>
      <FormField
        control={control}
        name="note"
        label={t('terms.note')}
        placeholder={t('terms.notePlaceholder')}
        hint={t('terms.noteHint')}
        {...GROWING_INPUT_PROPS}
        labelAccessory={
          <AppText
            variant="caption"
            color={noteLength > MAX_FACT_LENGTH ? 'danger' : 'inkMuted'}
            isTabular
          >
            {`${noteLength}/${MAX_FACT_LENGTH}`}
          </AppText>
        }
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, marginBottom: SPACING.xs },
});
