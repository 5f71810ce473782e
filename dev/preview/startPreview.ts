import { runServer } from 'metro';
import { BuildReporter } from './BuildReporter';
import { createMetroConfig } from './createMetroConfig';
import { createPageMiddleware } from './createPageMiddleware';
import { PREVIEW_HOST } from './previewAddress';

/** `server` is the page's default for its `server` query parameter. */
export async function startPreview(server?: string): Promise<void> {
  const reporter = new BuildReporter();
  await runServer(createMetroConfig(reporter), {
    host: PREVIEW_HOST,
    unstable_extraMiddleware: [createPageMiddleware(() => ({ ...reporter.progress, server }))],
  });
}
