import { parseOptions } from './parseOptions';

test.each([
  [[], ['en-light', 'en-dark', 'ar-light', 'ar-dark']],
  [['--variant=ar'], ['ar-light', 'ar-dark']],
  [['--variant=dark'], ['en-dark', 'ar-dark']],
  [
    ['--variant=en-light', '--variant=ar-dark'],
    ['en-light', 'ar-dark'],
  ],
])('the arguments %j select the variants %j', (args, expectedNames) => {
  expect(parseOptions(args).variants.map(({ name }) => name)).toEqual(expectedNames);
});

test('an unknown variant is an error', () => {
  expect(() => parseOptions(['--variant=fr'])).toThrow('filter=fr matches nothing');
});

test('a small window has its own output directory', () => {
  expect(parseOptions(['--small'])).toMatchObject({
    viewport: { width: 320, height: 640 },
    outputDirectory: 'build/screenshots-small',
  });
});
