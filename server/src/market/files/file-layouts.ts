import { MARKETPLACE_NAMES } from '@tagworth/contract';

export type Field =
  | 'source'
  | 'marketplace'
  | 'kind'
  | 'date'
  | 'title'
  | 'brand'
  | 'model'
  | 'category'
  | 'sourceCategory'
  | 'condition'
  | 'isNewWithTags'
  | 'price'
  | 'currency'
  | 'newPrice'
  | 'quantity'
  | 'orderDiscount'
  | 'orderId'
  | 'saleId'
  | 'size'
  | 'paidDate'
  | 'orderStatus'
  | 'refundedAmount';

export interface FileLayout {
  /** Header of each field that is read. Every other column, the buyer's included, is discarded. */
  headers: Partial<Record<Field, string>>;
  /** The headers that identify the layout. */
  requiredFields: Field[];
  /** Values of fields that the file has no column for. */
  constants?: Partial<Record<Field, string>>;
  /** The marketplace always writes `01/02/2024` for January 2. */
  hasMonthFirstDates?: boolean;
  /** Rows can have more cells than the header. */
  hasExtraCells?: boolean;
  /** Every cell is quoted, but quotation marks inside a cell are not reliably escaped. */
  hasUnescapedQuotes?: boolean;
}

function createExportConstants(
  marketplace: keyof typeof MARKETPLACE_NAMES,
): FileLayout['constants'] {
  return {
    source: `${marketplace}_export`,
    marketplace: MARKETPLACE_NAMES[marketplace],
    kind: 'sold',
    currency: 'USD',
  };
}

export const MARKET_FILE_LAYOUTS: FileLayout[] = [
  {
    headers: {
      source: 'source',
      marketplace: 'marketplace',
      kind: 'kind',
      date: 'observed_on',
      title: 'title',
      brand: 'brand',
      model: 'model',
      category: 'category',
      sourceCategory: 'source_category',
      condition: 'condition',
      price: 'price',
      currency: 'currency',
      newPrice: 'new_price',
    },
    requiredFields: ['source', 'kind', 'date', 'title', 'price', 'currency'],
  },
  {
    constants: createExportConstants('ebay'),
    headers: {
      orderId: 'Sales Record Number',
      saleId: 'Transaction ID',
      title: 'Item Title',
      price: 'Sold For',
      date: 'Sale Date',
      paidDate: 'Paid On Date',
    },
    requiredFields: ['orderId', 'title', 'price', 'date', 'paidDate'],
  },
  {
    constants: createExportConstants('poshmark'),
    headers: {
      orderId: 'Order Id',
      title: 'Listing Title',
      brand: 'Brand',
      sourceCategory: 'Category',
      size: 'Size',
      isNewWithTags: 'NWT',
      price: 'Order Price',
      date: 'Order Date',
    },
    requiredFields: ['title', 'price', 'date'],
    hasMonthFirstDates: true,
    hasExtraCells: true,
  },
  {
    constants: createExportConstants('mercari'),
    headers: {
      saleId: 'Item Id',
      title: 'Item Title',
      orderStatus: 'Order Status',
      price: 'Item Price',
      date: 'Sold Date',
    },
    requiredFields: ['title', 'orderStatus', 'price', 'date'],
    hasMonthFirstDates: true,
    hasUnescapedQuotes: true,
  },
  {
    constants: createExportConstants('depop'),
    headers: {
      title: 'Description',
      brand: 'Brand',
      sourceCategory: 'Category',
      size: 'Size',
      price: 'Item price',
      refundedAmount: 'Refunded to buyer amount',
      date: 'Date of sale',
    },
    requiredFields: ['title', 'price', 'date'],
  },
  {
    constants: createExportConstants('etsy'),
    headers: {
      orderId: 'Order ID',
      saleId: 'Transaction ID',
      title: 'Item Name',
      quantity: 'Quantity',
      price: 'Price',
      orderDiscount: 'Discount Amount',
      currency: 'Currency',
      date: 'Sale Date',
    },
    requiredFields: ['orderId', 'title', 'price', 'date'],
    hasMonthFirstDates: true,
  },
];
