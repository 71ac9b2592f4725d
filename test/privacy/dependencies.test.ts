import domainPackage from '../../domain/package.json';
import functionsPackage from '../../functions/package.json';
import lockfile from '../../package-lock.json';
import appPackage from '../../package.json';

// Before adding a package, check it and its Gradle and CocoaPods dependencies for advertising and
// usage reporting.
const REVIEWED_APP_PACKAGES = [
  '@bam.tech/react-native-image-resizer',
  '@dastak/domain',
  '@dr.pogodin/react-native-fs',
  '@hookform/resolvers',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  // Its reachability request to a third party is turned off in createNativeDependencies.
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-vector-icons/material-design-icons',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  'base64-js',
  'date-fns',
  // It contains Analytics and Performance Monitoring, which the app never imports.
  'firebase',
  'i18next',
  'p-timeout',
  'react',
  'react-hook-form',
  'react-i18next',
  'react-native',
  'react-native-blob-util',
  // On Android it links Google ML Kit, which sends usage metrics; RECIPIENT_TEXTS discloses that.
  'react-native-camera-kit',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-otp-entry',
  'react-native-paper',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'react-native-reorderable-list',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
  'react-native-worklets',
  'uuid',
  'zod',
  'zustand',
];

const REVIEWED_DOMAIN_PACKAGES = ['libphonenumber-js', 'zod'];

const REVIEWED_FUNCTIONS_PACKAGES = [
  '@expo-google-fonts/noto-sans-devanagari',
  'firebase-admin',
  'firebase-functions',
  'fontkit',
  'ipaddr.js',
  'isbot',
  'nodemailer',
  'p-timeout',
  'pdfkit',
  'qrcode',
  'zod',
];

const TRACKING_PACKAGE =
  /analytics|admob|mobile-ads|advertis|appsflyer|amplitude|mixpanel|clevertap|moengage|fbsdk|posthog|@segment\/|native-adjust|native-branch/;

test("the app's runtime dependencies are the reviewed ones", () => {
  expect(Object.keys(appPackage.dependencies)).toEqual(REVIEWED_APP_PACKAGES);
});

test("domain's runtime dependencies are the reviewed ones", () => {
  expect(Object.keys(domainPackage.dependencies)).toEqual(REVIEWED_DOMAIN_PACKAGES);
});

test("the functions' dependencies, bundled or installed, are the reviewed ones", () => {
  const { dependencies, devDependencies } = functionsPackage;
  expect(Object.keys({ ...dependencies, ...devDependencies }).sort()).toEqual(
    REVIEWED_FUNCTIONS_PACKAGES,
  );
});

test("the only transitive tracking packages are the firebase package's unused ones", () => {
  expect(Object.keys(lockfile.packages).filter((path) => TRACKING_PACKAGE.test(path))).toEqual([
    'node_modules/@firebase/analytics',
    'node_modules/@firebase/analytics-compat',
    'node_modules/@firebase/analytics-types',
  ]);
});
