import { existsSync } from 'node:fs';
import { findMatches, KOTLIN_DIRECTORY, readProjectFiles } from './readProjectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
/** Defined by `resValue` in android/app/build.gradle. */
const GENERATED_RESOURCE = 'string/driver_app_packages';

function readStringNames(valuesDirectory: string) {
  const directory = `${RESOURCE_DIRECTORY}/${valuesDirectory}`;
  return findMatches(directory, 'strings.xml', /<string name="(\w+)"/g);
}

function readDefinedResources() {
  const values = findMatches(RESOURCE_DIRECTORY, '.xml', /<(string|color|style) name="(\w+)"/g);
  const files = readProjectFiles(RESOURCE_DIRECTORY, '.xml');
  return [
    GENERATED_RESOURCE,
    ...values.map(groups => groups.join('/')),
    ...files.map(({ path }) => path.replace(/-[^/]*|\.xml$/g, '')),
  ];
}

test('every string has an Arabic translation', () => {
  expect(readStringNames('values-ar')).toEqual(readStringNames('values'));
});

test.each([
  ['.kt', /\bR\.(\w+)\.(\w+)/g],
  // AppCompat defines the abc_ resources.
  ['.xml', /@(\w+)\/(?!abc_)(\w+)/g],
])('every resource that a %s file references is defined', (suffix, pattern) => {
  const defined = readDefinedResources();

  const referenced = findMatches(MAIN_DIRECTORY, suffix, pattern).map(groups => groups.join('/'));

  expect(referenced.filter(resource => !defined.includes(resource))).toEqual([]);
});

test('every component in the manifest has a Kotlin file', () => {
  const classNames = findMatches(MAIN_DIRECTORY, 'Manifest.xml', /android:name="(\.[\w.]+)"/g);

  const paths = classNames.flat().map(name => `${KOTLIN_DIRECTORY}${name.replaceAll('.', '/')}.kt`);

  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});
