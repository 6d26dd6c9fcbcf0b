#!/bin/bash
# Xcode's bundle phase runs this once .xcode.env has set NODE_BINARY.
set -e

if [[ "$CONFIGURATION" != *Debug* ]]; then
  cd "$PROJECT_DIR/.."
  # Xcode's PATH has no npm, which is installed beside node.
  PATH="$(dirname "$NODE_BINARY"):$PATH" npm run content:build
fi

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
