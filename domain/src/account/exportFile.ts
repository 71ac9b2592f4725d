import type { Language } from '../language';
import type { ExportPage } from './contracts';
import { DATA_INVENTORY, EXPORTED_COLLECTIONS } from './inventory';
import { COLLECTION_TEXTS, RETENTION_TEXTS } from './privacyTexts';

const FORMAT_VERSION = 1;

/** The JSON text of "Download my data": each collection's description in `language`, and its records. */
export function buildExportFile(pages: ExportPage[], language: Language, exportedAt: Date): string {
  const collections = EXPORTED_COLLECTIONS.map((name) => {
    const collection = {
      title: COLLECTION_TEXTS[name].title[language],
      purpose: COLLECTION_TEXTS[name].body[language],
      retention: RETENTION_TEXTS[DATA_INVENTORY[name].retention][language],
      records: pages.flatMap((page) => page.records[name] ?? []),
    };
    return [name, collection] as const;
  });
  return JSON.stringify(
    { formatVersion: FORMAT_VERSION, exportedAt, collections: Object.fromEntries(collections) },
    null,
    2,
  );
}
