#!/bin/sh
# Lets a Debug build reach Metro and the development API over HTTP. The
# committed Info.plist, which Release uses unchanged, has no such exception.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
