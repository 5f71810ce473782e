import { androidpublisher, auth } from '@googleapis/androidpublisher';
import pTimeout from 'p-timeout';
import { StoreUnavailableError } from '../errors.js';
import { parseGoogleSubscription } from './parseGoogleSubscription.js';
import type { PurchaseVerifier, Subscription } from './PurchaseVerifier.js';

type AuthClient = InstanceType<typeof auth.OAuth2>;

export interface ServiceAccount {
  email: string;
  privateKey: string;
}

export interface GooglePlayOptions {
  packageName: string;
  /** Required: without it, Google's library probes the environment for default credentials. */
  authClient: AuthClient;
  rootUrl?: string;
  timeoutMs?: number;
}

/** A request makes at most two consecutive calls, which must fit in the app's 10 s timeout. */
const DEFAULT_TIMEOUT_MS = 4000;

/** The HTTP errors that describe the purchase. Any other one is an outage. */
const SUBSCRIPTION_BY_HTTP_STATUS = new Map<number, Subscription>([
  [400, { status: 'invalid' }],
  [404, { status: 'invalid' }],
  [410, { status: 'expired' }],
]);

export function createServiceAccountClient({ email, privateKey }: ServiceAccount): AuthClient {
  return new auth.JWT({
    email,
    key: privateKey,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { timeout: DEFAULT_TIMEOUT_MS },
  });
}

export function createGooglePlayVerifier(options: GooglePlayOptions): PurchaseVerifier {
  const { packageName, authClient, rootUrl, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: authClient,
    rootUrl,
    timeout: timeoutMs,
    retry: false,
  });

  async function awaitResponse<Result>(methodName: string, call: Promise<Result>): Promise<Result> {
    try {
      // The client's own timeout does not cover the access token request that precedes a call.
      return await pTimeout(call, { milliseconds: timeoutMs });
    } catch (error) {
      throw new StoreUnavailableError(`Google Play call ${methodName} failed`, { cause: error });
    }
  }

  async function fetchSubscription(token: string): Promise<Subscription> {
    // With `validateStatus`, a 400 from the access token request still throws, and so is not
    // mistaken for an invalid purchase.
    const response = await purchases.subscriptionsv2.get(
      { packageName, token },
      { validateStatus: status => status === 200 || SUBSCRIPTION_BY_HTTP_STATUS.has(status) },
    );
    return (
      SUBSCRIPTION_BY_HTTP_STATUS.get(response.status) ?? parseGoogleSubscription(response.data)
    );
  }

  return {
    getSubscription: token => awaitResponse('subscriptionsv2.get', fetchSubscription(token)),
    acknowledgePurchase: async (token, subscriptionId) => {
      await awaitResponse(
        'subscriptions.acknowledge',
        purchases.subscriptions.acknowledge({
          packageName,
          subscriptionId,
          token,
          requestBody: {},
        }),
      );
    },
  };
}
