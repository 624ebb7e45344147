import { MARKETPLACE_NAMES } from '@tagworth/contract';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common';
import { LANGUAGE_NAMES } from '../../i18n/names';
import type { ListingSettings } from './listingInputs';
import type { PickerName } from './SettingSheets';

interface SettingChipProps {
  name: PickerName;
  settings: ListingSettings;
  onOpenPicker(name: PickerName): void;
}

export const SettingChip = ({ name, settings, onOpenPicker }: SettingChipProps) => {
  const { t } = useTranslation(['listing', 'item']);
  const values = {
    marketplace: MARKETPLACE_NAMES[settings.marketplace],
    style: t(`styles.${settings.style}`),
    language: LANGUAGE_NAMES[settings.language],
  };
  const value = values[name];

  return (
    <Chip
      label={value}
      accessibilityLabel={t('item:facts.labeledValue', { label: t(`pickers.${name}`), value })}
      trailingIcon={ChevronDownIcon}
      onPress={() => onOpenPicker(name)}
    />
  );
};
