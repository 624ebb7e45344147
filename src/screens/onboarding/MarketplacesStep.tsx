import { type Marketplace, MARKETPLACE_NAMES, MARKETPLACES } from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import { OptionCard, OptionGrid, toggleValue } from '../../components/options';
import { profileUpdated, selectProfile, useAppDispatch, useAppSelector } from '../../store';
import { ContinueButton } from './ContinueButton';
import { StepHeading } from './StepHeading';
import { StepLayout } from './StepLayout';

export const MarketplacesStep = () => {
  const { t } = useTranslation('onboarding');
  const dispatch = useAppDispatch();
  const { marketplaces } = useAppSelector(selectProfile);

  const toggleMarketplace = (marketplace: Marketplace) =>
    dispatch(profileUpdated({ marketplaces: toggleValue(marketplaces, marketplace) }));

  return (
    <StepLayout step="marketplaces" footer={<ContinueButton nextStep="goal" />}>
      <StepHeading title={t('marketplaces.title')} message={t('marketplaces.message')} />
      <OptionGrid
        role="group"
        label={t('marketplaces.title')}
        values={MARKETPLACES}
        renderOption={marketplace => (
          <OptionCard
            role="checkbox"
            title={MARKETPLACE_NAMES[marketplace]}
            description={t(`marketplaces.descriptions.${marketplace}`)}
            isSelected={marketplaces.includes(marketplace)}
            onPress={() => toggleMarketplace(marketplace)}
          />
        )}
      />
    </StepLayout>
  );
};
