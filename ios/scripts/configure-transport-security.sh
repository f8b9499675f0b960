#!/bin/sh
# Xcode build phase. Debug builds may use cleartext on the local network; others require TLS.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string "Tidemark connects to the development server on your computer." "$info_plist"
  exit 0
fi

# App Transport Security does not apply to React Native's WebSocket, which uses the same URL.
case "${API_BASE_URL:-}" in
  https://*) ;;
  *)
    echo "error: API_BASE_URL='${API_BASE_URL:-}' in .env must start with https://" >&2
    exit 1
    ;;
esac
