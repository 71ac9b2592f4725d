import { DAY_MS } from '@dastak/domain/durations';
import { buildUploadHeaders, UPLOAD_INPUT_HEADER } from '@dastak/domain/vault/contracts';
import { getExpiryStatus, getIndianDate } from '@dastak/domain/vault/expiry';
import { validateFile } from '@dastak/domain/vault/vaultFile';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';
import { buildUploadInput } from '../../support/vault';

describe('expiry', () => {
  test.each([
    ['2028-01-30T23:59:59+05:30', { state: 'valid' }],
    ['2028-01-31T00:00:00+05:30', { state: 'expiring', remainingDayCount: 30 }],
    ['2028-03-01T23:59:59+05:30', { state: 'expiring', remainingDayCount: 0 }],
    ['2028-03-02T00:00:00+05:30', { state: 'expired' }],
  ])('at %s, a document valid until 1 March 2028 is %j', (time, expectedStatus) => {
    expect(getExpiryStatus('2028-03-01', Date.parse(time))).toEqual(expectedStatus);
  });

  test('a document without a date never expires', () => {
    expect(getExpiryStatus(null, Date.parse('2999-01-01'))).toEqual({ state: 'valid' });
  });

  test('the remaining days are whole days at any time of day', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 4e12 }), fc.nat(30), (nowMs, remainingDayCount) => {
        const expiresOn = getIndianDate(nowMs + remainingDayCount * DAY_MS);
        expect(getExpiryStatus(expiresOn, nowMs)).toEqual({ state: 'expiring', remainingDayCount });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('file type', () => {
  test.each([
    ['image/jpeg', 'ffd8ffe1'],
    ['image/png', '89504e470d0a1a0a'],
    ['application/pdf', '255044462d'],
    ['application/pdf', 'efbbbf0d0a255044462d'],
  ])('%s is recognised by the leading bytes %s, whatever follows', (contentType, header) => {
    fc.assert(
      fc.property(fc.uint8Array(), (body) => {
        expect(validateFile(Buffer.concat([Buffer.from(header, 'hex'), body]))).toBe(contentType);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(['GIF89a', 'RIFF\0\0\0\0WEBP', 'PK\x03\x04', '<html>%PDF-1.7', '\xff\xd8', '%PDF'])(
    '%j is refused',
    (contents) => {
      expect(() => validateFile(Buffer.from(contents, 'latin1'))).toThrow(
        'vaultFileTypeUnsupported',
      );
    },
  );
});

test('the upload header is printable ASCII for any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (title) => {
      expect(buildUploadHeaders(buildUploadInput({ title }))[UPLOAD_INPUT_HEADER]).toMatch(
        /^[!-~]+$/,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
