// Usage: checkBundle.ts SOURCE_MAP
// Fails if the bundle that SOURCE_MAP describes contains development code.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { relative } from 'node:path';
import { findDevelopmentSources } from './findDevelopmentSources';

const sourceMapPath = process.argv[2];
assert(sourceMapPath, 'The SOURCE_MAP argument is missing');

const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
const sourcePaths = sourceMap.sources.map(path => relative(process.cwd(), path));
assert(sourcePaths.includes('index.js'), `SOURCE_MAP=${sourceMapPath} does not list index.js`);

const developmentPaths = findDevelopmentSources(sourcePaths);
assert(developmentPaths.length === 0, `The bundle contains ${developmentPaths.join(', ')}`);
console.log(`The bundle's ${sourcePaths.length} modules contain no development code.`);
