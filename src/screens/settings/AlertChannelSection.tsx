import type { Owner, OwnerChanges } from '@dastak/domain/owner';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/components/Card';
import { InlineNotice } from '@/components/InlineNotice';
import { SwitchRow } from '@/components/ListRow';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useOwnerScope } from '@/hooks/useAppContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { updateOwner } from '@/services/firebase/ownerRepository';

const CHANNELS = [
  { field: 'pushEnabled', textKey: 'push', icon: 'bell-outline' },
  { field: 'whatsappOptIn', textKey: 'whatsapp', icon: 'whatsapp' },
  { field: 'smsEnabled', textKey: 'sms', icon: 'message-text-outline' },
] as const;

export function AlertChannelSection({ owner }: { owner: Owner }): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const isOffline = useIsOffline();
  const permission = useNotificationPermission();
  const settingsOpening = useAction(scope.device.links.openAppSettings, { worksOffline: true });
  const update = useAction(
    async (changes: OwnerChanges) => {
      await updateOwner(scope, changes);
      if (changes.pushEnabled && permission.status === 'undetermined') await permission.request();
    },
    { allowsConcurrentRuns: true },
  );

  return (
    <Section title={t('settings.channels')}>
      <Card>
        {CHANNELS.map(({ field, textKey, icon }) => (
          <SwitchRow
            key={field}
            icon={icon}
            title={t(`settings.${textKey}`)}
            subtitle={t(`settings.${textKey}Hint`)}
            isChecked={owner[field]}
            isDisabled={isOffline}
            onChange={(isChecked) => update.start({ [field]: isChecked })}
          />
        ))}
      </Card>
      {owner.pushEnabled && permission.status === 'denied' && (
        <InlineNotice
          tone="warning"
          icon="bell-off-outline"
          text={t('settings.pushDenied')}
          action={{ label: t('settings.openPhoneSettings'), onPress: settingsOpening.start }}
        />
      )}
      {!owner.whatsappOptIn && !owner.smsEnabled && (
        <InlineNotice tone="warning" text={t('settings.noChannel')} />
      )}
    </Section>
  );
}
