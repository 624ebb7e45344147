import { CATEGORIES, MARKETPLACE_NAMES, MARKETPLACES } from '@tagworth/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Header, Screen, Section, UnsavedChangesGuard } from '../../components/common';
import { toggleValue } from '../../components/options';
import { useCloseAfterSave, useValidatedForm } from '../../hooks';
import { profileUpdated, selectSellerProfile, useAppDispatch, useAppSelector } from '../../store';
import { ChipSelect } from './ChipSelect';
import { ListingTermsSection } from './ListingTermsSection';
import {
  createFormValues,
  createSellerProfile,
  sellerProfileFormSchema,
} from './sellerProfileForm';

export const SellerProfileScreen = () => {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectSellerProfile);
  const { isSaved, closeScreen } = useCloseAfterSave();
  const { control, formState, handleSubmit } = useValidatedForm(
    sellerProfileFormSchema,
    createFormValues(profile),
  );
  const { field: categoriesField } = useController({ control, name: 'categories' });
  const { field: marketplacesField } = useController({ control, name: 'marketplaces' });

  const saveProfile = handleSubmit(values => {
    dispatch(profileUpdated(createSellerProfile(values)));
    closeScreen(t('sellerProfile.saved'));
  });

  return (
    <Screen
      header={<Header title={t('sellerProfile.title')} />}
      footer={<Button label={t('common:actions.save')} onPress={saveProfile} />}
    >
      <Section title={t('sellerProfile.categories')}>
        <ChipSelect
          role="checkbox"
          label={t('sellerProfile.categories')}
          values={CATEGORIES}
          selectedValues={categoriesField.value}
          getLabel={category => t(`common:categories.${category}`)}
          onPress={category =>
            categoriesField.onChange(toggleValue(categoriesField.value, category))
          }
        />
      </Section>
      <Section
        title={t('sellerProfile.marketplaces')}
        description={t('sellerProfile.marketplacesHint')}
      >
        <ChipSelect
          role="checkbox"
          label={t('sellerProfile.marketplaces')}
          values={MARKETPLACES}
          selectedValues={marketplacesField.value}
          getLabel={marketplace => MARKETPLACE_NAMES[marketplace]}
          onPress={marketplace =>
            marketplacesField.onChange(toggleValue(marketplacesField.value, marketplace))
          }
        />
      </Section>
      <ListingTermsSection control={control} />
      <UnsavedChangesGuard hasChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
};
