import { createRoot } from 'react-dom/client';
import type { PreviewPhone } from '../phone/PreviewPhone';
import { Panel } from './Panel';

/** The panel runs in the app's frame, where the stand-ins are, and renders into the outer page. */
export function mountPanel(phone: PreviewPhone): void {
  const container = window.parent.document.getElementById('panel');
  if (!container) throw new Error('The parent document has no element with id=panel');
  createRoot(container).render(<Panel phone={phone} />);
}
