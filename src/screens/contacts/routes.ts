import type { ScreenMap } from '@/navigation/routes';
import { AddContactScreen } from './AddContactScreen';
import { EditContactScreen } from './EditContactScreen';
import { EmergencyContactsScreen } from './EmergencyContactsScreen';

export type ContactRoutes = {
  EmergencyContacts: undefined;
  AddContact: undefined;
  EditContact: { contactId: string; name: string; phone: string };
};

export const contactScreens: ScreenMap<ContactRoutes> = {
  EmergencyContacts: EmergencyContactsScreen,
  AddContact: AddContactScreen,
  EditContact: EditContactScreen,
};
