import type { Caller } from '@dastak/domain/calls/callRecord';
import { useEffect } from 'react';
import { useLiveList, type LiveList } from '@/hooks/useLiveList';
import type { WithId } from '@/services/dependencies';
import { getBlockedCallerSource } from '@/services/firebase/callRepository';

const PAGE_SIZE = 200;

/** Every blocked caller, newest first. All pages are loaded, because any call can be from any of them. */
export function useBlockedCallers(): LiveList<WithId<Caller>> {
  const callers = useLiveList(getBlockedCallerSource, PAGE_SIZE);
  const { loadMore } = callers;
  useEffect(() => loadMore(), [loadMore]);
  const items = [...callers.items].sort((first, second) => second.createdAt - first.createdAt);
  return { ...callers, items };
}
