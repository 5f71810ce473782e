#!/usr/bin/env bash
# Builds the release JavaScript bundle and compiles it to Hermes bytecode, as Gradle does.
set -euo pipefail
cd "$(dirname "$0")/../.."

output_directory=build/android/bundle
bundle=$output_directory/index.android.bundle
case "$(uname)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

mkdir -p "$output_directory"
npx react-native bundle --platform android --dev false --minify false --entry-file index.js \
  --bundle-output "$bundle" --sourcemap-output "$bundle.map" --assets-dest "$output_directory/res"
"$hermesc" -w -O -emit-binary -out "$bundle.hbc" "$bundle"
npx tsx scripts/android/checkBundle.ts "$bundle.map"
