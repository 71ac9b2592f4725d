import { BYTES_PER_MEGABYTE, type VaultContentType } from '@dastak/domain/vault/vaultFile';
import { useTranslation } from 'react-i18next';

const BYTES_PER_KILOBYTE = 1024;

/** `Photo · 412 KB` or `PDF · 1.5 MB`. */
export function useFileDescription(contentType: VaultContentType, sizeBytes: number): string {
  const { t } = useTranslation();
  const kind = t(contentType === 'application/pdf' ? 'vault.pdfFile' : 'vault.photoFile');
  const size =
    sizeBytes < BYTES_PER_MEGABYTE
      ? t('vault.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) })
      : t('vault.megabytes', { size: (sizeBytes / BYTES_PER_MEGABYTE).toFixed(1) });
  return `${kind} · ${size}`;
}
