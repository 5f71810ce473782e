import { compareValues } from '../compareValues';
import type { ScenarioResult } from './runScenario';
import type { Scenario } from './scenarioSchema';

/** One line for each difference. Only the fields that an expected offer names are compared. */
export function listMismatches({ expected }: Scenario, { taps, offers }: ScenarioResult): string[] {
  if (!expected) return [];
  const fieldMismatches = offers.flatMap((offer, index) =>
    Object.entries(expected.offers[index] ?? {}).flatMap(([field, value]) =>
      compareValues(`offers[${index}].${field}`, offer[field as keyof typeof offer], value),
    ),
  );
  return [
    ...compareValues('taps', taps, expected.taps),
    ...compareValues('offers.length', offers.length, expected.offers.length),
    ...fieldMismatches,
  ];
}
