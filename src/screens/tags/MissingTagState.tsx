import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedState, PendingListState } from '@/components/ScreenStates';

/** What a screen shows while the list of `useTag` is empty: loading, failed or deleted. */
export function MissingTagState({ list }: ComponentProps<typeof PendingListState>): ReactElement {
  const { t } = useTranslation();
  if (list.status !== 'ready') return <PendingListState list={list} />;
  return <DeletedState icon="qrcode-remove" title={t('tags.deleted')} />;
}
