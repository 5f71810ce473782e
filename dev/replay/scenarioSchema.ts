import { z } from 'zod';
import { SOURCES } from '../../src/domain/offer/Offer';

const ruleSchema = z.object({
  fareMode: z.enum(['min', 'range', 'any']),
  minFare: z.number().nullable(),
  maxFare: z.number().nullable(),
  maxPickupMin: z.number().nullable(),
});

const settingsSchema = z
  .object({
    running: z.boolean(),
    appAEnabled: z.boolean(),
    appBEnabled: z.boolean(),
    pauseAfterAccept: z.boolean(),
    disclosureAccepted: z.boolean(),
  })
  .partial();

const eventSchema = z
  .object({
    offsetMs: z.number().nonnegative(),
    /** Not validated here, so that a scenario can send the pipeline a malformed snapshot. */
    snapshot: z.unknown().optional(),
    notificationAction: z.enum(['pause', 'resume']).optional(),
    rule: ruleSchema.optional(),
  })
  .refine(event => Object.keys(event).length === 2, {
    error: 'An event needs exactly one of snapshot, notificationAction and rule',
  });

const tapSchema = z.object({
  offsetMs: z.number(),
  source: z.enum(SOURCES),
  nodePath: z.array(z.number()),
});

export const scenarioSchema = z.object({
  name: z.string(),
  country: z.enum(['JO', 'SA']),
  rule: ruleSchema,
  settings: settingsSchema.optional(),
  licenceState: z.enum(['active', 'expired', 'revoked']).default('active'),
  events: z.array(eventSchema),
  expected: z
    .object({ taps: z.array(tapSchema), offers: z.array(z.record(z.string(), z.unknown())) })
    .optional(),
});

export type Scenario = z.infer<typeof scenarioSchema>;
export type ScenarioEvent = z.infer<typeof eventSchema>;
export type Tap = z.infer<typeof tapSchema>;
