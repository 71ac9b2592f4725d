import { parseIndianNumber } from '@dastak/domain/phoneNumber';
import { computeRoutingKey, getSessionReference } from '../../functions/src/calls/proxySessions';
import type { Dependencies } from '../../functions/src/dependencies';
import { buildExpiry, tryWrite } from '../../functions/src/platform/firestore';

/** Expires the session of caller `from` on proxy number `to`. Returns false if there is none. */
export async function expireProxySession(
  dependencies: Dependencies,
  numbers: { from: string; to: string },
): Promise<boolean> {
  const from = parseIndianNumber(numbers.from);
  const to = parseIndianNumber(numbers.to);
  if (!from.ok || !to.ok) return false;
  const routingKey = computeRoutingKey(dependencies, to.phone, from.phone);
  const expiry = buildExpiry(dependencies.clock.now());
  return tryWrite(getSessionReference(dependencies, routingKey).update({ ...expiry }));
}
