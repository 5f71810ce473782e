import type { SnapshotInspection } from '../../src/domain/capture/inspectSnapshot';
import type { ScenarioResult } from './runScenario';

const NAME_COLUMN_WIDTH = 64;
const INDENT = '      ';

export const SCENARIO_TABLE_HEADER = `${INDENT}${'Scenario'.padEnd(NAME_COLUMN_WIDTH)} Taps  Records`;

export function formatScenarioRow(
  verdict: 'pass' | 'FAIL' | 'ran',
  { name, taps, offers }: ScenarioResult,
  mismatches: string[],
): string {
  const records = offers.map(offer => offer.reason ?? offer.outcome).join(', ') || 'none';
  const tapCount = String(taps.length).padEnd(5);
  const row = `${verdict.padEnd(5)} ${name.padEnd(NAME_COLUMN_WIDTH)} ${tapCount} ${records}`;
  return [row, ...mismatches].join(`\n${INDENT}`);
}

export function formatInspection(
  filePath: string,
  { screen, currency, missingFields }: SnapshotInspection,
): string {
  if (screen.kind === 'unavailable') return `${filePath}: an "unavailable" message`;
  if (screen.kind !== 'offer') {
    return `${filePath}: not an offer screen (it needs an accept or decline label, and a fare or pickup time)`;
  }
  const values = {
    ...screen.fields,
    currency,
    acceptControl: screen.acceptControl?.nodePath ?? null,
  };
  const verdict = missingFields.length === 0 ? 'readable' : `missing ${missingFields.join(', ')}`;
  return [
    `${filePath}: offer screen, ${verdict}`,
    ...Object.entries(values).map(
      ([field, value]) => `${field.padEnd(14)}${JSON.stringify(value)}`,
    ),
  ].join('\n  ');
}
