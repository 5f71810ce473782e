import { get } from 'node:http';
import { parseArgs } from 'node:util';
import { getBundleUrl, PREVIEW_URL } from './previewAddress';
import { startPreview } from './startPreview';

async function runPreview(): Promise<void> {
  const { values } = parseArgs({ options: { server: { type: 'string' } } });
  await startPreview(values.server);
  console.log(`Open ${PREVIEW_URL} (the first build takes a minute or two)`);

  // Metro builds on the first request. Unlike `fetch`, `get` waits for however long that takes.
  get(getBundleUrl('dev/index'), response => {
    response.resume();
    if (response.statusCode === 200) console.log(`Laqta is ready at ${PREVIEW_URL}`);
  });
}

runPreview().catch((error: unknown) => {
  console.error(`Cannot start the preview at ${PREVIEW_URL} (${String(error)}).`);
  console.error('PREVIEW_PORT selects another port.');
  process.exitCode = 1;
});
