import {
  type Language,
  LANGUAGES,
  LISTING_STYLES,
  MARKETPLACE_NAMES,
  MARKETPLACES,
} from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../components/common';
import { LANGUAGE_NAMES } from '../../i18n/names';
import { selectSellerProfile, useAppSelector } from '../../store';
import type { ListingSettings, ListingTarget } from './listingInputs';

export type PickerName = 'marketplace' | 'style' | 'language';

interface SettingSheetsProps {
  settings: ListingSettings;
  openPicker: PickerName | null;
  onTargetChange(target: Partial<ListingTarget>): void;
  onLanguageChange(language: Language): void;
  onClose(): void;
}

export const SettingSheets = ({
  settings,
  openPicker,
  onTargetChange,
  onLanguageChange,
  onClose,
}: SettingSheetsProps) => {
  const { t } = useTranslation('listing');
  const profile = useAppSelector(selectSellerProfile);
  const marketplaces = [...new Set([...profile.marketplaces, ...MARKETPLACES])];

  return (
    <>
      <PickerSheet
        isOpen={openPicker === 'marketplace'}
        title={t('pickers.marketplace')}
        options={marketplaces.map(value => ({ value, label: MARKETPLACE_NAMES[value] }))}
        value={settings.marketplace}
        onChange={marketplace => onTargetChange({ marketplace })}
        onClose={onClose}
      />
      <PickerSheet
        isOpen={openPicker === 'style'}
        title={t('pickers.style')}
        options={LISTING_STYLES.map(value => ({
          value,
          label: t(`styles.${value}`),
          description: t(`styleDescriptions.${value}`),
        }))}
        value={settings.style}
        onChange={style => onTargetChange({ style })}
        onClose={onClose}
      />
      <PickerSheet
        isOpen={openPicker === 'language'}
        title={t('pickers.language')}
        options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={settings.language}
        onChange={onLanguageChange}
        onClose={onClose}
      />
    </>
  );
};
