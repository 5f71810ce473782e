import {
  createButton,
  createClickableGroup,
  createGroup,
  createText,
} from '../../../dev/screens/nodes';
import { parseOfferWindow } from '../../../test/helpers/parseCard';

const DETAILS = ['JOD 3', '4 min', 'Rainbow Street', 'Taj Mall'];

test.each([
  'ACCEPT',
  'Accept ride',
  'قبول المشوار',
  'قَبـول',
  'Accept (9s)',
  'Accept • 0:09',
  'قبول (٩ ثواني)',
])('finds the control labelled %j', label => {
  const screen = parseOfferWindow(createGroup(...DETAILS, createButton(label)));

  expect(screen.acceptControl?.nodePath).toEqual([0, 4]);
});

test.each([
  ['is the only clickable node', createClickableGroup(createGroup('Accept'))],
  ['also holds a countdown', createClickableGroup('Accept', '9 seconds left')],
  ['also holds a hint', createClickableGroup('Accept', 'Tap once')],
  ['repeats the label', { ...createClickableGroup('Accept'), contentDescription: 'Accept' }],
])('targets an ancestor that %s', (_name, control) => {
  const screen = parseOfferWindow(createGroup(...DETAILS, control));

  expect(screen.acceptControl?.nodePath).toEqual([0, 4]);
});

test('lists the label, fare and pickup-time nodes for the stale check', () => {
  const screen = parseOfferWindow(
    createGroup(createGroup('JOD', '3'), '4 min', createButton('Accept')),
  );

  expect(screen.acceptControl?.expectedTexts).toEqual([
    { nodePath: [0, 2], text: 'Accept' },
    { nodePath: [0, 0, 0], text: 'JOD' },
    { nodePath: [0, 0, 1], text: '3' },
    { nodePath: [0, 1], text: '4 min' },
  ]);
});

test.each([
  ['a swipe control', [...DETAILS, createButton('Swipe to accept')]],
  ['a disabled button', [...DETAILS, { ...createButton('Accept'), enabled: false }]],
  [
    'a disabled label',
    [...DETAILS, createClickableGroup({ ...createText('Accept'), enabled: false })],
  ],
  ['a label without a clickable node', [...DETAILS, 'Accept']],
  ['two accept buttons', [...DETAILS, createButton('Accept'), createButton('قبول')]],
  [
    'a control that holds the only address',
    ['Comfort', 'JOD 3', '4 min', createClickableGroup('Taj Mall', 'Accept')],
  ],
  ['a clickable card', [createClickableGroup(...DETAILS, 'Accept')]],
  ['a control that holds the fare', ['4 min', createClickableGroup('JOD 3', 'Accept')]],
  [
    'a control that holds the addresses',
    ['JOD 3', '4 min', createClickableGroup('Rainbow Street', 'Taj Mall', 'Accept')],
  ],
  [
    'a control that holds the decline label',
    [...DETAILS, createClickableGroup('Reject', 'Accept')],
  ],
])('finds no control in %s', (_name, children) => {
  const screen = parseOfferWindow(createGroup(...children, createButton('Decline')));

  expect(screen.acceptControl).toBeNull();
});
