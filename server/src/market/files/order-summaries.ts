import { type CsvTable, readTableRows } from './csv-table';
import { type DecimalSeparator, parseAmount } from './parse-amount';

/** Values that an export writes on one row of an order but that apply to all of its rows. */
export interface OrderSummary {
  hasPaidDate: boolean;
  subtotal: number;
  discount: number;
}

export async function summarizeOrders(
  table: CsvTable,
  decimalSeparator: DecimalSeparator,
): Promise<Map<string, OrderSummary>> {
  const ordersById = new Map<string, OrderSummary>();
  const { paidDate, orderDiscount } = table.layout.headers;
  if (!paidDate && !orderDiscount) {
    return ordersById;
  }

  const parseNumber = (text = '') => parseAmount(text, decimalSeparator);
  for await (const { fields } of readTableRows(table)) {
    const orderId = fields.orderId ?? '';
    const order = ordersById.get(orderId) ?? { hasPaidDate: false, subtotal: 0, discount: 0 };
    order.hasPaidDate ||= fields.paidDate !== undefined;
    order.subtotal += (parseNumber(fields.price) ?? 0) * (parseNumber(fields.quantity) ?? 1);
    order.discount += parseNumber(fields.orderDiscount) ?? 0;
    ordersById.set(orderId, order);
  }
  return ordersById;
}
