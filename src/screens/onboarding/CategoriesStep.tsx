import { CATEGORIES, type Category } from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/common';
import { OptionCard, OptionGrid, toggleValue } from '../../components/options';
import { profileUpdated, selectProfile, useAppDispatch, useAppSelector } from '../../store';
import { CATEGORY_ICONS } from './categoryIcons';
import { ContinueButton } from './ContinueButton';
import { StepHeading } from './StepHeading';
import { StepLayout } from './StepLayout';

export const CategoriesStep = () => {
  const { t } = useTranslation(['onboarding', 'common']);
  const dispatch = useAppDispatch();
  const { categories } = useAppSelector(selectProfile);

  const toggleCategory = (category: Category) =>
    dispatch(profileUpdated({ categories: toggleValue(categories, category) }));

  return (
    <StepLayout step="categories" footer={<ContinueButton nextStep="marketplaces" />}>
      <StepHeading title={t('categories.title')} message={t('categories.message')} />
      <OptionGrid
        role="group"
        label={t('categories.title')}
        values={CATEGORIES}
        twoColumnMinWidth={320}
        renderOption={category => (
          <OptionCard
            role="checkbox"
            layout="tile"
            title={t(`common:categories.${category}`)}
            leading={<Icon source={CATEGORY_ICONS[category]} size={26} color="brand" />}
            isSelected={categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        )}
      />
    </StepLayout>
  );
};
