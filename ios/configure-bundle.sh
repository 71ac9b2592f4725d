#!/bin/sh
# The last build phase of the Dastak target. It edits the built app before Xcode signs it.
set -eu

built_info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
firebase_config="$SRCROOT/Dastak/GoogleService-Info.plist"

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the emulators use plain HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$built_info_plist"
  exit 0
fi

# Babel inlines these; a release without them would stop at launch.
: "${FIREBASE_API_KEY:?is missing}" "${FIREBASE_PROJECT_ID:?is missing}" "${PUBLIC_BASE_URL:?is missing}"

if [ -f "$firebase_config" ]; then
  cp "$firebase_config" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
  # Uploads the debug symbols.
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$firebase_config"
fi
