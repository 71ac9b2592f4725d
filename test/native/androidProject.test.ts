import { existsSync, readFileSync } from 'node:fs';
import { BRAND_MARK_PATH } from '@dastak/domain/brandMark';
import { LANGUAGES } from '@dastak/domain/language';
import { DARK_PALETTE, LIGHT_PALETTE } from '@dastak/domain/palette';
import { parse } from 'node-html-parser';
import packageManifest from '../../package.json';
import { APP_SETTING_NAMES } from '../../scripts/appSettingNames';

function readXml(path: string) {
  return parse(readFileSync(path, 'utf8'));
}

function readResource(path: string) {
  return readXml(`android/app/src/main/res/${path}.xml`);
}

const manifest = readXml('android/app/src/main/AndroidManifest.xml');
const application = manifest.querySelector('application')!;

/** Permissions by their last name component, such as `CAMERA`. */
function listPermissions(document: typeof manifest, mergeRule?: 'remove') {
  return document
    .querySelectorAll('uses-permission')
    .filter((element) => element.getAttribute('tools:node') === mergeRule)
    .map((element) => element.getAttribute('android:name')!.split('.').at(-1)!);
}

test('the app and its npm packages request only reviewed permissions', () => {
  const libraryManifests = Object.keys(packageManifest.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .map(readXml);
  const removedPermissions = listPermissions(manifest, 'remove');
  const permissions = [manifest, ...libraryManifests]
    .flatMap((document) => listPermissions(document))
    .filter((permission) => !removedPermissions.includes(permission));

  expect([...new Set(permissions)].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test.each([
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'READ_CONTACTS',
  'AD_ID',
])('%s is removed if a dependency declares it', (permission) => {
  expect(listPermissions(manifest, 'remove')).toContain(permission);
});

test('backup is disabled', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test('a transfer to a new phone excludes all app data', () => {
  const exclusions = readResource('xml/data_extraction_rules').querySelectorAll(
    'device-transfer exclude',
  );
  expect(exclusions.map((element) => element.getAttribute('domain'))).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
  ]);
});

test('cleartext traffic follows the build type', () => {
  expect(application.getAttribute('android:usesCleartextTraffic')).toBe('${usesCleartextTraffic}');
});

test('predictive back is disabled, as React Navigation requires', () => {
  expect(application.getAttribute('android:enableOnBackInvokedCallback')).toBe('false');
});

test('map and UPI apps are visible to the app', () => {
  const queries = manifest.querySelectorAll('queries data');
  expect(queries.map((element) => element.getAttribute('android:scheme'))).toEqual(['geo', 'upi']);
});

test("the locale list has the app's languages", () => {
  const locales = readResource('xml/locale_config').querySelectorAll('locale');
  expect(locales.map((element) => element.getAttribute('android:name'))).toEqual(LANGUAGES);
});

test('the icons use the current brand mark', () => {
  const path = readResource('values/strings').querySelector('[name=brand_mark_path]');
  expect(path?.text).toBe(BRAND_MARK_PATH);
});

test.each([
  ['values/colors', LIGHT_PALETTE],
  ['values-night/colors', DARK_PALETTE],
])('%s matches the palette', (path, palette) => {
  const colors = readResource(path).querySelectorAll('color');
  expect(palette).toMatchObject(
    Object.fromEntries(colors.map((element) => [element.getAttribute('name'), element.text])),
  );
});

test.each(APP_SETTING_NAMES)('a release build requires %s', (name) => {
  const gradleScript = readFileSync('android/app/build.gradle', 'utf8');
  expect(/appSettingNames = \[.*\]/.exec(gradleScript)?.[0]).toContain(name);
});
