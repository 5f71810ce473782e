import type { ReactElement } from 'react';
import type { FakeServices } from '../../services/createFakeServices';
import { Section } from './controls';

/** The latest text that the app spoke, and the latest link that it opened. */
export function OutputSections({ services }: { services: FakeServices }): ReactElement {
  const utterance = services.speech.utterances.at(-1);
  const openedUrl = services.device.openedUrls.at(-1);
  return (
    <>
      <Section title="Last spoken">
        {utterance ? (
          <blockquote lang={utterance.language} dir="auto">
            {utterance.text}
          </blockquote>
        ) : (
          <p className="hint">Nothing yet. An accepted ride is read aloud.</p>
        )}
      </Section>
      {openedUrl && (
        <Section title="Last opened link">
          <code>{openedUrl}</code>
        </Section>
      )}
    </>
  );
}
