import { parseArgs } from 'node:util';
import { inspectSnapshot } from '../../src/domain/capture/inspectSnapshot';
import { parseSnapshot } from '../../src/domain/parsing/parseSnapshot';
import { formatInspection, formatScenarioRow, SCENARIO_TABLE_HEADER } from './formatReport';
import { listMismatches } from './listMismatches';
import { listReplayFiles, readReplayFile } from './readReplayFile';
import { runScenario } from './runScenario';
import type { Scenario } from './scenarioSchema';

const USAGE = 'Usage: npm run -s replay -- [--json] PATH...';
const EXIT_MISMATCH = 1;
const EXIT_INVALID_INPUT = 2;

const counts = { passed: 0, failed: 0, invalid: 0 };

async function replayScenario(scenario: Scenario, isJson: boolean): Promise<void> {
  const result = await runScenario(scenario);
  const mismatches = listMismatches(scenario, result);
  const verdict = mismatches.length > 0 ? 'FAIL' : scenario.expected ? 'pass' : 'ran';
  if (verdict === 'pass') counts.passed += 1;
  if (verdict === 'FAIL') counts.failed += 1;
  console.log(isJson ? JSON.stringify(result) : formatScenarioRow(verdict, result, mismatches));
}

async function replayFile(filePath: string, isJson: boolean): Promise<void> {
  const input = readReplayFile(filePath);
  if ('snapshotJson' in input) {
    const inspection = inspectSnapshot(parseSnapshot(input.snapshotJson));
    console.log(
      isJson
        ? JSON.stringify({ name: filePath, ...inspection })
        : formatInspection(filePath, inspection),
    );
    return;
  }
  if (!isJson) console.log(`${filePath}\n${SCENARIO_TABLE_HEADER}`);
  for (const scenario of input.scenarios) await replayScenario(scenario, isJson);
}

/** An invalid input is reported with its name and does not stop the other inputs. */
async function reportErrors(inputName: string, processInput: () => Promise<void>): Promise<void> {
  try {
    await processInput();
  } catch (error) {
    counts.invalid += 1;
    console.error(`${inputName}: ${(error as Error).message}`);
  }
}

async function replayArguments(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    options: { json: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (paths.length === 0) throw new Error(`No PATH given. ${USAGE}`);
  for (const path of paths) {
    await reportErrors(path, async () => {
      for (const filePath of listReplayFiles(path)) {
        await reportErrors(filePath, () => replayFile(filePath, values.json));
      }
    });
  }
  const hasVerdict = counts.passed + counts.failed > 0;
  if (hasVerdict && !values.json) console.log(`${counts.passed} passed, ${counts.failed} failed`);
}

void reportErrors('replay', replayArguments).then(() => {
  if (counts.failed > 0) process.exitCode = EXIT_MISMATCH;
  if (counts.invalid > 0) process.exitCode = EXIT_INVALID_INPUT;
});
