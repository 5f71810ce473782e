import {
  OpenApiGeneratorV31,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import * as schemas from './schemas.js';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

function describeResponse(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

function describeError(description: string): ResponseConfig {
  return describeResponse(description, schemas.errorResponseSchema);
}

const commonHeaders = z.object({ 'X-App-Version': schemas.appVersionSchema.optional() });

const commonResponses: RouteConfig['responses'] = {
  200: describeResponse(
    "The device's active grant that ends last, or else the grant that ended most recently.",
    schemas.licenceResponseSchema,
  ),
  400: describeError('The request is malformed.'),
  429: {
    ...describeError('The client address exceeded its rate limit.'),
    headers: {
      'Retry-After': {
        description: 'Seconds until the limit resets.',
        required: true,
        schema: { type: 'integer' },
      },
    },
  },
  503: describeError('The database or the store is unreachable.'),
};

function describePost(
  requestSchema: z.ZodType,
  refusalSchema: z.ZodType,
): Pick<RouteConfig, 'method' | 'request' | 'responses'> {
  return {
    method: 'post',
    request: {
      headers: commonHeaders,
      body: { required: true, content: { 'application/json': { schema: requestSchema } } },
    },
    responses: {
      ...commonResponses,
      413: describeError(`The body exceeds ${schemas.MAX_BODY_BYTES} bytes.`),
      422: describeResponse('The request is refused and grants nothing.', refusalSchema),
    },
  };
}

const routes: RouteConfig[] = [
  {
    path: schemas.API_PATHS.trial,
    operationId: 'startTrial',
    summary: 'Start the 24-hour trial, once per phone number and once per device',
    ...describePost(schemas.trialRequestSchema, schemas.trialRefusalSchema),
  },
  {
    path: schemas.API_PATHS.keyActivation,
    operationId: 'activateKey',
    summary: 'Bind a licence key to a device',
    ...describePost(schemas.keyRequestSchema, schemas.keyRefusalSchema),
  },
  {
    path: schemas.API_PATHS.purchaseVerification,
    operationId: 'verifyPurchase',
    summary: 'Verify a subscription with the store, bind it to a device and acknowledge it',
    ...describePost(schemas.purchaseRequestSchema, schemas.purchaseRefusalSchema),
  },
  {
    path: schemas.API_PATHS.licence,
    operationId: 'getLicence',
    summary: 'Get the current licence; an unknown device gets kind none',
    method: 'get',
    request: { headers: commonHeaders.extend(schemas.licenceHeadersSchema.shape) },
    responses: commonResponses,
  },
  {
    path: schemas.API_PATHS.health,
    operationId: 'getHealth',
    summary: 'Check that the server can reach its database',
    method: 'get',
    responses: {
      200: describeResponse('The database is reachable.', schemas.healthResponseSchema),
      503: describeError('The database is unreachable.'),
    },
  },
];

export function createOpenApiDocument(): OpenApiDocument {
  const generator = new OpenApiGeneratorV31(routes.map(route => ({ type: 'route', route })));
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Laqta licence API', version: '1.0.0' },
  });
}
