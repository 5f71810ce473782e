import { auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import express, { type Response } from 'express';
import { startHttpServer } from '../src/http/startHttpServer.js';
import {
  createGooglePlayVerifier,
  type GooglePlayOptions,
} from '../src/purchases/createGooglePlayVerifier.js';

type GooglePurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type Method = 'get' | 'acknowledge';

const PACKAGE_NAME = 'com.example.laqta';
const ACCESS_TOKEN = 'test-access-token';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

function sendError(response: Response, status: number, purchaseToken: string) {
  response.status(status).json({ error: { code: status, message: `Failed: ${purchaseToken}` } });
}

/** A loopback HTTP stand-in for the two Google Play Developer API methods that the server calls. */
export class FakeGooglePlay {
  url = '';
  getCallCount = 0;
  readonly acknowledgements: { purchaseToken: string; productId: string }[] = [];
  /** The HTTP status with which a method fails. */
  readonly failureStatuses = new Map<Method, number>();
  private readonly purchases = new Map<string, GooglePurchase>();
  private readonly interceptors = new Map<Method, () => Promise<void>>();

  async start() {
    const server = await startHttpServer(this.createApp(), '127.0.0.1', 0);
    this.url = server.url;
    return server;
  }

  /** Returns the production verifier, with Google's own client pointed at this stand-in. */
  createVerifier(overrides: Partial<Omit<GooglePlayOptions, 'rootUrl'>> = {}) {
    const authClient = new auth.OAuth2();
    authClient.setCredentials({ access_token: ACCESS_TOKEN });
    return createGooglePlayVerifier({
      packageName: PACKAGE_NAME,
      authClient,
      ...overrides,
      rootUrl: this.url,
    });
  }

  /** Adds an active, unacknowledged monthly subscription that expires on 2030-02-01. */
  addPurchase(purchaseToken: string, overrides: GooglePurchase = {}) {
    this.purchases.set(purchaseToken, {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [{ productId: 'monthly', expiryTime: '2030-02-01T00:00:00Z' }],
      ...overrides,
    });
  }

  updatePurchase(purchaseToken: string, changes: GooglePurchase) {
    this.purchases.set(purchaseToken, { ...this.purchases.get(purchaseToken), ...changes });
  }

  /** Resolves when the next call of `method` arrives, with the function that lets it respond. */
  pauseNextCall(method: Method) {
    return new Promise<() => void>(reportArrival => {
      this.interceptors.set(method, () => {
        this.interceptors.delete(method);
        return new Promise(reportArrival);
      });
    });
  }

  private createApp() {
    const app = express();

    app.post('/token', (_request, response) => {
      response.status(400).json({ error: 'invalid_grant' });
    });

    app.use((request, response, next) => {
      if (request.get('Authorization') === `Bearer ${ACCESS_TOKEN}`) {
        next();
      } else {
        response.sendStatus(401);
      }
    });

    app.get(
      `${PURCHASES_PATH}/subscriptionsv2/tokens/:purchaseToken`,
      async (request, response) => {
        const { purchaseToken } = request.params;
        const purchase = this.purchases.get(purchaseToken);
        const failureStatus = this.failureStatuses.get('get');
        this.getCallCount += 1;
        await this.interceptors.get('get')?.();
        if (failureStatus || !purchase) {
          sendError(response, failureStatus ?? 404, purchaseToken);
          return;
        }
        response.json(purchase);
      },
    );

    app.post<string, { productId: string; purchaseToken: string }>(
      `${PURCHASES_PATH}/subscriptions/:productId/tokens/:purchaseToken\\:acknowledge`,
      async (request, response) => {
        const { purchaseToken, productId } = request.params;
        const failureStatus = this.failureStatuses.get('acknowledge');
        await this.interceptors.get('acknowledge')?.();
        if (failureStatus) {
          sendError(response, failureStatus, purchaseToken);
          return;
        }
        this.acknowledgements.push({ purchaseToken, productId });
        this.updatePurchase(purchaseToken, {
          acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
        });
        response.status(204).end();
      },
    );

    return app;
  }
}
