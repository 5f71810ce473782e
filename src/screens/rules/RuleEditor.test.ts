import type { DriverProfile } from '../../../dev/demo/installDriver';
import { sendOffer } from '../../../test/helpers/offerActions';
import { startTestApp } from '../../../test/helpers/startTestApp';
import { RuleEditor } from './RuleEditor';

/** The default rule has a minimum fare of 2 and a pickup limit of 5. */
async function startEditor(profile?: DriverProfile) {
  const app = await startTestApp(profile);
  const editor = new RuleEditor(app.store, app.services);
  return { app, editor, clock: app.services.clock, getRule: () => app.store.getState().rule };
}

test.each([
  [1499, 2],
  [1500, 3],
])('has, %i ms after a keystroke, a minimum fare of %i', async (idleMs, expectedFare) => {
  const { editor, clock, getRule } = await startEditor();
  editor.typeText('minFare', '3');

  await clock.advanceTime(idleMs);

  expect(getRule().minFare).toBe(expectedFare);
});

test('restarts the idle timeout at each keystroke', async () => {
  const { editor, clock, getRule } = await startEditor();
  editor.typeText('minFare', '1');
  await clock.advanceTime(1000);
  editor.typeText('minFare', '10');

  await clock.advanceTime(1000);

  expect(getRule().minFare).toBe(2);
});

test.each(['1.', '1,', '١٫'])('waits for the decimals of %s', async text => {
  const { editor, clock, getRule } = await startEditor();
  editor.typeText('minFare', text);

  await clock.advanceTime(5000);

  expect(getRule().minFare).toBe(2);
});

test('undoes an idle save when the field turns invalid', async () => {
  const { editor, clock, getRule } = await startEditor({ rule: { fareMode: 'range', maxFare: 8 } });
  editor.typeText('minFare', '1');
  await clock.advanceTime(1500);

  editor.typeText('minFare', '10');

  expect(getRule().minFare).toBe(2);
});

test('does not undo a finished edit when the next one is invalid', async () => {
  const { editor, getRule } = await startEditor();
  editor.typeText('minFare', '3');
  editor.finishTyping();

  editor.typeText('minFare', '');

  expect(getRule().minFare).toBe(3);
});

test('undoes an idle save when later digits are interrupted', async () => {
  const { editor, clock, getRule } = await startEditor();
  editor.typeText('minFare', '1');
  await clock.advanceTime(1500);
  editor.typeText('minFare', '12');

  editor.interruptTyping();

  expect(getRule().minFare).toBe(2);
});

test('keeps a value that was shown as saved before the interruption', async () => {
  const { editor, clock, getRule } = await startEditor();
  editor.typeText('minFare', '3');
  await clock.advanceTime(1500);

  editor.interruptTyping();

  expect(getRule().minFare).toBe(3);
});

test('discards typing when an offer arrives before the idle save', async () => {
  const { app, editor, getRule } = await startEditor();
  editor.typeText('minFare', '1');

  await sendOffer(app);

  expect(getRule().minFare).toBe(2);
});

test('saves the pickup limit while the fare is not set', async () => {
  const { editor, getRule } = await startEditor({ rule: { minFare: null } });

  editor.selectValues({ maxPickupMin: '8' });

  expect(getRule()).toMatchObject({ minFare: null, maxPickupMin: 8 });
});

test.each([
  ['3', 'success'],
  ['0', 'error'],
])('answers the finished fare %s with the %s haptic', async (text, expectedEffect) => {
  const { app, editor } = await startEditor();
  editor.typeText('minFare', text);

  editor.finishTyping();

  expect(app.services.device.hapticEffects).toEqual([expectedEffect]);
});
