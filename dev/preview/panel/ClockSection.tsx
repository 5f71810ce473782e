import type { ReactElement } from 'react';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import type { FakeServices } from '../../services/createFakeServices';
import { Section } from './controls';

const STEP_DURATIONS_MS = {
  '+5 min': 5 * MINUTE_MS,
  '+6 hours': 6 * HOUR_MS,
  '+1 day': DAY_MS,
  '+7 days': 7 * DAY_MS,
};

const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });

export function ClockSection({ services }: { services: FakeServices }): ReactElement {
  const { clock, device } = services;

  /** The phone is awake for the first minute, so that pending taps and requests finish. */
  async function skipTime(durationMs: number): Promise<void> {
    await clock.advanceTime(MINUTE_MS);
    clock.simulateDeepSleep(durationMs - MINUTE_MS);
    device.enterForeground();
  }

  function setDateBack(): void {
    clock.shiftWallTime(-DAY_MS);
    device.enterForeground();
  }

  return (
    <Section title="Clock">
      <div className="row">
        <time>{TIME_FORMAT.format(clock.readTime().wallTime)}</time>
        <button className="link" onClick={setDateBack}>
          Set the date back
        </button>
      </div>
      <div className="buttons">
        {Object.entries(STEP_DURATIONS_MS).map(([label, durationMs]) => (
          <button key={label} onClick={() => void skipTime(durationMs)}>
            {label}
          </button>
        ))}
      </div>
    </Section>
  );
}
