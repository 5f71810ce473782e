import { createOffer } from '../../../test/helpers/createOffer';
import { getTranslator } from '../../i18n/i18n';
import { formatRideSpeech } from './formatRideSpeech';

test.each([
  ['en', 3.45, 'JOD', '3 dinars and 45 piastres. Ride accepted.'],
  ['en', 1, 'JOD', '1 dinar. Ride accepted.'],
  ['en', 0.95, 'JOD', '95 piastres. Ride accepted.'],
  ['en', 2.125, 'JOD', '2 dinars and 125 fils. Ride accepted.'],
  ['en', 25.5, 'SAR', '25 riyals and 50 halalas. Ride accepted.'],
  ['ar', 3.45, 'JOD', '3 دنانير و45 قرشاً. تم قبول الرحلة.'],
  ['ar', 2.05, 'JOD', 'ديناران و5 قروش. تم قبول الرحلة.'],
  ['ar', 25, 'SAR', '25 ريالاً. تم قبول الرحلة.'],
] as const)('in %s, speaks %d %s in units', (language, fare, currency, expected) => {
  const offer = createOffer({ fare, currency, pickupMin: null, pickup: '', destination: '' });

  expect(formatRideSpeech(getTranslator(language), offer)).toBe(expected);
});

test('speaks an address that looks like a template as plain text', () => {
  const offer = createOffer({ pickup: '$t(speech.sum) {{fare}} & Co' });

  expect(formatRideSpeech(getTranslator('en'), offer)).toContain(
    'From $t(speech.sum) {{fare}} & Co.',
  );
});
