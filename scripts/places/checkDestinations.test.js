import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDestinationCheck, readDestinations } from './checkDestinations.js';

const problemsIn = createDestinationCheck();
const rows = readDestinations();
const [paris, railay, bali] = ['tb-fr-paris', 'tb-th-railay', 'tb-id-bali'].map((id) =>
  rows.find((row) => row.id === id)
);

test('the list holds at least 1,500 destinations, and all pass', () => {
  assert.ok(rows.length >= 1500);
  assert.deepEqual(problemsIn(rows), []);
});

const MISTAKES = [
  ['an id that is no slug', [{ ...paris, id: 'Paris' }], /id: expected a slug/],
  ['an unknown kind', [{ ...railay, kind: 'beach' }], /kind:/],
  ['a latitude that is no number', [{ ...railay, lat: NaN }], /lat:/],
  ['swapped coordinates', [{ ...railay, lat: railay.lng, lng: railay.lat }], /lat:/],
  ['a prominence of 6', [{ ...paris, fame: 6 }], /prominence from 1 to 5/],
  ['an island with no radius', [{ ...bali, radiusKm: 0 }], /radiusKm:/],
  ['a tied island', [{ ...bali, townId: paris.townId }], /only a city/],
  ['a tie to no town', [{ ...paris, townId: 'gn-1' }], /has no town gn-1$/],
  ['a tie across a border', [{ ...paris, countryCode: 'US' }], /Paris is in FR/],
  ['a tie to another name', [{ ...paris, name: 'Lyon' }], /shares no name/],
  ['a tie far away', [{ ...paris, lat: 47.85 }], /lies 11\d km from Paris/],
  ['a missing tie', [{ ...paris, townId: '' }], /should be tied to Paris/],
  ['the wrong country', [{ ...railay, countryCode: 'MY' }], /not in MY/],
  ['a lost minus sign', [{ ...bali, lat: 8.42 }], /at sea/],
  [
    'a village on the ice cap',
    [{ ...railay, countryCode: 'GL', lat: 73, lng: -40 }],
    /from any town/,
  ],
  ['an id used twice', [railay, { ...bali, id: railay.id }], /repeats tb-th-railay/],
  [
    'a town tied twice',
    [paris, { ...paris, id: 'tb-fr-parigi', name: 'Parigi' }],
    /repeats tb-fr-paris/,
  ],
  [
    'a place listed again under its alias',
    [railay, { ...railay, id: 'tb-th-rai-leh', name: 'Rai Leh', aliases: [] }],
    /repeats tb-th-railay/,
  ],
];

for (const [mistake, badRows, message] of MISTAKES) {
  test(`reports ${mistake}`, () => {
    const problems = problemsIn(badRows);
    assert.equal(problems.length, 1);
    assert.match(problems[0], message);
  });
}
