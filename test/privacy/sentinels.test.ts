import { createHash } from 'node:crypto';
import {
  createCoordinateSentinel,
  createIpv6Sentinel,
  createPhoneSentinel,
  findSources,
  type Sentinel,
} from '../support/sentinels';

function isDetected(sentinel: Sentinel, text: string) {
  return findSources([{ source: 'sample', text }], sentinel).length > 0;
}

test.each([
  '+919123456780',
  '091234 56780',
  '(912) 345-6780',
  '%2B91%2091234%2056780',
  '&#57;123456780',
  '९१२३४ ५६७८०',
  Buffer.from('{"phone":"+919123456780"}').toString('base64'),
  Buffer.from('9123456780').toString('hex'),
  createHash('sha256').update('+919123456780').digest('hex'),
])('a phone sentinel matches %s', (text) => {
  expect(isDetected(createPhoneSentinel('+919123456780'), text)).toBe(true);
});

test('a phone sentinel does not match the masked number', () => {
  expect(isDetected(createPhoneSentinel('+919123456780'), '+91 91••••••80')).toBe(false);
});

test.each(['2001:DB8:5E17:1E1::/64', '2001:0db8:5e17:01e1', '8193:3512:24087:481/64'])(
  'an IPv6 sentinel matches %s',
  (text) => {
    expect(isDetected(createIpv6Sentinel('2001:db8:5e17:1e1::7'), text)).toBe(true);
  },
);

test.each([
  ['77.594', true],
  ['77.59', false],
])('a coordinate sentinel in %s: detected=%s', (text, expected) => {
  expect(isDetected(createCoordinateSentinel(77.594218), text)).toBe(expected);
});
