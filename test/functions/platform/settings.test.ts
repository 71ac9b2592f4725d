import { DEVELOPMENT_ENVIRONMENT } from '../../../dev/settings';
import { parseSettings } from '../../../functions/src/settings';

test.each(Object.keys(DEVELOPMENT_ENVIRONMENT))(
  '%s has no default, and the error names it',
  (name) => {
    expect(() => parseSettings({ ...DEVELOPMENT_ENVIRONMENT, [name]: undefined })).toThrow(
      `${name} is missing`,
    );
  },
);

test('an invalid secret is named without its value', () => {
  const parse = () => parseSettings({ ...DEVELOPMENT_ENVIRONMENT, HASH_SECRET: 'short-secret' });
  expect(parse).toThrow('HASH_SECRET is invalid');
  expect(parse).not.toThrow('short-secret');
});

test('proxy numbers are read as people write them', () => {
  const settings = parseSettings({
    ...DEVELOPMENT_ENVIRONMENT,
    PROXY_NUMBERS: '080 4000 0001, +91 22-4000-0002',
  });
  expect(settings.PROXY_NUMBERS).toEqual(['+918040000001', '+912240000002']);
});

test('a trailing slash in PUBLIC_BASE_URL is ignored', () => {
  const settings = parseSettings({
    ...DEVELOPMENT_ENVIRONMENT,
    PUBLIC_BASE_URL: 'https://tags.example/',
  });
  expect(settings.PUBLIC_BASE_URL).toBe('https://tags.example');
});

test.each(['tags.example:443', 'https://tags.example/?lang=hi', 'https://tags.example/#'])(
  'PUBLIC_BASE_URL=%s is refused, because its QR codes would not open',
  (url) => {
    expect(() => parseSettings({ ...DEVELOPMENT_ENVIRONMENT, PUBLIC_BASE_URL: url })).toThrow(
      'PUBLIC_BASE_URL is invalid',
    );
  },
);

test('a repeated vault key version is refused', () => {
  const { VAULT_KEYS } = DEVELOPMENT_ENVIRONMENT;
  expect(() =>
    parseSettings({ ...DEVELOPMENT_ENVIRONMENT, VAULT_KEYS: `${VAULT_KEYS},${VAULT_KEYS}` }),
  ).toThrow('VAULT_KEYS is invalid: expected each version once');
});
