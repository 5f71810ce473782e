import { z } from 'zod';
import type { ErrorResponse, TrialRefusal } from '../../src/api/apiTypes';
import { normalizeKey } from '../../src/domain/licence/licenceKey';
import { PRODUCT_IDS } from '../../src/services/BillingService';
import type { Clock } from '../../src/services/Clock';
import { getBackendTime, type BackendState } from './BackendState';
import { createLicenceResponse } from './createLicenceResponse';
import { grantKey, grantSubscription, grantTrial } from './grantRules';
import type { HttpRequest, HttpResponse } from './httpMessages';

/**
 * - `slow`: handles each request, but responds after the client's timeout.
 * - `down`: responds with 503.
 * - `refuse`: refuses every trial, key and purchase.
 * - `rate_limited`: responds with 429.
 */
type ServerMode = 'normal' | 'slow' | 'down' | 'refuse' | 'rate_limited';

const deviceSchema = z.strictObject({ deviceId: z.guid() });
const trialSchema = deviceSchema.extend({ phone: z.string() });
const keySchema = deviceSchema.extend({ key: z.string().min(1) });
export const purchaseSchema = deviceSchema.extend({
  purchaseToken: z.string().min(1),
  productId: z.enum(PRODUCT_IDS),
});

function createErrorResponse(
  status: number,
  error: ErrorResponse['error'],
  message: string,
): HttpResponse {
  return { status, body: { error, message } satisfies ErrorResponse };
}

/** The licence server's four routes, with no socket, database or timer. */
export class InMemoryServer {
  mode: ServerMode = 'normal';
  /** The reason that mode `refuse` gives for a trial. */
  trialRefusal: TrialRefusal = 'number_used';

  constructor(
    private readonly clock: Clock,
    private readonly state: BackendState,
    private readonly acknowledgePurchase: (purchaseToken: string) => void,
  ) {}

  handleRequest(request: HttpRequest): HttpResponse {
    if (this.mode === 'down') return createErrorResponse(503, 'unavailable', 'mode=down');
    if (this.mode === 'rate_limited') {
      return createErrorResponse(429, 'rate_limited', 'mode=rate_limited');
    }
    try {
      return this.routeRequest(request);
    } catch (error) {
      if (!(error instanceof z.ZodError)) throw error;
      return createErrorResponse(400, 'invalid_request', z.prettifyError(error));
    }
  }

  /** Returns a new key, like the `keys issue` command. */
  issueKey(durationDays: number): string {
    const key = `TEST-KEYS-0000-${String(this.state.keys.length).padStart(4, '0')}`;
    this.state.keys.push({ key: normalizeKey(key), durationDays, isRevoked: false });
    return key;
  }

  revokeKey(key: string): void {
    const issuedKey = this.state.keys.find(candidate => candidate.key === normalizeKey(key));
    if (!issuedKey) throw new Error(`No issued key ends in ${key.slice(-4)}`);
    issuedKey.isRevoked = true;
    const grant = this.state.grants.find(({ credential }) => credential === issuedKey.key);
    if (grant) grant.revocationTime ??= this.getTime();
  }

  /** The store has charged every subscription for another `durationMs`. */
  renewSubscriptions(durationMs: number): void {
    this.state.grants
      .filter(grant => grant.kind === 'subscription')
      .forEach(grant => (grant.expiryTime += durationMs));
  }

  private getTime(): number {
    return getBackendTime(this.state, this.clock);
  }

  private routeRequest({ route, headers, body }: HttpRequest): HttpResponse {
    switch (route) {
      case 'GET /licence':
        return this.respondWithLicence(z.guid().parse(headers['X-Device-Id']));
      case 'POST /trial':
        return this.applyGrantRule(grantTrial, trialSchema.parse(body), this.trialRefusal);
      case 'POST /keys/activate':
        return this.applyGrantRule(grantKey, keySchema.parse(body), 'unknown');
      case 'POST /purchases/verify': {
        const purchase = purchaseSchema.parse(body);
        const response = this.applyGrantRule(grantSubscription, purchase, 'invalid_purchase');
        if (response.status === 200) this.acknowledgePurchase(purchase.purchaseToken);
        return response;
      }
      default:
        return createErrorResponse(404, 'not_found', `No handler for route=${route}`);
    }
  }

  private applyGrantRule<Request extends { deviceId: string }, Reason>(
    grantRule: (state: BackendState, request: Request, time: number) => Reason | null,
    request: Request,
    forcedReason: NoInfer<Reason>,
  ): HttpResponse {
    const reason =
      this.mode === 'refuse' ? forcedReason : grantRule(this.state, request, this.getTime());
    return reason ? { status: 422, body: { reason } } : this.respondWithLicence(request.deviceId);
  }

  private respondWithLicence(deviceId: string): HttpResponse {
    return {
      status: 200,
      body: createLicenceResponse(this.state.grants, deviceId, this.getTime()),
    };
  }
}
