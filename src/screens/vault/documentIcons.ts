import type { DocumentType } from '@dastak/domain/vault/vaultDocument';
import type { IconName } from '@/components/AppIcon';

export const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  registration: 'card-account-details-outline',
  insurance: 'shield-car',
  puc: 'leaf',
  other: 'file-document-outline',
};
