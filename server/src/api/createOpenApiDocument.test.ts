import { expect, test } from 'vitest';
import committedDocument from '../../openapi.json' with { type: 'json' };
import { createOpenApiDocument } from './createOpenApiDocument.js';

test('openapi.json equals the output of "npm run generate:openapi"', () => {
  expect(committedDocument).toEqual(createOpenApiDocument());
});
