import { Router } from 'express';
import { API_PATHS, keyRequestSchema } from '../api/schemas.js';
import type { Services } from '../createServices.js';
import { parseInput } from '../http/parseInput.js';
import { activateKey } from './activateKey.js';

export function createKeyRouter({ database, clock, licenceService }: Services): Router {
  return Router().post(API_PATHS.keyActivation, async (request, response) => {
    const keyRequest = parseInput(keyRequestSchema, request.body);
    await activateKey(database, keyRequest, clock.getCurrentTime());
    response.json(await licenceService.getCurrentLicence(keyRequest.deviceId));
  });
}
