import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

export const NATURAL_EARTH_FILE = new URL('data/naturalEarth.json.br', import.meta.url);
const STEPS_PER_DEGREE = 1000;

/** `[[lng, lat], …]` as whole steps from the previous point, which compress well. */
export function packRing(points) {
  const steps = points.flatMap((point) => point.map((v) => Math.round(v * STEPS_PER_DEGREE)));
  return steps.map((step, i) => step - (steps[i - 2] ?? 0));
}

function unpackRing(deltas) {
  const position = [0, 0];
  return Float32Array.from(deltas, (delta, i) => (position[i % 2] += delta) / STEPS_PER_DEGREE);
}

/** A polygon is a list of rings, the outer one first; a ring is `[lng, lat, lng, lat, …]`. */
export function readNaturalEarth() {
  const data = JSON.parse(brotliDecompressSync(readFileSync(NATURAL_EARTH_FILE)));
  const unpack = (polygons) => polygons.map((rings) => rings.map(unpackRing));
  for (const row of [...data.states, ...data.regions, ...data.lakes]) {
    row.polygons = unpack(row.polygons);
  }
  return { ...data, landmasses: unpack(data.landmasses) };
}
