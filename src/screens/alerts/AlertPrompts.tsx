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
    <AppDialog
      title={title}
      body={reason}
      onDismiss={onClose}
      buttons={
        <>
          <ActionButton icon={icon} label={acceptLabel} onPress={acceptOffer} />
          <ActionButton variant="tonal" label={t('alerts.notNow')} onPress={onClose} />
        </>
      }
    />
  );
}

/** Asks once per sign-in, when the owner has a tag. */
function usePermissionOffer(): OfferDialogProps | null {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const { status, isLoaded, request } = useNotificationPermission();
  const hasTag = useLiveList(getTagListSource).items.length > 0;
  const [isUnanswered, setIsUnanswered] = useState(false);
  const { report } = scope.device.crashReporter;

  useEffect(() => {
    readOwnerValue<boolean>(scope, PROMPT_ANSWERED_KEY)
      .then((isAnswered) => setIsUnanswered(!isAnswered))
      .catch(report);
  }, [scope, report]);

  if (!isLoaded || status !== 'undetermined' || !hasTag || !isUnanswered) return null;
  return {
    title: t('alerts.permissionTitle'),
    reason: t('alerts.permissionReason'),
    icon: 'bell-ring-outline',
    acceptLabel: t('alerts.enableNotifications'),
    onAccept: () => void request(),
    onClose() {
      setIsUnanswered(false);
      writeOwnerValue(scope, PROMPT_ANSWERED_KEY, true).catch(report);
    },
  };
}

/** Asks after a sign-in, unless the owner has opted in. */
function useWhatsAppOffer(): OfferDialogProps | null {
  const { t } = useTranslation();
  const store = useSessionStore();
  const hasJustSignedIn = useSession((state) => state.hasJustSignedIn);
  const optIn = useWhatsAppOptIn();
  const isOptedIn = useOwner()?.whatsappOptIn;

  // Without this, turning WhatsApp off in Settings would bring up the offer.
  useEffect(() => {
    if (isOptedIn) store.setState({ hasJustSignedIn: false });
  }, [isOptedIn, store]);

  if (!hasJustSignedIn || isOptedIn) return null;
  return {
    title: t('alerts.whatsAppTitle'),
    reason: t('alerts.whatsAppReason'),
    icon: 'whatsapp',
    acceptLabel: t('alerts.enableWhatsApp'),
    onAccept: optIn.start,
    onClose: () => store.setState({ hasJustSignedIn: false }),
  };
}

/** Both offers share one `Modal`, because iOS cannot present a second while the first is closing. */
export function AlertPrompts(): ReactElement | null {
  const owner = useOwner();
  const whatsAppOffer = useWhatsAppOffer();
  const permissionOffer = usePermissionOffer();
  const offer = whatsAppOffer ?? permissionOffer;
  return owner && offer ? <OfferDialog {...offer} /> : null;
}
