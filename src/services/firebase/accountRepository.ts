import {
  exportOwnerDataContract,
  getDataSummaryContract,
  type DataSummary,
  type ExportCursor,
  type ExportPage,
} from '@dastak/domain/account/contracts';
import { buildExportFile } from '@dastak/domain/account/exportFile';
import type { Language } from '@dastak/domain/language';
import { fromByteArray } from 'base64-js';
import { format } from 'date-fns/format';
import { orderBy, query } from 'firebase/firestore';
import type { OwnerScope } from '../dependencies';
import { isSignedIn } from '../ownerStorage';
import { callFunction } from './callFunction';
import { createQuerySource, getOwnerCollection, type ListSource } from './documents';

/** The collections that grow without the owner's action, each with its time field. */
const HISTORY_COLLECTIONS = [
  ['scanEvents', 'at'],
  ['callRecords', 'startedAt'],
] as const;

/**
 * A list of one summary. Firestore cannot listen to a count, so the summary is fetched again
 * whenever the newest scan or call changes, and after a reconnection.
 */
export function getDataSummarySource(scope: OwnerScope): ListSource<DataSummary> {
  return {
    key: 'dataSummary',
    subscribe(_maxCount, onChange, onError) {
      const confirmedNames = new Set<string>();
      let latestRequestIndex = 0;

      function refreshSummary(): void {
        const requestIndex = ++latestRequestIndex;
        callFunction(scope, getDataSummaryContract, {}).then(
          (summary) => {
            if (requestIndex === latestRequestIndex)
              onChange({ items: [summary], isFromCache: false });
          },
          (error: Error) => {
            if (requestIndex === latestRequestIndex) onError(error);
          },
        );
      }

      const unsubscribers = HISTORY_COLLECTIONS.map(([name, timeField]) => {
        const newestFirst = query(getOwnerCollection(scope, name), orderBy(timeField, 'desc'));
        return createQuerySource(name, newestFirst).subscribe(
          1,
          ({ isFromCache }) => {
            if (isFromCache) confirmedNames.delete(name);
            else confirmedNames.add(name);
            if (confirmedNames.size === HISTORY_COLLECTIONS.length) refreshSummary();
          },
          onError,
        );
      });

      return () => {
        // Discards the response to a request that is still in flight.
        latestRequestIndex++;
        unsubscribers.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}

async function fetchExportPages(scope: OwnerScope): Promise<ExportPage[]> {
  const pages: ExportPage[] = [];
  let cursor: ExportCursor | null = null;
  do {
    const page: ExportPage = await callFunction(scope, exportOwnerDataContract, { cursor });
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

/** Downloads the export and opens the share sheet, unless the owner has signed out meanwhile. */
export async function shareOwnerData(scope: OwnerScope, language: Language): Promise<void> {
  const exportedAt = new Date();
  const text = buildExportFile(await fetchExportPages(scope), language, exportedAt);
  if (!isSignedIn(scope)) return;
  await scope.device.sharing.shareFile({
    fileName: `dastak-data-${format(exportedAt, 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    base64: fromByteArray(new TextEncoder().encode(text)),
  });
}
