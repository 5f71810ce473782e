import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setCaptureStatus } from '../../src/redux/captureSlice';
import { sendOffer } from '../../test/helpers/offerActions';
import { startTestApp } from '../../test/helpers/startTestApp';
import { createOfferScreen } from '../screens/offerScreens';
import exampleScenarios from './example.json';

const directory = mkdtempSync(join(tmpdir(), 'laqta-replay-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runReplay(content: unknown, ...options: string[]) {
  writeFileSync(join(directory, 'input.json'), JSON.stringify(content));
  return spawnSync('npm', ['run', '-s', 'replay', '--', ...options, directory], {
    encoding: 'utf8',
  });
}

test('exits with 0 when the expectations are met', () => {
  expect(runReplay(exampleScenarios).status).toBe(0);
});

test('prints one JSON line for each scenario with --json', () => {
  const { stdout } = runReplay(exampleScenarios, '--json');

  expect(JSON.parse(stdout)).toMatchObject({
    name: 'accepts a matching offer',
    taps: [{ offsetMs: 0, source: 'B', nodePath: [0, 2] }],
    offers: [{ outcome: 'accepted' }],
  });
});

test('exits with 1 and names an unmet expectation', () => {
  const { status, stdout } = runReplay([{ ...exampleScenarios[0], licenceState: 'revoked' }]);

  expect(status).toBe(1);
  expect(stdout).toContain('offers[0].outcome: expected "accepted", actual "rejected"');
});

test('exits with 2 and names an invalid field', () => {
  const { status, stderr } = runReplay([{ ...exampleScenarios[0], country: 'AE' }]);

  expect(status).toBe(2);
  expect(stderr).toContain('[0].country');
});

test('prints the fields of a capture that the app saved', async () => {
  const app = await startTestApp();
  app.store.dispatch(setCaptureStatus('armed'));
  await sendOffer(app, { fare: 2.75 });

  const { stdout } = runReplay(app.services.captureStorage.captures[0]);

  expect(stdout).toMatch(/offer screen, readable\s+fare\s+2\.75/);
});

test('names the field that a bare snapshot lacks', () => {
  expect(runReplay(createOfferScreen({ fare: null })).stdout).toContain(
    'offer screen, missing fare',
  );
});
