import { MAX_CONTACT_COUNT } from '@dastak/domain/calls/emergencyContact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyState, PendingListState } from '@/components/ScreenStates';
import { useIsOffline } from '@/hooks/useAppContext';
import { useLiveList } from '@/hooks/useLiveList';
import type { ScreenProps } from '@/navigation/routes';
import { getContactListSource } from '@/services/firebase/contactRepository';
import { ContactList } from './ContactList';

export function EmergencyContactsScreen({
  navigation,
}: ScreenProps<'EmergencyContacts'>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const contacts = useLiveList(getContactListSource);
  const canAddContact = contacts.status === 'ready' && contacts.items.length < MAX_CONTACT_COUNT;

  function renderContent(): ReactElement {
    if (contacts.status !== 'ready') return <PendingListState list={contacts} />;
    if (contacts.items.length > 0) return <ContactList contacts={contacts.items} />;
    return (
      <EmptyState
        icon="account-heart"
        title={t('contacts.emptyTitle')}
        body={t('contacts.emptyBody', { maxCount: MAX_CONTACT_COUNT })}
      />
    );
  }

  return (
    <ScreenFrame
      title={t('contacts.title')}
      footer={
        canAddContact && (
          <ActionButton
            icon="plus"
            label={t('contacts.add')}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('AddContact')}
          />
        )
      }
    >
      {renderContent()}
    </ScreenFrame>
  );
}
