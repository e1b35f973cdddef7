import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  boxAroundBoxes,
  boxOfCamera,
  boxWidth,
  cameraForBox,
  MAX_ZOOM,
  offsetFromCentre,
  ringAround,
  zoomedBy,
} from './camera.js';
import { boxAround, boxContains, distanceKm, WORLD_BOX, wrapLongitude } from './geo.js';

const between = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
const points = fc.record({ lat: between(-70, 70), lng: between(-180, 180) });
const cameras = fc.record({ lat: between(-60, 60), lng: between(-180, 180), zoom: between(3, 16) });
const sizes = fc.record({ width: between(320, 1400), height: between(400, 1000) });
const PHONE = { width: 390, height: 700 };
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 4 });
const close = (a, b) => assert.ok(Math.abs(a - b) < 1e-5, `${a} is not ${b}`);

test('fitting what a camera shows gives the same camera, also across 180°', () => {
  holds(cameras, sizes, (camera, size) => {
    const fitted = cameraForBox(boxOfCamera(camera, size), size);
    close(fitted.lat, camera.lat);
    close(wrapLongitude(fitted.lng - camera.lng), 0);
    close(fitted.zoom, camera.zoom);
  });
});

test('a fitted box stays clear of the search box and the sheet', () => {
  const insets = { top: 120, bottom: 60, sides: 24 };
  holds(points, between(1, 900), sizes, (centre, km, size) => {
    const [west, south, east, north] = boxAround(centre, km);
    const camera = cameraForBox([west, south, east, north], size, { insets });
    const topLeft = offsetFromCentre({ lat: north, lng: west }, camera);
    const bottomRight = offsetFromCentre({ lat: south, lng: east }, camera);
    assert.ok(Math.max(-topLeft.x, bottomRight.x) <= size.width / 2 - insets.sides + 0.01);
    assert.ok(-topLeft.y <= size.height / 2 - insets.top + 0.01);
    assert.ok(bottomRight.y <= size.height / 2 - insets.bottom + 0.01);
  });
});

test('a view over Fiji crosses 180° and a wide one is the whole world', () => {
  const fiji = boxOfCamera({ lat: -17, lng: 179.5, zoom: 6 }, PHONE);
  assert.ok(boxContains(fiji, { lat: -17, lng: -179.5 }));
  assert.ok(!boxContains(fiji, { lat: -17, lng: 0 }));
  assert.deepEqual(
    boxOfCamera({ lat: 0, lng: 9, zoom: 0 }, { width: 900, height: 600 }),
    WORLD_BOX
  );
});

test('one point is fitted at the closest zoom, and zooming stops at both ends', () => {
  const camera = cameraForBox([10, 20, 10, 20], PHONE);
  assert.equal(camera.zoom, MAX_ZOOM);
  assert.equal(zoomedBy(camera, 1).zoom, MAX_ZOOM);
  assert.equal(zoomedBy(camera, -99).zoom, 0);
});

test('neighbours on both sides of 180° get a narrow box', () => {
  const box = boxAroundBoxes([
    [179, -17, 179, -17],
    [-179, -16, -178, -15],
  ]);
  assert.deepEqual(box, [179, -17, -178, -15]);
  assert.equal(boxWidth(box), 3);
});

test('every corner of a ring is the radius away', () => {
  holds(points, between(1, 100), (centre, km) => {
    for (const [lng, lat] of ringAround(centre, km, 12))
      close(distanceKm(centre, { lat, lng }), km);
  });
});
