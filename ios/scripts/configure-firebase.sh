#!/bin/sh
# Xcode build phase. Copies GoogleService-Info.plist into the app and uploads
# the debug symbols to Crashlytics. The file is optional, so it cannot be a
# resource of the target.
set -e

source_path="$PROJECT_DIR/Foyer/GoogleService-Info.plist"
bundled_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ ! -f "$source_path" ]; then
  rm -f "$bundled_path"
  echo "note: $source_path does not exist; crash reporting is disabled."
  exit 0
fi

cp "$source_path" "$bundled_path"

if [ "$CONFIGURATION" = Release ]; then
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$source_path"
fi
