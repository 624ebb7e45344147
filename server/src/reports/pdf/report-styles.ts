import { StyleSheet } from '@react-pdf/renderer';
import { COLORS } from '../report-theme';

const A4_HEIGHT = 841.89;
const RADIUS = 8;

/** react-pdf resolves `lineHeight` where it is declared, so it must accompany each `fontSize`. */
function createTextStyle(fontSize: number, lineHeight = 1.4) {
  return { fontSize, lineHeight };
}

export const levelStyles = StyleSheet.create({
  low: { color: COLORS.low.light, backgroundColor: COLORS.lowSoft.light },
  medium: { color: COLORS.medium.light, backgroundColor: COLORS.mediumSoft.light },
  high: { color: COLORS.high.light, backgroundColor: COLORS.highSoft.light },
});

export const styles = StyleSheet.create({
  page: {
    ...createTextStyle(9.5),
    minHeight: A4_HEIGHT,
    paddingHorizontal: 44,
    paddingVertical: 34,
    gap: 14,
    color: COLORS.ink.light,
  },
  strong: { fontWeight: 700 },
  muted: { color: COLORS.inkMuted.light },
  columns: { flexDirection: 'row', gap: 20, flexGrow: 1 },
  column: { flex: 1 },

  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingBottom: 12,
    borderBottomWidth: 2,
    borderBottomColor: COLORS.brand.light,
    color: COLORS.brand.light,
  },
  mark: { width: 32, height: 32, borderRadius: RADIUS },
  productName: { ...createTextStyle(20, 1.2), fontWeight: 700, flexGrow: 1 },
  documentTitle: createTextStyle(14, 1.3),
  editNotice: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADIUS },

  // The photo takes whatever height the rest of the page leaves.
  photoFrame: {
    width: 236,
    minHeight: 140,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: COLORS.well.light,
  },
  photo: { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' },
  // The detail rows print the brand and model in full.
  itemName: {
    ...createTextStyle(18, 1.3),
    fontWeight: 700,
    marginBottom: 8,
    maxLines: 2,
    textOverflow: 'ellipsis',
  },
  detailRow: {
    flexDirection: 'row',
    paddingTop: 5,
    paddingBottom: 4,
    borderTopWidth: 0.75,
    borderTopColor: COLORS.divider.light,
  },
  rowLabel: { width: 96, paddingRight: 6, color: COLORS.inkMuted.light },

  range: {
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    color: COLORS.onHero.light,
    backgroundColor: COLORS.hero.light,
  },
  rangeHeading: { flexDirection: 'row', justifyContent: 'space-between' },
  rangeExplanation: { color: COLORS.onHeroMuted.light },
  rangeValue: { ...createTextStyle(28, 1.35), fontWeight: 700, color: COLORS.accent.light },
  otherPrices: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 18,
    paddingVertical: 10,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
    backgroundColor: COLORS.well.light,
  },
  otherPriceValue: { ...createTextStyle(14), fontWeight: 700, color: COLORS.brand.light },

  explanations: { flexDirection: 'row', gap: 16 },
  badge: { paddingHorizontal: 8, paddingTop: 1, borderRadius: RADIUS, fontWeight: 700 },

  // The padding and gap are also the QR code's quiet zone.
  verification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
    padding: 14,
    borderWidth: 0.75,
    borderColor: COLORS.divider.light,
    borderRadius: RADIUS,
  },
  scanTitle: { ...createTextStyle(11), fontWeight: 700 },
  qrCode: { width: 100, height: 100 },
  link: { marginBottom: 6, color: COLORS.brand.light, textDecoration: 'none' },
  metadataRow: { flexDirection: 'row' },
  code: { fontWeight: 700, letterSpacing: 0.5 },
  footnote: createTextStyle(8.5),
});

/** Replacements that keep long names and amounts within A4. */
export const compactStyles = StyleSheet.create({
  photoFrame: { ...styles.photoFrame, width: 130 },
  itemName: { ...styles.itemName, ...createTextStyle(13, 1.3) },
  detailRow: { ...styles.detailRow, ...createTextStyle(8.5), paddingTop: 2, paddingBottom: 1 },
  rangeValue: { ...styles.rangeValue, ...createTextStyle(18) },
});
