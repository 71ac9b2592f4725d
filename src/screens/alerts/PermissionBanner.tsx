import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineNotice } from '@/components/InlineNotice';
import { useOwner } from '@/hooks/useAppContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useWhatsAppOptIn } from './useWhatsAppOptIn';

/** Says how alerts reach the owner while notifications are not permitted. */
export function PermissionBanner({ isStrip }: { isStrip?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const owner = useOwner();
  const { status, isLoaded, request } = useNotificationPermission();
  const optIn = useWhatsAppOptIn();
  if (!owner || !isLoaded || status === 'granted') return null;

  const props = { isStrip, icon: 'bell-off-outline', title: t('alerts.notificationsOff') } as const;
  if (status === 'undetermined') {
    return (
      <InlineNotice
        {...props}
        tone="primary"
        text={t('alerts.undeterminedBody')}
        action={{ label: t('alerts.enableNotifications'), onPress: () => void request() }}
      />
    );
  }
  return owner.whatsappOptIn ? (
    <InlineNotice
      {...props}
      tone="warning"
      text={t('alerts.deniedBody')}
      action={{ label: t('alerts.openSettings'), onPress: () => void request() }}
    />
  ) : (
    <InlineNotice
      {...props}
      tone="warning"
      text={t('alerts.deniedWithoutWhatsAppBody')}
      action={{ label: t('alerts.enableWhatsApp'), onPress: optIn.start }}
    />
  );
}
