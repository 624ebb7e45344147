import type { Basis } from '@tagworth/contract';
import type { TFunction } from 'i18next';
import { formatMonth } from '../../domain';

const MAX_NAMED_MARKETPLACES = 3;

interface BasisDescription {
  /** For example "212 sales of this model". */
  summary: string;
  /** For example "eBay · April 2026 to July 2026 · US market". */
  details: string;
}

function describePeriod(
  { firstMonth, lastMonth }: Basis,
  t: TFunction<'item'>,
  locale: string,
): string {
  if (!firstMonth || !lastMonth) {
    return '';
  }
  const first = formatMonth(firstMonth, locale);
  const last = formatMonth(lastMonth, locale);
  return first === last ? first : t('basis.period', { first, last });
}

function describeMarketplaces({ marketplaces }: Basis, t: TFunction<'item'>): string {
  const names = marketplaces.slice(0, MAX_NAMED_MARKETPLACES).join(', ');
  return marketplaces.length > MAX_NAMED_MARKETPLACES ? t('basis.andOthers', { names }) : names;
}

export function describeBasis(
  basis: Basis,
  t: TFunction<'item'>,
  locale: string,
): BasisDescription {
  const { kind, level, count, market } = basis;
  if (kind === 'estimate') {
    return { summary: t(`basis.estimate.${level}`), details: t('basis.estimate.details') };
  }
  const details = [
    describeMarketplaces(basis, t),
    describePeriod(basis, t, locale),
    market && t(`basis.markets.${market}`),
  ];
  return {
    summary: t(`basis.${kind}.${level}`, { count }),
    details: details.filter(Boolean).join(' · '),
  };
}
