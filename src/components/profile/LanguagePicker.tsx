import { LANGUAGES } from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../i18n/names';
import { profileUpdated, selectLanguage, useAppDispatch, useAppSelector } from '../../store';
import { OptionCard, OptionGrid } from '../options';

/** Applies a selection to the profile immediately. */
export const LanguagePicker = () => {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const selectedLanguage = useAppSelector(selectLanguage);

  return (
    <OptionGrid
      role="radiogroup"
      label={t('language.title')}
      values={LANGUAGES}
      twoColumnMinWidth={350}
      renderOption={language => (
        <OptionCard
          role="radio"
          title={LANGUAGE_NAMES[language]}
          isSelected={language === selectedLanguage}
          onPress={() => dispatch(profileUpdated({ language }))}
        />
      )}
    />
  );
};
