import { hash } from 'node:crypto';
import { CATEGORIES, CONDITIONS, roundToMinorUnit } from '@tagworth/contract';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import type { TableRow } from './csv-table';
import type { FileLayout } from './file-layouts';
import type { FileNotation } from './file-notation';
import { type MarketRecord, RECORD_KINDS, type RowSkipCause } from './market-record';
import type { OrderSummary } from './order-summaries';
import { parseAmount, parseCurrency } from './parse-amount';
import { parseDate } from './parse-date';
import { parseEnum } from './parse-enum';

const MAX_PRICE = 1e9;
const MAX_CACHED_DATES = 20_000;
// Marketplaces require a brand, and offer these for an item without one.
const PLACEHOLDER_BRAND = /^(other|n\/a|none|-+)$/i;

export class MarketRowParser {
  // A file repeats few distinct dates, and date-fns parses slowly.
  private readonly datesByText = new Map<string, string | null>();
  // One day of slack admits a sale made today in a time zone ahead of the server's.
  private readonly latestValidDate = formatISO(addDays(new Date(), 1), { representation: 'date' });

  constructor(
    private readonly layout: FileLayout,
    private readonly notation: FileNotation,
    private readonly ordersById: Map<string, OrderSummary>,
  ) {}

  parseRow({ fields, hasTooManyCells }: TableRow): MarketRecord | RowSkipCause {
    const { constants = {} } = this.layout;
    // Depop has no title; the first line of its description serves as one.
    const title = fields.title
      ?.split(/[\r\n]/, 1)[0]
      ?.replace(/\s+/g, ' ')
      .trim();
    const source = fields.source ?? constants.source;
    const kind = parseEnum(RECORD_KINDS, fields.kind ?? constants.kind);
    const condition = /^(y|yes|true)$/i.test(fields.isNewWithTags ?? '')
      ? 'new'
      : parseEnum(CONDITIONS, fields.condition);
    const observedOn = this.parseObservedDate(fields.date);
    const netPrice = this.parseNetPrice(fields);
    const currency = parseCurrency(fields.currency, fields.price ?? '', constants.currency);
    const voidSaleCause = this.findVoidSaleCause(fields);

    if (hasTooManyCells) return 'too_many_columns';
    if (!title) return 'missing_title';
    if (voidSaleCause) return voidSaleCause;
    if (!source) return 'missing_source';
    if (!kind) return 'invalid_kind';
    if (fields.condition && !condition) return 'invalid_condition';
    if (!observedOn || observedOn > this.latestValidDate) return 'invalid_date';
    if (netPrice < 0.01 || netPrice > MAX_PRICE) return 'invalid_price';
    if (!currency) return 'unknown_currency';

    const record = {
      source,
      marketplace: fields.marketplace ?? constants.marketplace ?? '',
      kind,
      observedOn,
      title,
      brand: fields.brand?.replace(PLACEHOLDER_BRAND, '') ?? '',
      model: fields.model ?? '',
      category: parseEnum(CATEGORIES, fields.category),
      sourceCategory: fields.sourceCategory ?? '',
      condition,
      price: roundToMinorUnit(netPrice, currency),
      currency,
      newPrice: this.parseNumber(fields.newPrice) || null,
    };
    return { ...record, deduplicationKey: createDeduplicationKey(record, fields) };
  }

  private findVoidSaleCause(fields: TableRow['fields']): RowSkipCause | null {
    if (this.layout.headers.orderStatus && fields.orderStatus?.toLowerCase() !== 'completed') {
      return /^cancel/i.test(fields.orderStatus ?? '') ? 'canceled' : 'unpaid';
    }
    if (this.parseNumber(fields.refundedAmount?.replace(/[-()]/g, '')) > 0) {
      return 'refunded';
    }
    const isUnpaid =
      this.layout.headers.paidDate && !this.ordersById.get(fields.orderId ?? '')?.hasPaidDate;
    return isUnpaid ? 'unpaid' : null;
  }

  /** Spreads the order's discount over its items in proportion to their prices. */
  private parseNetPrice(fields: TableRow['fields']): number {
    const order = this.ordersById.get(fields.orderId ?? '');
    const discountRate = order?.subtotal ? order.discount / order.subtotal : 0;
    return this.parseNumber(fields.price) * (1 - discountRate);
  }

  private parseNumber(text = ''): number {
    return parseAmount(text, this.notation.decimalSeparator) ?? 0;
  }

  private parseObservedDate(text = ''): string | null {
    const date = this.datesByText.get(text) ?? parseDate(text, this.notation.dateOrder);
    if (this.datesByText.size < MAX_CACHED_DATES) {
      this.datesByText.set(text, date);
    }
    return date;
  }
}

/** Rows with no order or sale ID are the same sale when all of their values are equal. */
function createDeduplicationKey(
  record: Omit<MarketRecord, 'deduplicationKey'>,
  { orderId, saleId, size }: TableRow['fields'],
): string {
  const { source, marketplace, kind, observedOn, title, brand, model, condition, price, currency } =
    record;
  // Saving an export from a spreadsheet can rewrite "007" as "7.0", and alter a title's quotes.
  const ids = [orderId, saleId].map(id => id?.replace(/^0+|[.,]0+$/g, ''));
  const item = saleId ? [] : [title, brand, model, size, condition];
  return hash(
    'md5',
    JSON.stringify([source, marketplace, kind, observedOn, ids, item, price, currency]),
  );
}
