import { useNavigation } from '@react-navigation/native';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Section } from '../../components/common';
import { formatDate, type SavedItem } from '../../domain';
import { useLocale } from '../../hooks';
import { selectIsOnline, useAppSelector } from '../../store';
import { ItemHeader } from './ItemHeader';
import { ItemHeroPhoto } from './ItemHeroPhoto';

export const DraftView = ({ draft }: { draft: SavedItem }) => {
  const { t } = useTranslation(['item', 'common']);
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const date = formatDate(draft.createdAt, useLocale());

  // The quota is not checked here: if the server has already valued this draft, a retry is free.
  const priceButton = (
    <Button
      icon={ScanLineIcon}
      label={t('draft.price')}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('Scan', { itemId: draft.id })}
    />
  );

  return (
    <Screen header={<ItemHeader item={draft} />} footer={priceButton}>
      <ItemHeroPhoto item={draft} aspectRatio={4 / 3} />
      <Section title={t('common:item.notPriced')} description={t('draft.explanation', { date })} />
    </Screen>
  );
};
