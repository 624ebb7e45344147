import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common';

/** For a `not_found` error: offers to value the item's local photo again. */
export const LostValuationNotice = ({ itemId }: { itemId: string }) => {
  const { t } = useTranslation('item');
  const navigation = useNavigation();

  return (
    <Notice
      tone="medium"
      title={t('lostValuation.title')}
      message={t('lostValuation.message')}
      action={{
        label: t('lostValuation.action'),
        onPress: () => navigation.navigate('Scan', { itemId }),
      }}
    />
  );
};
