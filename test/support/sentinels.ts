import { createHash } from 'node:crypto';
import { unescape } from 'node:querystring';
import { normalizeDigits } from '@dastak/domain/text';

/** Matches every spelling of one private value in decoded text. */
export type Sentinel = RegExp;

export interface Observation {
  /** Where `text` was found: `log`, a collection's name, and so on. */
  source: string;
  text: string;
}

function escapePattern(text: string) {
  return text.replace(/[.+]/g, '\\$&');
}

/** The base64 characters that depend on `text` alone, at each of its 3 possible byte offsets. */
function listBase64Fragments(text: string) {
  return [0, 1, 2].map((offset) => {
    const encoded = Buffer.from(' '.repeat(offset) + text).toString('base64');
    return encoded.slice(Math.ceil((offset * 4) / 3), Math.floor(((offset + text.length) * 4) / 3));
  });
}

/** `text`, its reversible encodings, and its unkeyed hashes, which brute force reverses. */
function listEncodings(text: string) {
  const hashes = ['md5', 'sha1', 'sha256'].map((name) =>
    createHash(name).update(text).digest('hex'),
  );
  return [text, Buffer.from(text).toString('hex'), ...listBase64Fragments(text), ...hashes];
}

function createSentinel(spellings: string[], ...patterns: string[]): Sentinel {
  return new RegExp(
    [...spellings.flatMap(listEncodings).map(escapePattern), ...patterns].join('|'),
    'i',
  );
}

/** `phone` is in E.164. */
export function createPhoneSentinel(phone: string) {
  const digits = phone.slice(3);
  return createSentinel([phone, phone.slice(1), digits], [...digits].join('[^a-z\\d]{0,3}'));
}

export function createIpv4Sentinel(address: string) {
  const integer = Buffer.from(address.split('.').map(Number)).readUInt32BE();
  return createSentinel([address, String(integer)]);
}

/** Matches the /64 prefix, with hexadecimal or decimal groups. `address` spells out that prefix. */
export function createIpv6Sentinel(address: string) {
  const groups = address.split(':').slice(0, 4);
  const decimalGroups = groups.map((group) => parseInt(group, 16));
  const paddedGroups = groups.map((group) => group.padStart(4, '0'));
  return createSentinel([
    address,
    groups.join(':'),
    decimalGroups.join(':'),
    paddedGroups.join(':'),
  ]);
}

/** Matches `coordinate` at a precision of 3 or more decimals. Its fourth decimal must be below 5. */
export function createCoordinateSentinel(coordinate: number) {
  return createSentinel([String(coordinate)], escapePattern(coordinate.toFixed(3)));
}

/** Undoes percent-encoding, HTML character references and non-ASCII digits. */
function decodeText(text: string) {
  return normalizeDigits(
    unescape(text).replace(/&#(\d+);/g, (_match, code: string) =>
      String.fromCodePoint(Number(code)),
    ),
  );
}

/** The distinct sources in which `sentinel` appears, sorted. */
export function findSources(observations: Observation[], sentinel: Sentinel) {
  const matches = observations.filter(({ text }) => sentinel.test(decodeText(text)));
  return [...new Set(matches.map(({ source }) => source))].sort();
}
