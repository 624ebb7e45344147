import { useTranslation } from 'react-i18next';
import { AppText, Header, Screen } from '../../components/common';
import { LanguagePicker } from '../../components/profile';

export const LanguageSettingScreen = () => {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<Header title={t('language.title')} />}>
      <LanguagePicker />
      <AppText variant="bodySmall" color="inkMuted">
        {t('language.note')}
      </AppText>
    </Screen>
  );
};
