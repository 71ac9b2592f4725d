import type { ScreenMap } from '@/navigation/routes';
import { CreateContactScreen } from './CreateContactScreen';
import { EditContactScreen } from './EditContactScreen';
import { EmergencyContactsScreen } from './EmergencyContactsScreen';

export type ContactRoutes = {
  EmergencyContacts: undefined;
  AddContact: undefined;
  EditContact: { contactId: string; name: string; phone: string };
};

export const contactScreens: ScreenMap<ContactRoutes> = {
  EmergencyContacts: EmergencyContactsScreen,
  AddContact: CreateContactScreen,
  EditContact: EditContactScreen,
};
