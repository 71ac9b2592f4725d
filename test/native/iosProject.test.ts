import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES } from '@dastak/domain/language';
import { parse, type HTMLElement } from 'node-html-parser';
import { PNG } from 'pngjs';
import { version } from '../../package.json';
import { APP_SETTING_NAMES } from '../../scripts/appSettingNames';

function parsePlistValue(element: HTMLElement): unknown {
  const { rawTagName, children } = element;
  if (rawTagName === 'true' || rawTagName === 'false') return rawTagName === 'true';
  if (rawTagName === 'array') return children.map(parsePlistValue);
  if (rawTagName !== 'dict') return element.text;
  const keys = children.filter((child) => child.rawTagName === 'key');
  return Object.fromEntries(
    keys.map((key) => [key.text, parsePlistValue(key.nextElementSibling!)]),
  );
}

function readPlist(fileName: string) {
  const root = parse(readFileSync(`ios/Dastak/${fileName}`, 'utf8')).querySelector('dict')!;
  return parsePlistValue(root) as Record<string, unknown>;
}

const infoPlist = readPlist('Info.plist');
const privacyManifest = readPlist('PrivacyInfo.xcprivacy');
const xcodeProject = readFileSync('ios/Dastak.xcodeproj/project.pbxproj', 'utf8');
const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

test('the privacy manifest declares no tracking', () => {
  expect(privacyManifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] });
});

test("every collected data type serves only the app's functionality", () => {
  const dataTypes = privacyManifest.NSPrivacyCollectedDataTypes as object[];
  expect(dataTypes).not.toHaveLength(0);
  for (const dataType of dataTypes) {
    expect(dataType).toMatchObject({
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    });
  }
});

test.each(['PrivacyInfo.xcprivacy', 'InfoPlist.strings'])('%s is copied into the app', (name) => {
  expect(xcodeProject).toContain(`/* ${name} in Resources */,`);
});

test('the icon font is registered', () => {
  expect(infoPlist.UIAppFonts).toEqual(
    readdirSync('node_modules/@react-native-vector-icons/material-design-icons/fonts'),
  );
});

test('the app can ask only for the camera and photos', () => {
  expect(usageKeys).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(LANGUAGES)('every permission has a reason in %s', (language) => {
  const strings = readFileSync(`ios/Dastak/${language}.lproj/InfoPlist.strings`, 'utf8');
  const keys = Array.from(strings.matchAll(/^"(\w+)" = ".+";$/gm), ([, key]) => key);
  expect(keys).toEqual(usageKeys);
});

test('Info.plist has no exception for cleartext traffic', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test('the app icon is 1024 pixels square without an alpha channel', () => {
  const icon = readFileSync('ios/Dastak/Images.xcassets/AppIcon.appiconset/AppIcon.png');
  expect(PNG.sync.read(icon)).toMatchObject({ width: 1024, height: 1024, alpha: false });
});

test("the version is package.json's", () => {
  expect(new Set(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g))).toEqual(
    new Set([version]),
  );
});

test.each(APP_SETTING_NAMES)('a release build fails without %s', (missingName) => {
  const { status, stderr } = spawnSync('ios/configure-bundle.sh', {
    encoding: 'utf8',
    env: {
      ...process.env,
      ...Object.fromEntries(APP_SETTING_NAMES.map((name) => [name, 'value'])),
      [missingName]: '',
      CONFIGURATION: 'Release',
      SRCROOT: 'unused',
      TARGET_BUILD_DIR: 'unused',
      INFOPLIST_PATH: 'unused',
    },
  });
  expect(status).not.toBe(0);
  expect(stderr).toContain(`${missingName}: is missing`);
});
