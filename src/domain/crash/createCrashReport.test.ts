import { createCrashReport } from './createCrashReport';

function createError(message: string, frames: string[]) {
  return Object.assign(new TypeError(message), {
    stack: [`TypeError: ${message}`, ...frames].join('\n'),
  });
}

test.each([
  ['    at parseScreen (address at index.android.bundle:1:4821)', 'index.android.bundle:1:4821'],
  ['    at parseScreen (http://localhost:8081/index.bundle?dev=true:120:7)', 'index.bundle:120:7'],
  ['    at /app/src/parseScreen.ts:12:3', 'parseScreen.ts:12:3'],
])('reduces the frame "%s" to its location', (frame, expectedLocation) => {
  expect(createCrashReport(createError('12 Rainbow Street', [frame]), '1.0.0')).toEqual({
    errorName: 'TypeError',
    frameLocations: [expectedLocation],
    appVersion: '1.0.0',
  });
});

test('ignores a message line that looks like a frame', () => {
  const error = createError('Invalid pickup\n    at Rainbow.js:12:1', []);

  expect(createCrashReport(error, '1.0.0').frameLocations).toEqual([]);
});

test('replaces an error name that is not a class name', () => {
  const error = Object.assign(new Error(), { name: '12 Rainbow Street' });

  expect(createCrashReport(error, '1.0.0').errorName).toBe('Error');
});

test('keeps nothing of a thrown string', () => {
  expect(createCrashReport('12 Rainbow Street', '1.0.0')).toEqual({
    errorName: 'NonError',
    frameLocations: [],
    appVersion: '1.0.0',
  });
});

test('keeps at most 12 frames', () => {
  const error = createError('Overflow', Array<string>(50).fill('    at index.bundle:1:2'));

  expect(createCrashReport(error, '1.0.0').frameLocations).toHaveLength(12);
});
