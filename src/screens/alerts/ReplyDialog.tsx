import { REPLY_KEYS, REPLY_TEXTS, type ReplyKey } from '@dastak/domain/scans/presets';
import type { ScanEvent } from '@dastak/domain/scans/scanEvent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { AppDialog } from '@/components/AppDialog';
import type { IconName } from '@/components/AppIcon';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useLanguage } from '@/hooks/useAppContext';
import { useTag } from '@/hooks/useTag';

const REPLY_ICONS: Record<ReplyKey, IconName> = {
  onMyWay: 'walk',
  fiveMinutes: 'timer-outline',
  callMe: 'phone-outline',
  thankYou: 'hands-pray',
};

interface ReplyDialogProps {
  alert: ScanEvent;
  onSelect: (replyKey: ReplyKey) => void;
  onDismiss: () => void;
}

export function ReplyDialog({ alert, onSelect, onDismiss }: ReplyDialogProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { tagId, tagLabel } = alert;
  const [tag] = useTag(tagId).items;
  const acceptsCalls = tag?.status === 'active' && tag.allowCall;

  return (
    <AppDialog
      title={t('alerts.replyTitle', { tagLabel })}
      body={t('alerts.replyBody')}
      buttons={<ActionButton variant="tonal" label={t('common.cancel')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <Card>
        {REPLY_KEYS.map((replyKey) => (
          <ListRow
            key={replyKey}
            icon={REPLY_ICONS[replyKey]}
            title={REPLY_TEXTS[replyKey][language]}
            trailing={null}
            isDisabled={replyKey === 'callMe' && !acceptsCalls}
            onPress={() => onSelect(replyKey)}
          />
        ))}
      </Card>
    </AppDialog>
  );
}
