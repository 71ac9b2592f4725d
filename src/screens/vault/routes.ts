import type { DocumentDetails } from '@dastak/domain/vault/vaultDocument';
import type { ScreenMap } from '@/navigation/routes';
import { AddDocumentScreen } from './AddDocumentScreen';
import { DocumentDetailScreen } from './DocumentDetailScreen';
import { EditDocumentScreen } from './EditDocumentScreen';
import { VaultCodeScreen } from './VaultCodeScreen';
import { VaultViewerScreen } from './VaultViewerScreen';

export type VaultRoutes = {
  AddDocument: undefined;
  DocumentDetail: { docId: string };
  EditDocument: { docId: string; details: DocumentDetails };
  VaultCode: { docId: string; title: string };
  VaultViewer: { docId: string; title: string };
};

export const vaultScreens: ScreenMap<VaultRoutes> = {
  AddDocument: AddDocumentScreen,
  DocumentDetail: DocumentDetailScreen,
  EditDocument: EditDocumentScreen,
  VaultCode: VaultCodeScreen,
  VaultViewer: VaultViewerScreen,
};
