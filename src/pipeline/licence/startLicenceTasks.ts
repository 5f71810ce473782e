import type { PipelineContext } from '../PipelineContext';
import { startExpiryNotices } from './startExpiryNotices';
import { startLicenceChecks } from './startLicenceChecks';
import { startPurchaseSync } from './startPurchaseSync';

export async function startLicenceTasks(context: PipelineContext): Promise<void> {
  startPurchaseSync(context);
  // Notices wait for the first check: the cached licence may have been renewed since it was stored.
  await startLicenceChecks(context);
  startExpiryNotices(context);
}
