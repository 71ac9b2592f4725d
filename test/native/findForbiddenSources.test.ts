import { findForbiddenSources } from '../../scripts/findForbiddenSources';

test.each([
  'dev/connectToEmulators.ts',
  'test/fakes/device/createFakeDevice.ts',
  'node_modules/@firebase/analytics/dist/index.js',
  'node_modules/@firebase/performance/dist/index.js',
  'node_modules/react-native-google-mobile-ads/lib/index.js',
  'node_modules/ui-kit/node_modules/mixpanel-react-native/index.js',
])('%s is forbidden in a release bundle', (sourcePath) => {
  expect(findForbiddenSources(['index.js', sourcePath])).toEqual([sourcePath]);
});

test.each([
  'src/services/device/Device.ts',
  'node_modules/@firebase/firestore/dist/index.rn.js',
  'node_modules/react-native/Libraries/Animated/nodes/AnimatedTracking.js',
  'node_modules/some-library/dev/warnings.js',
])('%s is allowed in a release bundle', (sourcePath) => {
  expect(findForbiddenSources([sourcePath])).toEqual([]);
});
