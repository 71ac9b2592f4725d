/** Environment variables that Babel inlines into the app. `src/config/appConfig.ts` reads them. */
const APP_SETTING_NAMES = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'PUBLIC_BASE_URL'];

module.exports = { APP_SETTING_NAMES };
