import { createGroup } from '../../../dev/screens/nodes';
import { parseCardFields } from '../../../test/helpers/parseCard';

describe('pickup time', () => {
  test.each([
    ['يبعُد 7 دقائق', 7],
    ['2.98 دقيقة • 640 متر', 2.98],
    ['7 mins away', 7],
    ['ETA: ~7 min.', 7],
    ['وقت الوصول ٧ د', 7],
    ['دقيقة', 1],
    ['يبعد دقيقة واحدة', 1],
    ['أقل من دقيقة', 1],
    ['<1 min', 1],
    ['less than a minute away', 1],
    ['على بعد دقيقتين', 2],
    ['يبعد ساعة', 60],
    ['ساعة و5 دقائق', 65],
    ['ساعة ودقيقتين', 62],
    ['1 hr, 5 min', 65],
    ['1h 5m', 65],
    ['Pick-up in 7 min', 7],
    ['7 min away • 9 km trip', 7],
    ['4 min 30 sec', 4.5],
    ['30 sec away', 0.5],
    ['5–7 min', 7],
    ['من 5 إلى 7 دقائق', 7],
    ['55 min - 1 hr 5 min', 65],
    ['7 min - 2.1 km', 7],
    ['7 min away • 3 min trip', 7],
  ])('reads %j as %d minutes', (text, expected) => {
    expect(parseCardFields(['JOD 3', text]).pickupMin).toBe(expected);
  });

  test.each([
    ['its own marker', ['3 min trip', '7 min']],
    ['a marker before a separator', ['مدة الرحلة • 3 دقائق', '7 min']],
    ['a label', ['Trip time', '3 min', '7 min']],
    ['the destination label', ['7 min', 'نقطة الوصول', '3 دقيقة']],
  ])('excludes a trip duration by %s', (_name, texts) => {
    expect(parseCardFields(['JOD 3', ...texts]).pickupMin).toBe(7);
  });

  test.each([
    ['two durations without a trip marker', ['3 min away', '7 min']],
    ['only a trip duration', ['3 min trip']],
    ['both markers on one duration', ['Trip 3 min away']],
    ['a countdown', ['12 ثانية']],
    ['a countdown in minutes', ['1 min left']],
    ['a lower bound', ['>5 min']],
    ['an open-ended duration', ['+5 دقائق']],
    ['a time of day', ['4:30 دقيقة']],
    ['an hourly rate', ['9 د.أ / ساعة']],
    ['an address', ['5 Minute Car Wash']],
    ['a unit beside a number in a larger group', ['12', 'دقيقة']],
  ])('reads none from %s', (_name, texts) => {
    expect(parseCardFields(['JOD 3', '2 km', ...texts]).pickupMin).toBeNull();
  });

  test('does not apply a heading to a duration that has its own marker', () => {
    expect(parseCardFields(['JOD 3', 'New ride request', '7 min away']).pickupMin).toBe(7);
  });

  test('joins a number and a unit that are the only children of their parent', () => {
    expect(parseCardFields(['JOD 3', createGroup('12', 'دقيقة')]).pickupMin).toBe(12);
  });
});

describe('distance', () => {
  test.each([
    [['يبعُد 2.4كم'], 2.4],
    [['يبعُد ٧٥٠م'], 0.75],
    [['3 دقيقة • 640 متر'], 0.64],
    [['9 km trip', '2.4 km'], 2.4],
    [['9 km', '2.4 km away'], 2.4],
    [['Trip: 18 min • 9 km', '4 min (2.4 km)'], 2.4],
    [['9 km', '4 min • 2.4 km'], 2.4],
    [['9 km', '2.4 km'], null],
    [['4 min'], null],
  ])('reads %j as %p kilometres', (texts, expected) => {
    expect(parseCardFields(['JOD 3', ...texts]).distanceKm).toBe(expected);
  });
});
