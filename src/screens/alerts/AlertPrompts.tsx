import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { AppDialog } from '@/components/AppDialog';
import type { IconName } from '@/components/AppIcon';
import { useOwner, useOwnerScope, useSession, useSessionStore } from '@/hooks/useAppContext';
import { useLiveList } from '@/hooks/useLiveList';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { getTagListSource } from '@/services/firebase/tagRepository';
import { readOwnerValue, writeOwnerValue } from '@/services/ownerStorage';
import { useWhatsAppOptIn } from './useWhatsAppOptIn';

const PROMPT_ANSWERED_KEY = 'permissionPromptAnswered';

interface OfferDialogProps {
  title: string;
  reason: string;
  icon: IconName;
  acceptLabel: string;
  /** Called after `onClose`. */
  onAccept: () => void;
  onClose: () => void;
}

function OfferDialog(props: OfferDialogProps): ReactElement {
  const { t } = useTranslation();
  const { title, reason, icon, acceptLabel, onAccept, onClose } = props;
  function acceptOffer(): void {
    onClose();
    onAccept();
  }
  return (
    <AppDialog title={title} body={reason} onDismiss={onClose}>
      <ActionButton icon={icon} label={acceptLabel} onPress={acceptOffer} />
      <ActionButton variant="text" label={t('alerts.notNow')} onPress={onClose} />
    </AppDialog>
  );
}

/** Asks once per sign-in, when the owner has a tag. */
function PermissionPrompt({ onAccept }: { onAccept: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const hasTag = useLiveList(getTagListSource).items.length > 0;
  const [isUnanswered, setIsUnanswered] = useState(false);
  const { report } = scope.device.crashReporter;

  useEffect(() => {
    readOwnerValue<boolean>(scope, PROMPT_ANSWERED_KEY)
      .then((isAnswered) => setIsUnanswered(!isAnswered))
      .catch(report);
  }, [scope, report]);

  function closePrompt(): void {
    setIsUnanswered(false);
    writeOwnerValue(scope, PROMPT_ANSWERED_KEY, true).catch(report);
  }

  if (!hasTag || !isUnanswered) return null;
  return (
    <OfferDialog
      title={t('alerts.permissionTitle')}
      reason={t('alerts.permissionReason')}
      icon="bell-ring-outline"
      acceptLabel={t('alerts.enableNotifications')}
      onAccept={onAccept}
      onClose={closePrompt}
    />
  );
}

/** The WhatsApp offer after a sign-in, then the notification request; one dialog at a time. */
export function AlertPrompts(): ReactElement | null {
  const { t } = useTranslation();
  const store = useSessionStore();
  const owner = useOwner();
  const hasJustSignedIn = useSession((state) => state.hasJustSignedIn);
  const { status, isLoaded, request } = useNotificationPermission();
  const optIn = useWhatsAppOptIn();
  const isOptedIn = owner?.whatsappOptIn;

  // Without this, turning WhatsApp off in Settings would bring up the offer.
  useEffect(() => {
    if (isOptedIn) store.setState({ hasJustSignedIn: false });
  }, [isOptedIn, store]);

  if (!owner) return null;
  if (hasJustSignedIn && !isOptedIn) {
    return (
      <OfferDialog
        title={t('alerts.whatsAppTitle')}
        reason={t('alerts.whatsAppReason')}
        icon="whatsapp"
        acceptLabel={t('alerts.enableWhatsApp')}
        onAccept={optIn.start}
        onClose={() => store.setState({ hasJustSignedIn: false })}
      />
    );
  }
  if (!isLoaded || status !== 'undetermined') return null;
  return <PermissionPrompt onAccept={() => void request()} />;
}
