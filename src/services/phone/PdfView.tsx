import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../types/device';

export const PdfView = ({ uri, onError, style }: PdfViewProps) => (
  // `trustAllCerts` defaults to true, which disables TLS certificate validation.
  <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={style} />
);
