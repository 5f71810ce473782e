import { eq } from 'drizzle-orm';
import type { TrialRequest } from '../api/schemas.js';
import type { Database } from '../database/createDatabase.js';
import { trialClaims } from '../database/schema.js';
import { RefusalError } from '../errors.js';
import { addDays } from '../time.js';

const TRIAL_DURATION_DAYS = 1;
/** Only E.164 is accepted, so that each number has exactly one spelling in the unique index. */
const MOBILE_NUMBER_PATTERN = /^\+(9627[789]\d{7}|9665\d{8})$/;

export async function startTrial(
  database: Database,
  { phone, deviceId }: TrialRequest,
  now: Date,
): Promise<void> {
  if (!MOBILE_NUMBER_PATTERN.test(phone)) {
    throw new RefusalError('invalid_number');
  }

  // The unique constraints on phone and device decide between concurrent requests.
  const { rowCount } = await database
    .insert(trialClaims)
    .values({ phone, deviceId, startedAt: now, expiresAt: addDays(now, TRIAL_DURATION_DAYS) })
    .onConflictDoNothing();

  if (rowCount === 0) {
    const phoneClaimCount = await database.$count(trialClaims, eq(trialClaims.phone, phone));
    throw new RefusalError(phoneClaimCount > 0 ? 'number_used' : 'device_used');
  }
}
