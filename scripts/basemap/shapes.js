import { KM_PER_DEGREE } from '../../core/geo.js';

const SHORTEST_ROUNDED_EDGE = 0.006; // Degrees: about 650 m.
const LONGEST_CORNER_CUT = 0.012;

const edgeLength = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);

function towards(from, to) {
  const share = Math.min(0.25, LONGEST_CORNER_CUT / edgeLength(from, to));
  return from.map((value, axis) => value + (to[axis] - value) * share);
}

/** One pass of Chaikin's corner cutting, only where a corner would show at city zoom. */
export function roundCorners(line) {
  const last = line.length - 1;
  const isRing = last > 2 && edgeLength(line[0], line[last]) === 0;
  const rounded = (isRing ? line.slice(0, last) : line).flatMap((point, index) => {
    const before = line[index === 0 && isRing ? last - 1 : index - 1];
    const after = line[index + 1];
    // Few people zoom in on the polar coasts, which hold a third of the world's corners.
    const isKept = !before || !after || Math.abs(point[0]) === 180 || Math.abs(point[1]) > 62;
    if (isKept) return [point];
    const edges = [edgeLength(point, before), edgeLength(point, after)];
    if (Math.max(...edges) < SHORTEST_ROUNDED_EDGE) return [point];
    return [towards(point, before), towards(point, after)];
  });
  return isRing ? [...rounded, rounded[0]] : rounded;
}

/** Applies `change` to every line or ring of GeoJSON coordinates. */
export function mapLines(coordinates, change) {
  return typeof coordinates[0][0] === 'number'
    ? change(coordinates)
    : coordinates.map((part) => mapLines(part, change));
}

/** The sea's outline visits one point on 180° twice, and clipping it there would flood Vanua Levu. */
export function withoutPinchAt180(ring) {
  const isRepeat = ([x, y], index) =>
    x === 180 && ring.findIndex((point) => point[0] === x && point[1] === y) < index;
  return ring.filter((point, index) => index === ring.length - 1 || !isRepeat(point, index));
}

export function ringAreaKm2(ring) {
  const doubled = ring
    .slice(1)
    .reduce((sum, [x, y], index) => sum + ring[index][0] * y - x * ring[index][1], 0);
  return Math.abs(doubled / 2) * KM_PER_DEGREE ** 2 * Math.cos((ring[0][1] * Math.PI) / 180);
}

/** The lines along which two of `areas` with the same `country` meet, each given once. */
export function innerBorders(areas) {
  const seenEdges = new Set();
  const borders = [];
  for (const { geometry, properties } of areas) {
    mapLines(geometry.coordinates, (ring) => {
      let border = null;
      ring.slice(1).forEach((to, index) => {
        const from = ring[index];
        seenEdges.add(`${properties.country} ${from} ${to}`);
        if (!seenEdges.has(`${properties.country} ${to} ${from}`)) border = null;
        else if (border) border.push(to);
        else borders.push((border = [from, to]));
      });
    });
  }
  return borders;
}
