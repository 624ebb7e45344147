import type { Language } from '@tagworth/contract';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { LabeledValue, ReportContent } from '../report-content';
import { MARK_SVG, PRODUCT_NAME } from '../report-theme';
import { REPORT_TEXTS } from '../text';
import { STYLESHEET } from './stylesheet';

const MARK_URL = `data:image/svg+xml;base64,${MARK_SVG.toString('base64')}`;

interface ValidReportProps {
  content: ReportContent;
  photoUrl: string;
  pdfUrl: string;
}

export function renderValidPage(props: ValidReportProps): string {
  const { language, validity } = props.content;
  return renderPage(language, validity.title, <ValidReport {...props} />);
}

export function renderNotFoundPage(language: Language): string {
  const { title, body } = REPORT_TEXTS[language].notFound;
  return renderPage(
    language,
    title,
    <section className="notice low">
      <h1>{title}</h1>
      <p>{body}</p>
    </section>,
  );
}

function renderPage(language: Language, title: string, children: ReactNode): string {
  const markup = renderToStaticMarkup(
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="color-scheme" content="light dark" />
        <meta name="format-detection" content="telephone=no" />
        <title>{`${title} · ${PRODUCT_NAME}`}</title>
        <link rel="icon" href={MARK_URL} />
        <style>{STYLESHEET}</style>
      </head>
      <body>
        <header>
          <img src={MARK_URL} alt="" width={32} height={32} />
          <strong>{PRODUCT_NAME}</strong>
          <span>{REPORT_TEXTS[language].title}</span>
        </header>
        <main>{children}</main>
      </body>
    </html>,
  );
  return `<!doctype html>${markup}`;
}

function ValidReport({ content, photoUrl, pdfUrl }: ValidReportProps) {
  const { validity, editNotice, resaleRange, confidence } = content;
  return (
    <>
      <section className="notice high">
        <h1>{validity.title}</h1>
        <p>{validity.body}</p>
      </section>
      {editNotice && (
        <section className="notice medium">
          <h2>{editNotice.title}</h2>
          <p>{editNotice.body}</p>
        </section>
      )}

      <img className="photo" src={photoUrl} alt={content.itemName} />
      <h2 className="item-name">{content.itemName}</h2>

      <section className="range">
        <h3>{resaleRange.label}</h3>
        <p className="range-value">{resaleRange.value}</p>
        <p className="range-explanation">{resaleRange.explanation}</p>
      </section>
      <DescriptionList rows={content.otherPrices} />
      <DescriptionList rows={content.details} />

      <section className="explanation">
        <h3>
          {confidence.title} <span className={`badge ${confidence.level}`}>{confidence.score}</span>
        </h3>
        <p>{confidence.body}</p>
      </section>
      {content.explanations.map(({ title, body }) => (
        <section key={title} className="explanation">
          <h3>{title}</h3>
          <p>{body}</p>
        </section>
      ))}

      <DescriptionList rows={[content.code, ...content.metadata]} />
      <a className="button" href={pdfUrl}>
        {REPORT_TEXTS[content.language].openPdf}
      </a>
      <p className="disclaimer">{content.disclaimer}</p>
    </>
  );
}

function DescriptionList({ rows }: { rows: LabeledValue[] }) {
  return (
    <dl>
      {rows.map(({ label, value }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
