import { useNavigation } from '@react-navigation/native';
import { MARKETPLACE_NAMES } from '@tagworth/contract';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, IconButton, Touchable } from '../../components/common';
import { SPACING } from '../../config';
import { getAskingPrice, type SavedListing } from '../../domain';
import { useMoney } from '../../hooks';

interface SavedListingCardProps {
  listing: SavedListing;
  isOutdated: boolean;
  onDelete(): void;
}

export const SavedListingCard = ({ listing, isOutdated, onDelete }: SavedListingCardProps) => {
  const { t } = useTranslation('listing');
  const navigation = useNavigation();
  const { formatAmount } = useMoney();
  const { itemId, marketplace, style } = listing;
  const askingPrice = getAskingPrice(listing);
  const name = `${MARKETPLACE_NAMES[marketplace]} · ${t(`styles.${style}`)}`;

  return (
    <Card isFlush style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Listing', { itemId, marketplace, style })}
        style={styles.openButton}
      >
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="bodySmall" color="inkMuted" numberOfLines={2}>
          {listing.title}
        </AppText>
        <View style={styles.status}>
          {askingPrice ? (
            <AppText variant="bodyStrong" color="brand" isTabular>
              {formatAmount(askingPrice.amount, askingPrice.currency)}
            </AppText>
          ) : (
            <Badge label={t('tab.noPrice')} />
          )}
          {listing.isEdited && <Badge label={t('tab.edited')} />}
          {isOutdated && <Badge tone="medium" label={t('tab.outdated')} />}
        </View>
      </Touchable>
      <IconButton
        icon={TrashIcon}
        color="inkMuted"
        label={t('tab.delete', { name })}
        onPress={onDelete}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  openButton: { flex: 1, gap: 2, paddingVertical: 12, paddingLeft: SPACING.md },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: 2,
  },
});
