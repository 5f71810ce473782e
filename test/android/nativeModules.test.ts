import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { name as componentName } from '../../app.json';
import { codegenConfig } from '../../package.json';
import { findMatches, KOTLIN_DIRECTORY } from './readProjectFiles';

const LIFECYCLE_METHODS = ['initialize', 'invalidate'];
const KOTLIN_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double', void: 'Unit' };
const MODULE_NAMES = readdirSync(codegenConfig.jsSrcsDir).map(fileName =>
  fileName.replace(/^Native|\.ts$/g, ''),
);

const outputDirectory = mkdtempSync(join(tmpdir(), 'laqta-codegen-'));

/** Converts a Java declaration such as `@Nullable String text` to Kotlin's name and type. */
function convertDeclaration(declaration: string) {
  const [type = '', name = ''] = declaration.replace('@Nullable ', '').split(' ');
  const nullability = declaration.startsWith('@Nullable') ? '?' : '';
  return { name, type: (KOTLIN_TYPES[type] ?? type) + nullability };
}

function splitParameters(parameters: string) {
  return parameters
    .split(',')
    .map(parameter => parameter.trim())
    .filter(Boolean);
}

function readGeneratedSignatures(moduleName: string) {
  const pattern = /public abstract (.+)\((.*)\);/g;
  return findMatches(outputDirectory, `Native${moduleName}Spec.java`, pattern)
    .map(([declaration = '', parameters = '']) => {
      const method = convertDeclaration(declaration);
      const kotlinParameters = splitParameters(parameters)
        .map(convertDeclaration)
        .map(({ name, type }) => `${name}: ${type}`);
      return `${method.name}(${kotlinParameters.join(', ')}): ${method.type}`;
    })
    .sort();
}

function readKotlinSignatures(moduleName: string) {
  const pattern = /override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g;
  return findMatches(KOTLIN_DIRECTORY, `/${moduleName}Module.kt`, pattern)
    .filter(([name = '']) => !LIFECYCLE_METHODS.includes(name))
    .map(
      ([name = '', parameters = '', returnType = 'Unit']) =>
        `${name}(${splitParameters(parameters).join(', ')}): ${returnType}`,
    )
    .sort();
}

// The two steps that React Native's Gradle plugin runs.
beforeAll(() => {
  const schemaPath = join(outputDirectory, 'schema.json');
  execFileSync('node', [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    '--platform=android',
    schemaPath,
    codegenConfig.jsSrcsDir,
  ]);
  execFileSync('node', [
    'node_modules/react-native/scripts/generate-specs-cli.js',
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
  ]);
});
afterAll(() => rmSync(outputDirectory, { recursive: true }));

test.each(MODULE_NAMES)('%sModule overrides exactly the generated methods', moduleName => {
  expect(readKotlinSignatures(moduleName)).toEqual(readGeneratedSignatures(moduleName));
});

test.each(MODULE_NAMES)('%sModule is registered under the name of its spec', moduleName => {
  expect(readFileSync(join(KOTLIN_DIRECTORY, 'LaqtaPackage.kt'), 'utf8')).toContain(
    `Native${moduleName}Spec.NAME to ::${moduleName}Module`,
  );
});

test('Kotlin emits exactly the events that the adapters subscribe to', () => {
  const emitted = findMatches(KOTLIN_DIRECTORY, '.kt', /emitDeviceEvent\("(\w+)"/g);
  const subscribed = findMatches('src/adapters', '.ts', /subscribeToNativeEvent\('(\w+)'/g);

  expect(emitted.flat().sort()).toEqual(subscribed.flat().sort());
});

test('MainActivity renders the component named in app.json', () => {
  const pattern = /getMainComponentName\(\): String = "(\w+)"/g;

  expect(findMatches(KOTLIN_DIRECTORY, 'MainActivity.kt', pattern)).toEqual([[componentName]]);
});
