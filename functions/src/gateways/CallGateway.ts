import type { RingTarget } from '@dastak/domain/calls/routing';
import type { AnnouncementKey } from '@dastak/domain/calls/webhookProtocol';

/** The next step of a call: ring one target from the proxy number, or end with an announcement. */
export type CallStep =
  { target: RingTarget; proxyNumber: string } | { announcement: AnnouncementKey };

/** Every number is in E.164. */
export interface CallGateway {
  /**
   * Returns the proxy numbers that can bridge `callerNumber` to `ownerNumber` for `ttlSec`, in a
   * stable order of preference. `openProxySession` binds one of them.
   */
  allocateProxy: (callerNumber: string, ownerNumber: string, ttlSec: number) => Promise<string[]>;
  /** Returns the webhook response body that makes the gateway carry out `step`. */
  routeCall: (step: CallStep) => object;
}
