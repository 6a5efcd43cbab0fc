#!/bin/sh
# Fails every configuration but Debug unless apiUrl in app.json is an HTTPS URL.
set -eu

[ "$CONFIGURATION" = Debug ] && exit 0

api_url=$(plutil -extract apiUrl raw -o - "$SRCROOT/../app.json")
case "$api_url" in
  https://?*) ;;
  *)
    echo "error: app.json: apiUrl=\"$api_url\" must be an https:// URL in a release build" >&2
    exit 1
    ;;
esac
