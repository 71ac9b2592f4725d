import type { Language } from '@dastak/domain/language';
import type { ComponentType } from 'react';

export type PhotoSource = 'camera' | 'gallery';

/** A path may also be a `file://` URI. */
export interface FileSystem {
  /** Private to the app and excluded from backups. */
  cacheDirectory: string;
  /** On Android, the same as `cacheDirectory`. */
  temporaryDirectory: string;
  listNames: (directory: string) => Promise<string[]>;
  getSizeBytes: (path: string) => Promise<number>;
  readBase64: (path: string) => Promise<string>;
  writeBase64: (path: string, base64: string) => Promise<void>;
  /** Removes a file, or a directory with its contents. Rejects if `path` does not exist. */
  remove: (path: string) => Promise<void>;
}

export interface JpegOptions {
  maxSidePixels: number;
  qualityPercent: number;
  keepsMetadata: boolean;
}

/** Each method can leave a copy on disk, which `removeImportCopies` removes. */
export interface FilePicker {
  /** Resolves with null on cancel. Rejects with `vaultCameraDenied` or `vaultCameraUnavailable`. */
  pickPhoto: (source: PhotoSource) => Promise<string | null>;
  /** Applies the EXIF orientation to the pixels. Resolves with the new file's path. */
  convertToJpeg: (uri: string, options: JpegOptions) => Promise<string>;
  /** Resolves with null on cancel. A cloud provider may not report `sizeBytes`. */
  pickPdf: () => Promise<{ uri: string; sizeBytes: number | null } | null>;
  /** Resolves with the path of a readable copy of a picked PDF. */
  copyToCache: (uri: string) => Promise<string>;
}

export interface PdfViewProps {
  path: string;
  password: string;
  scale: number;
  maxScale: number;
  onPageChange: (pageNumber: number, pageCount: number) => void;
  /** The PDF is protected, and `password` is empty or incorrect. */
  onPasswordRejected: () => void;
  onError: () => void;
}

export interface DatePickerProps {
  value: Date;
  language: Language;
  onChange: (date: Date) => void;
  /** Android's dialog closes itself. The iOS calendar is inline and stays until it is unmounted. */
  onClose: () => void;
}

export interface VaultDevice {
  vault: {
    fileSystem: FileSystem;
    filePicker: FilePicker;
    PdfView: ComponentType<PdfViewProps>;
    DatePicker: ComponentType<DatePickerProps>;
  };
}
