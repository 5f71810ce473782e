import { z } from 'zod';

export const MAX_BODY_BYTES = 16 * 1024;

export const API_PATHS = {
  trial: '/trial',
  keyActivation: '/keys/activate',
  purchaseVerification: '/purchases/verify',
  licence: '/licence',
  health: '/health',
} as const;

const deviceIdSchema = z
  .guid('Expected a UUID')
  .toLowerCase()
  .meta({ format: 'uuid', description: 'Stable identifier of the phone.' });

export const productIdSchema = z.enum(['monthly', 'quarterly']).meta({ id: 'ProductId' });

export const appVersionSchema = z
  .string()
  .max(32)
  .regex(/^\d+\.\d+[\w.+-]*$/)
  .meta({ description: 'Version of the app, such as 1.0.0. Used only in the request log.' });

export const trialRequestSchema = z
  .strictObject({
    phone: z
      .string()
      .max(64)
      .meta({ description: 'Jordanian or Saudi mobile number in E.164 format.' }),
    deviceId: deviceIdSchema,
  })
  .meta({ id: 'TrialRequest' });

export const keyRequestSchema = z
  .strictObject({
    key: z.string().min(1).max(128).meta({
      description:
        '16 Crockford base32 characters. Case, spaces, dashes and direction marks are ignored.',
    }),
    deviceId: deviceIdSchema,
  })
  .meta({ id: 'KeyRequest' });

export const purchaseRequestSchema = z
  .strictObject({
    // The token becomes a path segment of the store's URL, where "." and ".." would be resolved.
    purchaseToken: z
      .string()
      .max(2048)
      .regex(/^[\w-][!-~]*$/, 'Expected a purchase token in printable ASCII'),
    productId: productIdSchema,
    deviceId: deviceIdSchema,
  })
  .meta({ id: 'PurchaseRequest' });

export const licenceHeadersSchema = z.object({ 'X-Device-Id': deviceIdSchema });

export const licenceResponseSchema = z
  .object({
    token: z.string().meta({
      description:
        'Compact JWT (EdDSA) with the claims deviceId, kind, state, expiresAt and iat. ' +
        'iat is in seconds, with a millisecond fraction. There is no exp claim.',
    }),
    kind: z.enum(['trial', 'subscription', 'key', 'none']).meta({ id: 'LicenceKind' }),
    state: z.enum(['active', 'expired', 'revoked']).meta({ id: 'LicenceState' }),
    expiresAt: z.iso
      .datetime()
      .nullable()
      .meta({ description: 'Null only for kind none, whose state is expired.' }),
  })
  .meta({ id: 'LicenceResponse' });

export const trialRefusalSchema = z
  .object({ reason: z.enum(['invalid_number', 'number_used', 'device_used']) })
  .meta({ id: 'TrialRefusal' });

export const keyRefusalSchema = z
  .object({ reason: z.enum(['unknown', 'used_elsewhere', 'revoked']) })
  .meta({ id: 'KeyRefusal' });

export const purchaseRefusalSchema = z
  .object({ reason: z.enum(['invalid_purchase', 'payment_pending', 'subscription_inactive']) })
  .meta({ id: 'PurchaseRefusal' });

export const errorResponseSchema = z
  .object({
    error: z.enum([
      'invalid_request',
      'not_found',
      'body_too_large',
      'rate_limited',
      'internal_error',
      'unavailable',
    ]),
    message: z.string().meta({ description: 'Technical English, not for display in the app.' }),
    field: z
      .string()
      .optional()
      .meta({ description: 'For invalid_request: the field or header at fault, or "body".' }),
  })
  .meta({ id: 'ErrorResponse' });

export const healthResponseSchema = z
  .object({ status: z.literal('ok') })
  .meta({ id: 'HealthResponse' });

export type ProductId = z.infer<typeof productIdSchema>;
export type TrialRequest = z.infer<typeof trialRequestSchema>;
export type KeyRequest = z.infer<typeof keyRequestSchema>;
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type LicenceResponse = z.infer<typeof licenceResponseSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type HealthResponse = z.infer<typeof healthResponseSchema>;
export type RefusalReason = z.infer<
  typeof trialRefusalSchema | typeof keyRefusalSchema | typeof purchaseRefusalSchema
>['reason'];
