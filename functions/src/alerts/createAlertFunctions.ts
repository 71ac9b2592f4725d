import { FUNCTIONS_REGION } from '@dastak/domain/region';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import type { GetDependencies } from '../dependencies';
import { defineHttpFunction, type FunctionMap } from '../platform/defineFunctions';

/** `retry` redelivers an event whose handler failed before it had stored the delivery. */
const TRIGGER_OPTIONS = { region: FUNCTIONS_REGION, retry: true };

export function createAlertFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    deliverScanAlert: onDocumentCreated(
      { ...TRIGGER_OPTIONS, document: 'owners/{ownerId}/scanEvents/{eventId}' },
      async ({ data, params }) => {
        const { default: handler } = await import('./deliverScanAlert');
        if (data?.exists) await handler(getDependencies(), params.ownerId, data);
      },
    ),
    deliverCallAlert: onDocumentCreated(
      { ...TRIGGER_OPTIONS, document: 'owners/{ownerId}/callRecords/{recordId}' },
      async ({ data, params }) => {
        const { default: handler } = await import('./deliverCallAlert');
        if (data?.exists) await handler(getDependencies(), params.ownerId, data);
      },
    ),
    deliverDueAlerts: onSchedule(
      { region: FUNCTIONS_REGION, schedule: 'every 1 minutes' },
      async () => {
        const { default: handler } = await import('./deliverDueAlerts');
        await handler(getDependencies());
      },
    ),
    handleWhatsAppStatus: defineHttpFunction(
      getDependencies,
      () => import('./handleWhatsAppStatus'),
    ),
  };
}
