import { MAX_CONTACT_COUNT, type EmergencyContact } from '@dastak/domain/calls/emergencyContact';
import { CONTACT_RING_SEC, OWNER_RING_SEC } from '@dastak/domain/calls/routing';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Card';
import { useAction } from '@/hooks/useAction';
import { useOwnerScope } from '@/hooks/useAppContext';
import type { WithId } from '@/services/dependencies';
import { saveContactOrder } from '@/services/firebase/contactRepository';
import { SPACING } from '@/theme/theme';
import { ContactCard, DRAG_DELAY_MS } from './ContactCard';

function ListHints({ contactCount }: { contactCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.hints}>
      {contactCount > 1 && (
        <AppText variant="bodyMedium" color="hint">
          {t('contacts.dragHint')}
        </AppText>
      )}
      {contactCount >= MAX_CONTACT_COUNT && (
        <AppText variant="bodyMedium" color="hint">
          {t('errors.contactLimitReached', { maxCount: MAX_CONTACT_COUNT })}
        </AppText>
      )}
    </View>
  );
}

/** The contacts in ringing order. Firestore applies a move locally, before the server confirms it. */
export function ContactList({ contacts }: { contacts: WithId<EmergencyContact>[] }): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  // The pan starts just after the long press, which leaves scrolling and the back swipe alone.
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20), []);
  const move = useAction(
    async ({ from, to }: ReorderableListReorderEvent) => {
      await saveContactOrder(
        scope,
        reorderItems(contacts, from, to).map(({ id }) => id),
      );
      AccessibilityInfo.announceForAccessibility(
        t('contacts.moved', { name: contacts[from]?.name, priority: to + 1 }),
      );
    },
    { allowsConcurrentRuns: true },
  );

  return (
    <ReorderableList
      data={contacts}
      keyExtractor={(contact) => contact.id}
      renderItem={({ item, index }) => (
        <ContactCard
          contact={item}
          index={index}
          contactCount={contacts.length}
          onMove={(to) => move.start({ from: index, to })}
        />
      )}
      onReorder={move.start}
      panGesture={panGesture}
      ListHeaderComponent={
        <Panel style={styles.introduction}>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {t('contacts.ringOrder', {
              ownerRingSec: OWNER_RING_SEC,
              contactRingSec: CONTACT_RING_SEC,
            })}
          </AppText>
        </Panel>
      }
      ListFooterComponent={<ListHints contactCount={contacts.length} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md },
  introduction: { marginBottom: SPACING.md },
  hints: { gap: SPACING.sm },
});
