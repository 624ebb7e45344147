import { useNavigation } from '@react-navigation/native';
import CoinsIcon from 'lucide-react-native/icons/coins';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, ListRow, SegmentedControl } from '../../components/common';
import { SPACING } from '../../config';
import { APPEARANCES } from '../../domain';
import { CURRENCY_NAMES, LANGUAGE_NAMES } from '../../i18n/names';
import { profileUpdated, selectProfile, useAppDispatch, useAppSelector } from '../../store';
import { SettingsGroup } from './SettingsGroup';

export const PreferenceSettings = () => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { language, currency, appearance } = useAppSelector(selectProfile);

  return (
    <SettingsGroup title={t('sections.preferences')}>
      <ListRow
        icon={LanguagesIcon}
        title={t('language.title')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('LanguageSetting')}
      />
      <Divider />
      <ListRow
        icon={CoinsIcon}
        title={t('currency.title')}
        subtitle={t('currency.summary', {
          name: CURRENCY_NAMES[language][currency],
          code: currency,
        })}
        onPress={() => navigation.navigate('CurrencySetting')}
      />
      <Divider />
      <ListRow icon={SunMoonIcon} title={t('appearance.title')} />
      <View style={styles.appearance}>
        <SegmentedControl
          label={t('appearance.title')}
          options={APPEARANCES.map(value => ({ value, label: t(`appearance.options.${value}`) }))}
          value={appearance}
          onChange={value => dispatch(profileUpdated({ appearance: value }))}
        />
      </View>
    </SettingsGroup>
  );
};

const styles = StyleSheet.create({
  appearance: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
