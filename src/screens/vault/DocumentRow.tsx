import { MINUTE_MS } from '@dastak/domain/durations';
import { getExpiryStatus, type ExpiryStatus } from '@dastak/domain/vault/expiry';
import type { DocumentDetails } from '@dastak/domain/vault/vaultDocument';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '@/components/AppIcon';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDateFormats } from '@/hooks/useDateFormats';
import { DOCUMENT_ICONS } from './documentIcons';

function ExpiryChip({
  status,
}: {
  status: Exclude<ExpiryStatus, { state: 'valid' }>;
}): ReactElement {
  const { t } = useTranslation();
  if (status.state === 'expired')
    return <StatusChip tone="error" icon="alert-circle" label={t('vault.expired')} />;
  const dayCount = status.remainingDayCount;
  const label =
    [t('vault.expiresToday'), t('vault.expiresTomorrow')][dayCount] ??
    t('vault.daysLeft', { dayCount });
  return <StatusChip tone="warning" icon="clock-alert-outline" label={label} />;
}

interface DocumentRowProps {
  document: DocumentDetails;
  onPress?: () => void;
}

/** A document's icon, title, expiry date and expiry badge. */
export function DocumentRow({ document, onPress }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormats();
  const { type, title, expiresOn } = document;
  const status = getExpiryStatus(expiresOn, useCurrentTime(MINUTE_MS));
  const dateKey = status.state === 'expired' ? 'vault.expiredOn' : 'vault.validUntil';
  return (
    <ListRow
      tileIcon={DOCUMENT_ICONS[type]}
      title={title}
      subtitle={
        expiresOn === null
          ? t('vault.noExpiry')
          : t(dateKey, { date: formatDate(parseISO(expiresOn)) })
      }
      chip={status.state === 'valid' ? undefined : <ExpiryChip status={status} />}
      trailing={onPress && <AppIcon name="lock-outline" color="onSurfaceVariant" />}
      onPress={onPress}
    />
  );
}
