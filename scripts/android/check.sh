#!/usr/bin/env bash
# Runs every Android check that needs no Android SDK. Expects kotlinc, ktlint and java on PATH.
set -euo pipefail
cd "$(dirname "$0")/../.."

ktlint --relative 'android/app/src/**/*.kt'
bash scripts/android/test-kotlin.sh
npx jest src/adapters test/android
bash scripts/android/bundle.sh
