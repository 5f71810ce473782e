import { readFileSync } from 'node:fs';
import { parseScreen } from '../../src/domain/parsing/parseScreen';
import { parseSnapshot } from '../../src/domain/parsing/parseSnapshot';
import {
  MAX_DEPTH,
  MAX_NODE_COUNT,
  MAX_TEXT_LENGTH,
} from '../../src/domain/parsing/ScreenSnapshot';
import { findMatches, KOTLIN_DIRECTORY } from './readProjectFiles';

// SnapshotJsonTest.kt asserts that Kotlin writes exactly this file.
const FIXTURE_PATH = 'android/app/src/test/resources/offer-snapshot.json';

test('the parser reads the offer that Kotlin writes', () => {
  const json = readFileSync(FIXTURE_PATH, 'utf8');

  const screen = parseScreen(parseSnapshot(json), 'JOD');

  expect(screen).toMatchObject({
    kind: 'offer',
    fields: {
      fare: 3.2,
      pickupMin: 4,
      distanceKm: 0.82,
      pickup: 'مجمع "الشمال"',
      destination: 'الدوار السابع',
    },
    acceptControl: {
      nodePath: [0, 5],
      expectedTexts: [
        { nodePath: [0, 5, 0], text: 'قبول العرض' },
        { nodePath: [0, 0], text: '\u200EJOD 3.20' },
        { nodePath: [0, 2], text: 'يبعُد 4 دقائق' },
      ],
    },
  });
});

test.each(Object.entries({ MAX_NODE_COUNT, MAX_DEPTH, MAX_TEXT_LENGTH }))(
  "Kotlin has the parser's %s",
  (name, expected) => {
    const pattern = new RegExp(`const val ${name} = (\\d+)`, 'g');

    expect(findMatches(KOTLIN_DIRECTORY, '.kt', pattern)).toEqual([[String(expected)]]);
  },
);
