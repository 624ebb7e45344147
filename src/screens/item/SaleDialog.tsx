import { useTranslation } from 'react-i18next';
import { Button, PromptDialog } from '../../components/common';
import { formatAmountInput, type PricedItem, type Sale } from '../../domain';
import { useAmountSchema, useLocale, useMoney, useSnackbar } from '../../hooks';
import { itemSaleChanged, useAppDispatch } from '../../store';

interface SaleDialogProps {
  item: PricedItem;
  isOpen: boolean;
  onClose(): void;
}

/** Records, corrects or undoes the item's sale. A correction keeps the currency, rate and date. */
export const SaleDialog = ({ item, isOpen, onClose }: SaleDialogProps) => {
  const { t } = useTranslation(['item', 'common']);
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const locale = useLocale();
  const money = useMoney();
  const { sale } = item;
  const { currency, rate } = sale ?? money;
  const amountSchema = useAmountSchema(currency);

  const changeSale = (newSale: Sale | null, message: string) => {
    dispatch(itemSaleChanged({ itemId: item.id, sale: newSale }));
    const restoreSale = () => dispatch(itemSaleChanged({ itemId: item.id, sale }));
    showSnackbar({ message, action: { label: t('common:actions.undo'), onPress: restoreSale } });
  };

  const saveSale = (amount: number) =>
    changeSale(
      { amount, currency, rate, soldAt: sale?.soldAt ?? new Date().toISOString() },
      t('sale.saved', { amount: money.formatAmount(amount, currency) }),
    );

  const removeSale = () => {
    onClose();
    changeSale(null, t('sale.removed'));
  };

  return (
    <PromptDialog
      isOpen={isOpen}
      title={t('sale.prompt')}
      label={t('sale.amountLabel', { currency })}
      initialText={sale ? formatAmountInput(sale.amount, currency, locale) : ''}
      inputProps={{ inputMode: 'decimal' }}
      schema={amountSchema}
      submitLabel={t('common:actions.save')}
      onSubmit={saveSale}
      onClose={onClose}
    >
      {sale && <Button variant="dangerText" label={t('sale.remove')} onPress={removeSale} />}
    </PromptDialog>
  );
};
