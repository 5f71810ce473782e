import { Router } from 'express';
import { API_PATHS, purchaseRequestSchema } from '../api/schemas.js';
import type { Services } from '../createServices.js';
import { parseInput } from '../http/parseInput.js';

export function createPurchaseRouter({ purchaseService, licenceService }: Services): Router {
  return Router().post(API_PATHS.purchaseVerification, async (request, response) => {
    const purchaseRequest = parseInput(purchaseRequestSchema, request.body);
    await purchaseService.verifyPurchase(purchaseRequest);
    response.json(await licenceService.getStoredLicence(purchaseRequest.deviceId));
  });
}
