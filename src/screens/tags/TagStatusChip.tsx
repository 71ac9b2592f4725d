import type { Tag } from '@dastak/domain/tags/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/StatusChip';

const APPEARANCES = {
  active: { tone: 'success', icon: 'check-circle' },
  suspended: { tone: 'warning', icon: 'pause-circle' },
} as const;

export function TagStatusChip({ status }: Pick<Tag, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`tags.status.${status}`)} {...APPEARANCES[status]} />;
}
