import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxAround, boxContains, distanceKm, snapToGrid, WORLD_BOX, wrapBox } from './geo.js';

const between = (min, max) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const point = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 2000 });

test('distances match known ones, also across 180°', () => {
  const paris = { lat: 48.8566, lng: 2.3522 };
  assert.equal(Math.round(distanceKm(paris, { lat: 51.5074, lng: -0.1278 })), 344);
  assert.equal(Math.round(distanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })), 111);
  assert.equal(Math.round(distanceKm({ lat: 90, lng: 0 }, { lat: -90, lng: 0 })), 20015);
});

test('the box around a circle holds every point of the circle', () => {
  holds(point, point, (centre, other) =>
    boxContains(boxAround(centre, distanceKm(centre, other) + 0.001), other)
  );
});

test('a box across 180° holds both sides and nothing between', () => {
  const box = wrapBox([170, -10, 190, 10]);
  assert.deepEqual(box, [170, -10, -170, 10]);
  const inside = [175, -175, 0].map((lng) => boxContains(box, { lat: 0, lng }));
  assert.deepEqual(inside, [true, true, false]);
});

test('a box of 360° or more is the world', () => {
  assert.deepEqual(wrapBox([-200, -95, 160, 95]), WORLD_BOX);
});

test('snapping moves a position by under 1 km, and only once', () => {
  holds(point, (position) => {
    const snapped = snapToGrid(position);
    assert.ok(distanceKm(position, snapped) < 1);
    assert.deepEqual(snapToGrid(snapped), snapped);
  });
});

test('neighbours share a grid point', () => {
  assert.deepEqual(
    snapToGrid({ lat: 38.7201, lng: -9.1401 }),
    snapToGrid({ lat: 38.7223, lng: -9.1422 })
  );
});
