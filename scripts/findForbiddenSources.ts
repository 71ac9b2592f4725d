const TOOLING_DIRECTORY = /^(benchmarks|dev|test)\//;
const PACKAGE_PATH = /node_modules\/((?:@[^/]+\/)?[^/]+)/g;

/** Names of advertising, analytics and attribution packages. */
const TRACKING_PACKAGE = new RegExp(
  [
    'analytics|telemetry|tracking|advertis|admob|\\bads\\b|idfa',
    '^@(firebase|react-native-firebase)/(perf|in-app-messaging|remote-config)',
    'adjust|amplitude|applovin|appsflyer|braze|clevertap|datadog|fbsdk|logrocket|mixpanel',
    'moengage|onesignal|posthog|sentry|smartlook|uxcam|webengage|^@segment/|react-native-branch',
  ].join('|'),
);

function isForbidden(sourcePath: string): boolean {
  const packageNames = Array.from(sourcePath.matchAll(PACKAGE_PATH), ([, name = '']) => name);
  return (
    TOOLING_DIRECTORY.test(sourcePath) || packageNames.some((name) => TRACKING_PACKAGE.test(name))
  );
}

/** The modules that a release bundle must not hold. Paths are relative to the project root. */
export function findForbiddenSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter(isForbidden);
}
