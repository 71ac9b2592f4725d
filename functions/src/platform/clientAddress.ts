import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';
import type { Dependencies } from '../dependencies';

/**
 * The client's address for rate limiting; an IPv6 address counts as its /64. The entry is counted
 * from the right of `X-Forwarded-For`, because the client controls the entries on the left.
 */
export function getClientAddress(
  { settings }: Pick<Dependencies, 'settings'>,
  request: IncomingMessage,
): string {
  const entries = String(request.headers['x-forwarded-for'] ?? '').split(',');
  const entry = entries.at(-1 - settings.TRUSTED_PROXY_COUNT)?.trim() ?? '';
  if (!ipaddr.isValid(entry)) return 'unknown';
  const address = ipaddr.process(entry);
  return address instanceof ipaddr.IPv6
    ? `${ipaddr.IPv6.networkAddressFromCIDR(`${entry}/64`).toString()}/64`
    : address.toString();
}
