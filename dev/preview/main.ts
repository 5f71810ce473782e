import { parseArgs } from 'node:util';
import { getBundleUrl, PREVIEW_URL } from './previewAddress';
import { startPreview } from './startPreview';

async function runPreview(): Promise<void> {
  const { values } = parseArgs({ options: { server: { type: 'string' } } });
  await startPreview(values.server);
  console.log(`Open ${PREVIEW_URL} (the first build takes a minute or two)`);

  const response = await fetch(getBundleUrl('dev/index'), { method: 'HEAD' });
  if (response.ok) console.log(`Laqta is ready at ${PREVIEW_URL}`);
}

void runPreview();
