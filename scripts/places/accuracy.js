// Scores the place search on a file of cases. See docs/places.md for its columns.
import { readFileSync } from 'node:fs';

import { distanceKm } from '../../core/geo.js';
import { loadPlaces } from '../../server/places/index.js';

const AREA_CASES = ['region', 'country'];
const LOOK_DEPTH = 10;

const [path] = process.argv.slice(2);
if (!path) {
  console.error('Usage: node scripts/places/accuracy.js <cases.tsv>');
  process.exit(2);
}

const places = await loadPlaces();
const [, ...lines] = readFileSync(path, 'utf8').trimEnd().split(/\r?\n/);
const results = lines.map((line) => {
  const [query, lat, lng, toleranceKm, topN, kind] = line.split('\t');
  const found = places.search(query, { limit: LOOK_DEPTH });
  const position = found.findIndex(
    (place) =>
      distanceKm(place, { lat: Number(lat), lng: Number(lng) }) <= Number(toleranceKm) &&
      !(AREA_CASES.includes(kind) && place.kind === 'city')
  );
  return { query, first: found[0], rank: position + 1 || Infinity, wanted: Number(topN) };
});

for (const { query, first, rank, wanted } of results.filter((one) => one.rank > one.wanted)) {
  const label = first && [first.name, first.region, first.country].filter(Boolean).join(', ');
  const reached = rank === Infinity ? `not in the top ${LOOK_DEPTH}` : `rank ${rank}`;
  console.log(`miss: ${query} (${reached}, wanted ${wanted}); first: ${label ?? 'nothing'}`);
}

function report(title, passes) {
  const count = results.filter(passes).length;
  const percent = ((100 * count) / results.length).toFixed(1);
  console.log(`${title}: ${count} of ${results.length} (${percent}%)`);
}
report('First', ({ rank }) => rank === 1);
report('Stated rank', ({ rank, wanted }) => rank <= wanted);
report('Top 5', ({ rank }) => rank <= 5);
