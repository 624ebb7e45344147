export { renderReportPdf as default } from './reports/pdf/render-report-pdf';
