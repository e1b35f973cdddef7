import { project, WORLD_POINTS } from '../../../core/camera.js';
import { boxContains } from '../../../core/geo.js';

export const MOST_PINS = 500;
const CELL_POINTS = 32;

const widen = (box, [west, south, east, north]) => [
  Math.min(box[0], west),
  Math.min(box[1], south),
  Math.max(box[2], east),
  Math.max(box[3], north),
];

/** Cells around the world: 32 points wide at `zoom`, or wider if `bbox` would hold too many. */
function cellsAcross([west, south, east, north], zoom) {
  const [from, to] = [project({ lat: north, lng: west }), project({ lat: south, lng: east })];
  const width = to.x - from.x + (east < west ? 1 : 0);
  let across = (WORLD_POINTS / CELL_POINTS) * 2 ** Math.floor(zoom);
  while ((width * across + 2) * ((to.y - from.y) * across + 2) > MOST_PINS) across /= 2;
  return across;
}

function groupOf(tallies, places) {
  const busiest = tallies.reduce((best, tally) => (tally.count > best.count ? tally : best));
  const place = places.get(busiest.placeId);
  const { lat, lng } = place && boxContains(busiest.bbox, place) ? place : busiest.first;
  const count = tallies.reduce((sum, tally) => sum + tally.count, 0);
  if (count === 1) return { ...busiest.first, placeName: place?.name };
  const bbox = tallies.map((tally) => tally.bbox).reduce(widen);
  return { lat, lng, count, bbox, placeName: place?.name, spansPlaces: tallies.length > 1 };
}

/**
 * Sums spots (`{lat, lng, x, y, placeId, count}`, with `x` and `y` from `project`) into at most
 * 500 groups, each standing on its busiest destination. The grid is fixed to the world, so groups
 * hold still while the map is dragged.
 */
export function groupSpots(spots, { bbox, zoom }, places) {
  const across = cellsAcross(bbox, zoom);
  const cells = new Map();
  for (const spot of spots) {
    const { lat, lng, placeId } = spot;
    const cell = Math.floor(spot.y * across) * (across + 1) + Math.floor(spot.x * across);
    let byPlace = cells.get(cell);
    if (!byPlace) cells.set(cell, (byPlace = new Map()));
    let tally = byPlace.get(placeId);
    if (!tally) {
      byPlace.set(
        placeId,
        (tally = { placeId, first: spot, count: 0, bbox: [lng, lat, lng, lat] })
      );
    }
    tally.count += spot.count;
    if (!boxContains(tally.bbox, spot)) tally.bbox = widen(tally.bbox, [lng, lat, lng, lat]);
  }
  return [...cells.values()].map((byPlace) => groupOf([...byPlace.values()], places));
}
