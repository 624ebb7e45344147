import { useTranslation } from 'react-i18next';
import { Button, PromptDialog } from '../../components/common';
import { formatAmountInput, getAskingPrice, type Money, type SavedListing } from '../../domain';
import { useAmountSchema, useLocale, useMoney } from '../../hooks';
import { listingSaved, useAppDispatch } from '../../store';

interface AskingPriceDialogProps {
  listing: SavedListing;
  /** The style's default price in the display currency; null when the item has none. */
  suggestedAmount: number | null;
  isOpen: boolean;
  onClose(): void;
}

/** Sets, corrects or removes the listing's typed price. A correction keeps the currency. */
export const AskingPriceDialog = ({
  listing,
  suggestedAmount,
  isOpen,
  onClose,
}: AskingPriceDialogProps) => {
  const { t } = useTranslation(['listing', 'common']);
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const money = useMoney();
  const { currency } = listing.typedPrice ?? money;
  const amountSchema = useAmountSchema(currency);
  const askingPrice = getAskingPrice(listing);
  const initialAmount = askingPrice?.currency === currency ? askingPrice.amount : suggestedAmount;

  const saveTypedPrice = (typedPrice: Money | null) =>
    dispatch(listingSaved({ ...listing, typedPrice }));

  const removeTypedPrice = () => {
    onClose();
    saveTypedPrice(null);
  };

  const removeLabel =
    suggestedAmount === null
      ? t('price.remove')
      : t('price.useSuggested', { price: money.formatAmount(suggestedAmount) });

  return (
    <PromptDialog
      isOpen={isOpen}
      title={t('price.prompt')}
      label={t('price.fieldLabel', { currency })}
      initialText={initialAmount === null ? '' : formatAmountInput(initialAmount, currency, locale)}
      inputProps={{ inputMode: 'decimal' }}
      schema={amountSchema}
      submitLabel={t('common:actions.save')}
      onSubmit={amount => saveTypedPrice({ amount, currency })}
      onClose={onClose}
    >
      {listing.typedPrice && (
        <Button variant="text" label={removeLabel} onPress={removeTypedPrice} />
      )}
    </PromptDialog>
  );
};
