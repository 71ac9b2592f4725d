import type { ScreenMap } from '@/navigation/routes';

export type VaultRoutes = { VaultViewer: { docId: string } };

export const vaultScreens: ScreenMap<VaultRoutes> = { VaultViewer: () => null };
