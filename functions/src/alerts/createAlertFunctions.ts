import type { GetDependencies } from '../dependencies';
import {
  defineCreationTrigger,
  defineHttpFunction,
  defineScheduledFunction,
  type FunctionMap,
} from '../platform/defineFunctions';

export function createAlertFunctions(getDependencies: GetDependencies): FunctionMap {
  return {
    // `retry` redelivers an event whose handler failed before it had stored the delivery.
    deliverScanAlert: defineCreationTrigger(getDependencies, () => import('./deliverScanAlert'), {
      document: 'owners/{ownerId}/scanEvents/{eventId}',
      retry: true,
    }),
    deliverCallAlert: defineCreationTrigger(getDependencies, () => import('./deliverCallAlert'), {
      document: 'owners/{ownerId}/callRecords/{recordId}',
      retry: true,
    }),
    deliverDueAlerts: defineScheduledFunction(getDependencies, () => import('./deliverDueAlerts'), {
      schedule: 'every 1 minutes',
    }),
    handleWhatsAppStatus: defineHttpFunction(
      getDependencies,
      () => import('./handleWhatsAppStatus'),
    ),
  };
}
