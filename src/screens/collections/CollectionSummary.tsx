import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, HeroCard } from '../../components/common';
import type { Collection } from '../../domain';
import { CollectionTotals } from './CollectionTotals';
import { useItemCountText } from './useItemCountText';

export const CollectionSummary = ({ collection }: { collection: Collection }) => {
  const { t } = useTranslation('collections');
  const itemCountText = useItemCountText(collection.id);

  return (
    <HeroCard>
      <View>
        <AppText role="heading" variant="heading" color="onHero">
          {collection.name}
        </AppText>
        <AppText variant="bodySmall" color="onHeroMuted">
          {itemCountText}
        </AppText>
      </View>
      <CollectionTotals collectionId={collection.id} background="hero" />
      <AppText variant="caption" color="onHeroMuted">
        {t('totalValueHint')}
      </AppText>
    </HeroCard>
  );
};
