import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from './VaultDevice';

/** The library's only signal for a protected PDF, on both platforms. */
const PASSWORD_ERROR_TEXT = 'Password required';
const FIT_WIDTH_POLICY = 0;

/** The source is a local file, because the library copies a URL or base64 source to the cache. */
export function NativePdfView({
  path,
  password,
  scale,
  maxScale,
  onPageChange,
  onPasswordRejected,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri: `file://${path}` }}
      trustAllCerts={false}
      password={password}
      fitPolicy={FIT_WIDTH_POLICY}
      scale={scale}
      maxScale={maxScale}
      onPageChanged={onPageChange}
      onError={(error) =>
        error.message.includes(PASSWORD_ERROR_TEXT) ? onPasswordRejected() : onError()
      }
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
