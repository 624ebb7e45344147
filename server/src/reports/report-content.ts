import {
  type Basis,
  formatMoney,
  getConfidenceLevel,
  getItemName,
  type Language,
  type Level,
} from '@tagworth/contract';
import type { ReportField, ReportSnapshot } from './report-snapshot';
import { REPORT_TEXTS, type ReportText } from './text';

const MAX_CITED_MARKETPLACES = 3;

export interface LabeledValue {
  label: string;
  value: string;
}

export interface Section {
  title: string;
  body: string;
}

/** A report as localized strings. The PDF and the verify page both render it, so they agree. */
export interface ReportContent {
  language: Language;
  title: string;
  itemName: string;
  editNotice: Section | null;
  details: LabeledValue[];
  resaleRange: LabeledValue & { explanation: string };
  otherPrices: LabeledValue[];
  confidence: Section & { score: string; level: Level };
  /** The basis of the price, then its cautions. */
  explanations: Section[];
  code: LabeledValue;
  metadata: LabeledValue[];
  scanPrompt: Section;
  validity: Section;
  disclaimer: string;
}

export function createReportContent(code: string, snapshot: ReportSnapshot): ReportContent {
  const { language, basis, cautions, confidence, prices } = snapshot;
  const text = REPORT_TEXTS[language];
  const level = getConfidenceLevel(confidence);
  const percentage = (confidence / 100).toLocaleString(language, { style: 'percent' });
  return {
    language,
    title: text.title,
    itemName: normalizeLine(getItemName(snapshot, language)),
    editNotice: snapshot.editedFields.length > 0 ? describeEdits(snapshot, text) : null,
    details: listDetails(snapshot, text),
    resaleRange: describeResaleRange(snapshot, text),
    otherPrices: (['quickSale', 'listPrice', 'newPrice'] as const).map(key => ({
      label: text.prices[key],
      value:
        prices[key] === null
          ? text.prices.unknown
          : formatMoney(prices[key], snapshot.currency, language, { omitZeroFraction: true }),
    })),
    confidence: { ...text.confidence, level, score: `${percentage} · ${text.levels[level]}` },
    explanations: [
      { title: text.basis.title, body: describeBasis(basis, language, text) },
      ...cautions.map(caution => text.cautions[caution]),
    ],
    code: { label: text.metadata.code, value: code },
    metadata: listMetadata(snapshot, text),
    scanPrompt: text.scanPrompt,
    validity: text.validity,
    disclaimer: text.disclaimer,
  };
}

/** Removes line breaks and bidirectional overrides, which would rearrange the surrounding text. */
function normalizeLine(userText: string): string {
  return userText
    .normalize('NFC')
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
}

function describeEdits(snapshot: ReportSnapshot, text: ReportText): Section {
  const { editedFields, photoAssessment, language } = snapshot;
  const fieldLabels = editedFields.map(field => text.fields[field]);
  const photoDetails = [
    normalizeLine(getItemName(photoAssessment, language)),
    // Without a model, the item's name already includes its type.
    ...(photoAssessment.model ? [photoAssessment.typeNames[language]] : []),
    text.fields.condition + text.labelSeparator + text.conditions[photoAssessment.condition],
  ];
  return {
    title: text.edits.editedBySeller + text.labelSeparator + fieldLabels.join(text.listSeparator),
    body: text.edits.photoIdentifiedAs + text.labelSeparator + photoDetails.join(' · '),
  };
}

function listDetails(snapshot: ReportSnapshot, text: ReportText): LabeledValue[] {
  const { facts, quantity } = snapshot;
  const fieldValues: [ReportField, string | undefined][] = [
    ['itemType', snapshot.typeNames[snapshot.language]],
    ['brand', snapshot.brand],
    ['model', snapshot.model],
    ['condition', text.conditions[snapshot.condition]],
    ['quantity', quantity > 1 ? String(quantity) : undefined],
    ['working', facts.working && text.factValues[facts.working]],
    ['storage', facts.storage],
    ['carrierLock', facts.carrierLock && text.factValues[facts.carrierLock]],
    ['battery', facts.battery && text.factValues[facts.battery]],
    ['metal', facts.metal && text.factValues[facts.metal]],
  ];
  return fieldValues.flatMap(([field, value]) =>
    value ? { label: text.fields[field], value: normalizeLine(value) } : [],
  );
}

function describeResaleRange(
  { prices, currency, language, quantity, cautions }: ReportSnapshot,
  text: ReportText,
): ReportContent['resaleRange'] {
  const bounds = [prices.resaleLow, prices.resaleHigh];
  const formatOptions = { omitZeroFraction: bounds.every(Number.isInteger) };
  const labelParts = [
    text.prices.resaleRange,
    quantity > 1 && text.prices.forAll.replace('{quantity}', String(quantity)),
    cautions.includes('often_faked') && text.prices.ifGenuine,
  ];
  return {
    label: labelParts.filter(Boolean).join(' · '),
    value: bounds.map(bound => formatMoney(bound, currency, language, formatOptions)).join(' – '),
    explanation: text.prices.rangeExplanation,
  };
}

function describeBasis(basis: Basis, language: Language, text: ReportText): string {
  const { kind, level, count, firstMonth, lastMonth, marketplaces, market } = basis;
  if (kind === 'estimate') {
    return text.basis.estimate[level];
  }
  const monthFormat = new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  const parts = [
    text.basis[kind][level],
    text.basis.recordCount + text.labelSeparator + count.toLocaleString(language),
    marketplaces.slice(0, MAX_CITED_MARKETPLACES).join(text.listSeparator) +
      (marketplaces.length > MAX_CITED_MARKETPLACES ? '…' : ''),
    market && new Intl.DisplayNames(language, { type: 'region' }).of(market),
    firstMonth && lastMonth && monthFormat.formatRange(new Date(firstMonth), new Date(lastMonth)),
  ];
  return normalizeLine(parts.filter(Boolean).join(' · '));
}

function listMetadata(snapshot: ReportSnapshot, text: ReportText): LabeledValue[] {
  const { language, currency, exchangeRate } = snapshot;
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' });
  const formatDate = (isoDate: string) => dateFormat.format(new Date(isoDate));
  const dates = [
    { label: text.metadata.issuedDate, value: formatDate(snapshot.issuedDate) },
    { label: text.metadata.pricedDate, value: formatDate(snapshot.pricedDate) },
  ];
  if (currency === 'USD') {
    return [...dates, { label: text.metadata.currency, value: currency }];
  }
  const rate = exchangeRate.rate.toLocaleString(language, { maximumSignificantDigits: 6 });
  const value = `1 USD = ${rate} ${currency} (${formatDate(exchangeRate.date)})`;
  return [...dates, { label: text.metadata.exchangeRate, value }];
}
