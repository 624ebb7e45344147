import { getDefaultAskingPrice } from '@tagworth/contract';
import CopyIcon from 'lucide-react-native/icons/copy';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, IconButton, Touchable } from '../../components/common';
import { ItemPhoto } from '../../components/items';
import { RADII, SPACING } from '../../config';
import {
  formatAmountInput,
  getAskingPrice,
  type Money,
  type PricedItem,
  type SavedListing,
} from '../../domain';
import { useCopyText, useLocale, useMoney } from '../../hooks';
import { AskingPriceDialog } from './AskingPriceDialog';

interface AskingPriceCardProps {
  item: PricedItem;
  listing: SavedListing;
  isDisabled: boolean;
}

export const AskingPriceCard = ({ item, listing, isDisabled }: AskingPriceCardProps) => {
  const { t } = useTranslation(['listing', 'item']);
  const locale = useLocale();
  const copyText = useCopyText();
  const { formatAmount, rate } = useMoney();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { quantity } = item.valuation;
  const askingPrice = getAskingPrice(listing);
  const suggestedAmount = getDefaultAskingPrice(item.valuation, listing.style, rate);

  const label = quantity > 1 ? t('price.labelForAll', { quantity }) : t('price.label');
  const value = askingPrice
    ? formatAmount(askingPrice.amount, askingPrice.currency)
    : t('price.unset');

  const getHint = () => {
    if (suggestedAmount === null) {
      return t(askingPrice ? 'price.typed' : 'price.hiddenValue');
    }
    if (listing.typedPrice || listing.price !== suggestedAmount) {
      return t('price.suggested', { price: formatAmount(suggestedAmount) });
    }
    return t(listing.style === 'fast_sale' ? 'price.fromQuickSale' : 'price.fromListPrice');
  };

  // A marketplace's price field takes the number without a currency symbol.
  const copyPrice = ({ amount, currency }: Money) =>
    copyText(formatAmountInput(amount, currency, locale), t('copied.price'));

  return (
    <Card isFlush style={styles.card}>
      <Touchable
        aria-label={t('item:facts.labeledValue', { label, value })}
        accessibilityHint={getHint()}
        isDisabled={isDisabled}
        onPress={() => setIsDialogOpen(true)}
        style={styles.editButton}
      >
        <ItemPhoto item={item} style={styles.photo} />
        <View style={styles.text}>
          <AppText variant="label">{label}</AppText>
          <View style={styles.valueRow}>
            <AppText variant={askingPrice ? 'title' : 'heading'} color="brand" style={styles.value}>
              {value}
            </AppText>
            <Icon source={PencilIcon} size={16} color="brand" />
          </View>
          <AppText variant="caption" color="inkMuted">
            {getHint()}
          </AppText>
        </View>
      </Touchable>
      {askingPrice && (
        <IconButton
          icon={CopyIcon}
          color="brand"
          label={t('copy.price')}
          isDisabled={isDisabled}
          onPress={() => copyPrice(askingPrice)}
        />
      )}
      <AskingPriceDialog
        listing={listing}
        suggestedAmount={suggestedAmount}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingRight: SPACING.xs,
  },
  photo: { width: 68, height: 68, borderRadius: RADII.control },
  text: { flex: 1 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flexShrink: 1 },
});
