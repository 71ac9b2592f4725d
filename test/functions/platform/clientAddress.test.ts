import type { IncomingMessage } from 'node:http';
import { DEVELOPMENT_SETTINGS } from '../../../dev/settings';
import { getClientAddress } from '../../../functions/src/platform/clientAddress';

test.each([
  ['the last entry without a proxy', '198.51.100.1, 203.0.113.7', 0, '203.0.113.7'],
  ['the entry before a trusted proxy', '198.51.100.1, 203.0.113.7, 192.0.2.1', 1, '203.0.113.7'],
  ['an IPv6 address as its /64', '2001:DB8:0:1:aaaa::5', 0, '2001:db8:0:1::/64'],
  ['an IPv4-mapped address as IPv4', '::ffff:203.0.113.7', 0, '203.0.113.7'],
  ['text that is no address as one shared client', 'random-text', 0, 'unknown'],
])('getClientAddress reads %s', (_description, header, proxyCount, expected) => {
  const settings = { ...DEVELOPMENT_SETTINGS, TRUSTED_PROXY_COUNT: proxyCount };
  const request = { headers: { 'x-forwarded-for': header } } as unknown as IncomingMessage;
  expect(getClientAddress({ settings }, request)).toBe(expected);
});
