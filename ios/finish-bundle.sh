#!/bin/sh
# The last build phase: adds what only some builds have.
set -e

# Without Firebase's file the app builds and runs with push off.
firebase="$SRCROOT/GoogleService-Info.plist"
if [ -f "$firebase" ]; then
  cp "$firebase" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

# Only a debug build may use plain HTTP, to reach Metro and the demo on a developer's machine.
if [ "$CONFIGURATION" = Debug ]; then
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking true' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
