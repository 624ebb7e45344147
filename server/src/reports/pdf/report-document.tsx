import { Document, Image, Link, Page, Text, View } from '@react-pdf/renderer';
import type { ReportContent } from '../report-content';
import { MARK_SVG, PRODUCT_NAME } from '../report-theme';
import { compactStyles, levelStyles, styles } from './report-styles';

const MAX_REGULAR_NAME_LENGTH = 52;
const MAX_REGULAR_RANGE_LENGTH = 28;

interface ContentProps {
  content: ReportContent;
}

interface VerificationProps extends ContentProps {
  qrCode: Buffer;
  verifyUrl: string;
}

interface ItemSummaryProps extends ContentProps {
  photo: Buffer;
}

interface ReportDocumentProps extends ItemSummaryProps, VerificationProps {
  fontFamilies: string[];
}

export function ReportDocument(props: ReportDocumentProps) {
  const { content, fontFamilies, photo, qrCode, verifyUrl } = props;
  return (
    <Document
      title={`${PRODUCT_NAME} · ${content.title} ${content.code.value}`}
      author={PRODUCT_NAME}
      creator={PRODUCT_NAME}
      language={content.language}
    >
      {/* Without wrapping, content that exceeds A4 lengthens the page instead of adding one. */}
      <Page size="A4" wrap={false} style={[styles.page, { fontFamily: fontFamilies }]}>
        <View style={styles.header}>
          <Image src={MARK_SVG} style={styles.mark} />
          <Text style={styles.productName}>{PRODUCT_NAME}</Text>
          <Text style={styles.documentTitle}>{content.title}</Text>
        </View>

        {content.editNotice && (
          <View style={[styles.editNotice, levelStyles.medium]}>
            <Text style={styles.strong}>{content.editNotice.title}</Text>
            <Text>{content.editNotice.body}</Text>
          </View>
        )}

        <ItemSummary content={content} photo={photo} />
        <Prices content={content} />
        <Explanations content={content} />
        <Verification content={content} qrCode={qrCode} verifyUrl={verifyUrl} />

        <View style={styles.footnote}>
          <Text style={styles.strong}>{content.disclaimer}</Text>
          <Text style={styles.muted}>{content.validity.body}</Text>
        </View>
      </Page>
    </Document>
  );
}

function ItemSummary({ content: { itemName, details, confidence }, photo }: ItemSummaryProps) {
  const sizeStyles = itemName.length > MAX_REGULAR_NAME_LENGTH ? compactStyles : styles;
  return (
    <View style={styles.columns}>
      <View style={sizeStyles.photoFrame}>
        <Image src={photo} cache={false} style={styles.photo} />
      </View>
      <View style={styles.column}>
        <Text style={sizeStyles.itemName}>{itemName}</Text>
        {details.map(({ label, value }) => (
          <View key={label} style={sizeStyles.detailRow}>
            <Text style={styles.rowLabel}>{label}</Text>
            <Text style={styles.column}>{value}</Text>
          </View>
        ))}
        <View style={sizeStyles.detailRow}>
          <Text style={styles.rowLabel}>{confidence.title}</Text>
          <Text style={[styles.badge, levelStyles[confidence.level]]}>{confidence.score}</Text>
        </View>
        <Text style={[styles.footnote, styles.muted]}>{confidence.body}</Text>
      </View>
    </View>
  );
}

function Prices({ content: { resaleRange, otherPrices } }: ContentProps) {
  const sizeStyles = resaleRange.value.length > MAX_REGULAR_RANGE_LENGTH ? compactStyles : styles;
  return (
    <View>
      <View style={styles.range}>
        <View style={styles.rangeHeading}>
          <Text style={styles.strong}>{resaleRange.label}</Text>
          <Text style={styles.rangeExplanation}>{resaleRange.explanation}</Text>
        </View>
        <Text style={sizeStyles.rangeValue}>{resaleRange.value}</Text>
      </View>
      <View style={styles.otherPrices}>
        {otherPrices.map(({ label, value }) => (
          <View key={label} style={styles.column}>
            <Text style={styles.muted}>{label}</Text>
            <Text style={styles.otherPriceValue}>{value}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function Explanations({ content }: ContentProps) {
  return (
    <View style={styles.explanations}>
      {content.explanations.map(({ title, body }) => (
        <View key={title} style={styles.column}>
          <Text style={styles.strong}>{title}</Text>
          <Text style={styles.muted}>{body}</Text>
        </View>
      ))}
    </View>
  );
}

function Verification({ content, qrCode, verifyUrl }: VerificationProps) {
  return (
    <View style={styles.verification}>
      <Image src={qrCode} cache={false} style={styles.qrCode} />
      <View style={styles.column}>
        <Text style={styles.scanTitle}>{content.scanPrompt.title}</Text>
        <Text style={styles.muted}>{content.scanPrompt.body}</Text>
        <Link href={verifyUrl} style={styles.link}>
          {verifyUrl}
        </Link>
        <View style={styles.metadataRow}>
          <Text style={styles.rowLabel}>{content.code.label}</Text>
          <Text style={styles.code}>{content.code.value}</Text>
        </View>
        {content.metadata.map(({ label, value }) => (
          <View key={label} style={styles.metadataRow}>
            <Text style={styles.rowLabel}>{label}</Text>
            <Text style={styles.column}>{value}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
