#!/usr/bin/env bash
# Compiles and tests the Kotlin files that need neither the Android SDK nor React Native.
set -euo pipefail
cd "$(dirname "$0")/../../android/app/src"

classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}
jar=../../../build/android/kotlin-tests.jar
platform_import='^import (android|androidx|com\.android|com\.facebook)\.'
sources=$(grep -rLE --include='*.kt' "$platform_import" main/java)
test_classes=$(cd test/java && find com -name '*Test.kt' | sed 's/\.kt$//' | tr / .)

# The language version is that of kotlinVersion in android/build.gradle.
kotlinc -language-version 2.1 -api-version 2.1 -classpath "$classpath" -include-runtime -d "$jar" \
  $sources test/java
java -classpath "$jar:test/resources:$classpath" org.junit.runner.JUnitCore $test_classes
