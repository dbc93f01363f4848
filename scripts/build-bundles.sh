#!/usr/bin/env bash
# Builds the release bundle for each platform, compiles it to Hermes bytecode and checks its contents and size.
set -euo pipefail

# These bundles are only checked, never shipped, so placeholder settings suffice.
export API_URL=https://api.example.com SENTRY_DSN=https://key@sentry.example.com/1
output_directory=build/native
max_bytecode_bytes=9500000
case "$(uname)" in
  Darwin) compiler_directory=osx-bin ;;
  *) compiler_directory=linux64-bin ;;
esac

exit_with_error() {
  echo "$1" >&2
  exit 1
}

mkdir -p "$output_directory"
# The platforms build in sequence: a concurrent Metro command truncates NativeWind's output without an error.
for platform in android ios; do
  bundle_path="$output_directory/$platform.js"
  bytecode_path="$output_directory/$platform.hbc"
  npx react-native bundle --dev false --platform "$platform" --entry-file index.js \
    --bundle-output "$bundle_path" --sourcemap-output "$bundle_path.map" \
    --assets-dest "$output_directory/$platform"

  grep -q -- '--color-surface-raised' "$bundle_path" || exit_with_error "$bundle_path contains no NativeWind styles"
  if grep -qF -e "\"$PWD/dev/" -e "\"$PWD/node_modules/react-native-web/" "$bundle_path.map"; then
    exit_with_error "$bundle_path contains a module from dev/ or react-native-web"
  fi

  "node_modules/hermes-compiler/hermesc/$compiler_directory/hermesc" -w -O -emit-binary -output-source-map \
    -out "$bytecode_path" "$bundle_path"
  bytecode_bytes=$(wc -c <"$bytecode_path")
  echo "$platform: $bytecode_bytes bytes of Hermes bytecode"
  ((bytecode_bytes <= max_bytecode_bytes)) || exit_with_error "$bytecode_path exceeds $max_bytecode_bytes bytes"
done
