import { createButton, createGroup, createIcon } from '../../../dev/screens/nodes';
import { parseCardFields } from '../../../test/helpers/parseCard';

const PICKUP = 'دوار الداخلية';
const DESTINATION = 'Taj Mall';

test.each([
  [
    'after icons',
    ['Comfort', createIcon('Pick Up Icon'), PICKUP, createIcon('Destination  Icon'), DESTINATION],
  ],
  [
    'after test tags',
    [
      createIcon('card_icon_pickup'),
      PICKUP,
      createIcon('card_divider'),
      createIcon('card_icon_dropoff'),
      DESTINATION,
    ],
  ],
  [
    'after Arabic labels',
    [createGroup('نقطة الإنطلاق', PICKUP), createGroup('نقطة الوصول', DESTINATION)],
  ],
  ['after labels and before a note', ['From', PICKUP, 'To:', DESTINATION, 'Call on arrival']],
  ['after a pickup label alone', ['Pickup', PICKUP, DESTINATION]],
  ['without labels, after a service name', ['Comfort', PICKUP, DESTINATION]],
  ['without labels, before a rating', [PICKUP, DESTINATION, '4.9 ★', 'Cash']],
  ['without labels, before an icon', [PICKUP, DESTINATION, createIcon('Rider photo')]],
  ['without labels, before another button', [PICKUP, DESTINATION, createButton('Details')]],
  ['without labels, before a countdown', [PICKUP, DESTINATION, 'ينتهي خلال 12 ثانية']],
  ['from descriptions', [createIcon(PICKUP), createIcon(DESTINATION)]],
  ['with surrounding white space', [` ${PICKUP}\n`, `${DESTINATION} `]],
])('reads both addresses %s', (_name, children) => {
  const fields = parseCardFields(['JOD 3', '4 min', ...children]);

  expect(fields).toMatchObject({ pickup: PICKUP, destination: DESTINATION });
});

test('reads a single address as the pickup', () => {
  const fields = parseCardFields([createGroup('Comfort'), 'JOD 3', '4 min', PICKUP]);

  expect(fields).toMatchObject({ pickup: PICKUP, destination: '' });
});

test('does not read a clickable map as an address', () => {
  const map = { ...createIcon('Google Map'), clickable: true };

  expect(parseCardFields(['JOD 3', '4 min', map]).pickup).toBe('');
});

test('leaves the pickup empty when only the destination label has an address', () => {
  const fields = parseCardFields(['Comfort', 'JOD 3', '4 min', 'From', 'To', DESTINATION]);

  expect(fields).toMatchObject({ pickup: '', destination: DESTINATION });
});

test.each([
  'شارع 100 متر',
  'Dinar Exchange 3',
  'كيلو 14',
  '7th Circle',
  '31.9539, 35.9106',
  'Accept Trading Co',
])('reads %j as an address', address => {
  expect(parseCardFields(['JOD 3', '4 min', address, DESTINATION]).pickup).toBe(address);
});
