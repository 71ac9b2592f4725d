import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import type { DatePickerProps, PdfViewProps } from '@/services/device/vault/VaultDevice';
import type { FakeFileSystem } from './createFakeFileSystem';

/** Opens any PDF whose contents include `/Encrypt`. */
export const FAKE_PDF_PASSWORD = '01011990';

/** Checks the file as the native view does, but draws a blank page. It needs the `%%EOF` marker. */
export function createFakePdfView({ files }: FakeFileSystem): ComponentType<PdfViewProps> {
  return function FakePdfView(props: PdfViewProps): ReactElement {
    const { path, password } = props;
    useEffect(() => {
      const contents = atob(files.get(path) ?? '');
      if (!contents.includes('%%EOF')) props.onError();
      else if (contents.includes('/Encrypt') && password !== FAKE_PDF_PASSWORD)
        props.onPasswordRejected();
      else props.onPageChange(1, 1);
    }, [path, password]);
    return (
      <View style={styles.page}>
        <Text style={styles.text}>The phone draws the PDF here.</Text>
      </View>
    );
  };
}

/** A text field in place of the calendar. It closes on a complete date. */
export function FakeDatePicker({ onChange, onClose }: DatePickerProps): ReactElement {
  function selectDate(text: string): void {
    if (text.length !== 'YYYY-MM-DD'.length || !isValid(parseISO(text))) return;
    onChange(parseISO(text));
    onClose();
  }
  return (
    <TextInput
      aria-label="Date picker"
      placeholder="YYYY-MM-DD"
      onChangeText={selectDate}
      style={[styles.text, styles.input]}
    />
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    margin: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'white',
  },
  text: { fontSize: 16, color: 'black' },
  input: { padding: 16, backgroundColor: 'whitesmoke' },
});
