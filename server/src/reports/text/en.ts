export const en = {
  labelSeparator: ': ',
  listSeparator: ', ',
  title: 'Valuation report',
  validity: {
    title: 'This report is valid',
    body: '“Valid” means that Tagworth issued this report. We haven’t inspected or authenticated the item.',
  },
  notFound: {
    title: 'Report not found',
    body: 'No report has this code. Check its 10 characters, or ask the seller for a new report. Don’t rely on a document that you can’t verify here.',
  },
  edits: {
    editedBySeller: 'Edited by the seller',
    photoIdentifiedAs: 'The photo was identified as',
  },
  fields: {
    itemType: 'Type',
    brand: 'Brand',
    model: 'Model',
    condition: 'Condition',
    quantity: 'Quantity',
    working: 'Works',
    storage: 'Storage',
    carrierLock: 'Carrier lock',
    battery: 'Battery',
    metal: 'Metal',
  },
  conditions: { new: 'New', like_new: 'Like new', good: 'Good', fair: 'Fair', poor: 'Poor' },
  factValues: {
    yes: 'Yes',
    partly: 'Partly',
    no: 'No',
    unlocked: 'Unlocked',
    locked: 'Locked',
    included: 'Included',
    not_included: 'Not included',
    base_metal: 'Base metal',
    plated: 'Plated',
    silver: 'Silver',
    gold: 'Gold',
    platinum: 'Platinum',
  },
  prices: {
    resaleRange: 'Resale range',
    rangeExplanation: 'The middle half of likely sale prices',
    quickSale: 'Quick sale',
    listPrice: 'List price',
    newPrice: 'Price when new',
    unknown: 'Unknown',
    ifGenuine: 'if genuine',
    forAll: 'for all {quantity}',
  },
  confidence: {
    title: 'Confidence',
    body: 'The chance that the item is identified correctly and sells for between half and double the middle of the range. The seller’s edits never raise it.',
  },
  levels: { low: 'Low', medium: 'Medium', high: 'High' },
  basis: {
    title: 'Behind this price',
    recordCount: 'Records',
    sales: {
      model: 'Sales of this model',
      brand: 'Sales of similar items by this brand',
      type: 'Sales of this kind of item',
    },
    asking: {
      model: 'Asking prices for this model',
      brand: 'Asking prices for similar items by this brand',
      type: 'Asking prices for this kind of item',
    },
    estimate: {
      model: 'An estimate of this model’s typical price. We have too few matching sales, or none.',
      brand: 'An estimate of this brand’s typical price. We have too few matching sales, or none.',
      type: 'An estimate of the typical price for this kind of item. We have too few matching sales, or none.',
    },
  },
  cautions: {
    hidden_value: {
      title: 'Could be worth far more',
      body: 'A photo can’t tell this item’s materials, age or rarity. A specialist can.',
    },
    often_faked: {
      title: 'These prices apply if genuine',
      body: 'This brand is often copied, and a photo can’t prove that an item is real.',
    },
  },
  metadata: {
    code: 'Report code',
    issuedDate: 'Issued',
    pricedDate: 'Priced',
    currency: 'Currency',
    exchangeRate: 'Exchange rate',
  },
  scanPrompt: {
    title: 'Scan to verify this report',
    body: 'Check that the page shows the same photo and prices.',
  },
  openPdf: 'Open the PDF',
  disclaimer: 'This is an estimate, not an appraisal or a guaranteed sale price.',
};

export type ReportText = typeof en;
