import { Router } from 'express';
import { API_PATHS, trialRequestSchema } from '../api/schemas.js';
import { parseInput } from '../http/parseInput.js';
import type { Services } from '../createServices.js';
import { startTrial } from './startTrial.js';

export function createTrialRouter({ database, clock, licenceService }: Services): Router {
  return Router().post(API_PATHS.trial, async (request, response) => {
    const trialRequest = parseInput(trialRequestSchema, request.body);
    await startTrial(database, trialRequest, clock.getCurrentTime());
    response.json(await licenceService.getCurrentLicence(trialRequest.deviceId));
  });
}
