import { useState, type ReactElement } from 'react';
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
  // On iOS any changed prop reloads the PDF at `page`, so `page` changes only together with `scale`.
  const [visiblePage, setVisiblePage] = useState(1);
  const [viewport, setViewport] = useState({ scale, page: 1 });
  if (viewport.scale !== scale) setViewport({ scale, page: visiblePage });

  return (
    <Pdf
      source={{ uri: `file://${path}` }}
      trustAllCerts={false}
      password={password}
      fitPolicy={FIT_WIDTH_POLICY}
      scale={viewport.scale}
      page={viewport.page}
      maxScale={maxScale}
      onPageChanged={(pageNumber, pageCount) => {
        setVisiblePage(pageNumber);
        onPageChange(pageNumber, pageCount);
      }}
      onError={(error) =>
        error.message.includes(PASSWORD_ERROR_TEXT) ? onPasswordRejected() : onError()
      }
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
