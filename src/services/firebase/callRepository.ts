import type { Caller, CallRecord } from '@dastak/domain/calls/callRecord';
import { orderBy, query, where } from 'firebase/firestore';
import type { OwnerScope, WithId } from '../dependencies';
import {
  createQuerySource,
  getOwnerCollection,
  updateOwnerItem,
  type ListSource,
} from './documents';

export function getCallListSource(scope: OwnerScope): ListSource<WithId<CallRecord>> {
  return createQuerySource<CallRecord>(
    'callRecords',
    query(getOwnerCollection(scope, 'callRecords'), orderBy('startedAt', 'desc')),
  );
}

export function getBlockedCallerSource(scope: OwnerScope): ListSource<WithId<Caller>> {
  return createQuerySource<Caller>(
    'blockedCallers',
    query(getOwnerCollection(scope, 'callers'), where('blocked', '==', true)),
  );
}

export function setCallerBlocked(
  scope: OwnerScope,
  callerId: string,
  blocked: boolean,
): Promise<void> {
  return updateOwnerItem(scope, 'callers', callerId, { blocked });
}
