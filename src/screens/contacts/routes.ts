import type { ScreenMap } from '@/navigation/routes';

export type ContactRoutes = { EmergencyContacts: undefined };

export const contactScreens: ScreenMap<ContactRoutes> = { EmergencyContacts: () => null };
