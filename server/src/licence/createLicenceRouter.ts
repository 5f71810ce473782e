import { Router } from 'express';
import { API_PATHS, licenceHeadersSchema } from '../api/schemas.js';
import type { Services } from '../createServices.js';
import { parseInput } from '../http/parseInput.js';

export function createLicenceRouter({ licenceService }: Services): Router {
  return Router().get(API_PATHS.licence, async (request, response) => {
    const headers = parseInput(licenceHeadersSchema, { 'X-Device-Id': request.get('X-Device-Id') });
    response.json(await licenceService.getCurrentLicence(headers['X-Device-Id']));
  });
}
