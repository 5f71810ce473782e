import { createButton, createGroup, createIcon } from '../../../dev/screens/nodes';
import { createOfferScreen } from '../../../dev/screens/offerScreens';
import { parseCardFields, parseOfferWindow, parseWindow } from '../../../test/helpers/parseCard';
import { parseScreen } from './parseScreen';
import type { ScreenNode } from './ScreenSnapshot';

function createChain(depth: number): ScreenNode {
  return Array.from({ length: depth - 1 }).reduce<ScreenNode>(child => createGroup(child), {});
}

function createWideTree(nodeCount: number): ScreenNode {
  return { children: Array.from({ length: nodeCount - 1 }, () => ({})) };
}

test.each(['A', 'B'] as const)('reads every field of an App %s offer', source => {
  const screen = parseScreen(createOfferScreen({ source }), 'JOD');

  expect(screen).toHaveProperty('fields', {
    fare: 3.45,
    pickupMin: 4,
    distanceKm: 1.6,
    pickup: 'Abdali Boulevard',
    destination: 'City Mall',
  });
});

describe('screen kind', () => {
  test.each([
    ['a fare without a control label', ['JOD 3', '4 min', 'Start trip']],
    ['control labels without a fare or pickup time', ['New terms', 'Decline', 'Accept']],
    ['a list of past offers', ['JOD 3', '4 min', 'Declined', 'Accepted']],
    ['an acceptance rate', ['JOD 3', 'نسبة القبول', 'نسبة رفض الطلبات']],
    ['an accept test tag alone', ['JOD 3', '4 min', createIcon('card_btn_accept')]],
  ])('is idle for %s', (_name, children) => {
    expect(parseWindow(createGroup(...children))).toEqual({ kind: 'idle' });
  });

  test.each(['رفض', 'Reject Button', 'card_btn_reject'])(
    'is an offer with only the label %j',
    label => {
      expect(parseWindow(createGroup('JOD 3', createIcon(label))).kind).toBe('offer');
    },
  );

  test.each([
    'This ride is no\u00A0longer available.',
    'Request expired',
    'Taken by another driver',
    'العرض لم يعد متاحاً',
    'قَبِل الطلب كابتن آخر',
  ])('is unavailable with the message %j', message => {
    const window = createGroup('JOD 3', '4 min', message, createButton('Accept'));

    expect(parseWindow(window)).toEqual({ kind: 'unavailable' });
  });
});

describe('card', () => {
  test('takes no field from outside the card', () => {
    const window = createGroup('JOD 25', 'Home', createGroup('4 min', createButton('Accept')));

    expect(parseOfferWindow(window).fields).toMatchObject({ fare: null, pickup: '' });
  });

  test('takes no field from another window', () => {
    const windows = [createGroup('JOD 3', '4 min'), createGroup(createButton('Accept'))];

    expect(parseScreen({ source: 'A', windows }, 'JOD')).toHaveProperty('fields.fare', null);
  });
});

describe('limits', () => {
  test('reads 2,000 nodes', () => {
    expect(parseWindow(createWideTree(2000))).toEqual({ kind: 'idle' });
  });

  test('rejects 2,001 nodes', () => {
    expect(() => parseWindow(createWideTree(2001))).toThrow(
      'nodeCount=2001 exceeds MAX_NODE_COUNT=2000',
    );
  });

  test('reads depth 64', () => {
    expect(parseWindow(createChain(64))).toEqual({ kind: 'idle' });
  });

  test('rejects depth 65', () => {
    expect(() => parseWindow(createChain(65))).toThrow('depth=65 exceeds MAX_DEPTH=64');
  });

  test('ignores a text over 500 characters', () => {
    expect(parseCardFields(['JOD 3', '4 min', 'Taj Mall', 'z'.repeat(501)]).destination).toBe('');
  });
});
