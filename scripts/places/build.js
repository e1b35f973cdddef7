// Builds build/places/index.bin from GeoNames, Natural Earth and the project's own list.
import KDBush from 'kdbush';

import { buildDivisions } from './divisions.js';
import { tellNamesakesApart } from './labels.js';
import { buildLandscapes } from './landscapes.js';
import { locatePlaces } from './locate.js';
import { mergePlaces, survivorOf } from './merge.js';
import { readNaturalEarth } from './naturalEarth.js';
import { readOwnList } from './ownList.js';
import { nameRowsOf, packRows, qualifiersOf } from './searchKeys.js';
import { readTowns } from './towns.js';
import { KINDS, encodePlace } from '../../server/places/catalog.js';
import { writeIndex } from '../../server/places/indexFile.js';

// The least prominence that each grade of the own list (1–5) gives, however few people live there.
const FAME_FLOORS = [0, 6, 6.6, 7.3, 8, 8.8];
const SIZE_SHARE = 0.3;
const HAMLET = 3;
const POPULAR_COUNT = 100;

function prominenceOf({ prominence, fame, kind, sharesName }) {
  if (sharesName && !fame) return prominence - 1;
  if (!fame || kind === 'country') return prominence;
  const bySize = SIZE_SHARE * Math.max(0, prominence - HAMLET);
  return Math.max(prominence + fame / 10, FAME_FLOORS[fame] + bySize);
}

/** The best-known destinations, each country's first before any country's second. */
function popularIds(ranked) {
  const seen = new Map();
  const famous = ranked.filter(({ fame, kind }) => fame >= 4 && kind !== 'country');
  return famous
    .map(({ id, fame, countryCode }) => {
      const turn = seen.get(countryCode) ?? 0;
      seen.set(countryCode, turn + 1);
      return { id, order: turn - fame * 2 };
    })
    .sort((a, b) => a.order - b.order)
    .slice(0, POPULAR_COUNT)
    .map(({ id }) => id);
}

function packRecords(places, countries) {
  const lines = places.map((place) =>
    encodePlace({ ...place, qualifiers: qualifiersOf(place, countries) })
  );
  const recordStarts = new Uint32Array(lines.length + 1);
  lines.forEach((line, i) => (recordStarts[i + 1] = recordStarts[i] + Buffer.byteLength(line)));
  return { records: new TextEncoder().encode(lines.join('')), recordStarts };
}

function packTree(places) {
  const tree = new KDBush(places.length, 32, Float32Array);
  for (const { lng, lat } of places) tree.add(lng, lat);
  return new Uint8Array(tree.finish().data);
}

const naturalEarth = readNaturalEarth();
const towns = readTowns();
const areas = [...buildDivisions(naturalEarth, towns), ...buildLandscapes(naturalEarth)];
const ownList = readOwnList(naturalEarth);
mergePlaces({ towns, areas, ownList });

const entries = [...towns, ...areas, ...ownList].filter((entry) => !entry.isUnnamed);
const places = entries.filter((entry) => !entry.mergedInto);
const ownAreas = ownList.filter(({ kind }) => kind !== 'city');
const { shapes, outlines } = locatePlaces(places, { areas: [...areas, ...ownAreas], towns });

for (const place of places) place.prominence = prominenceOf(place);
tellNamesakesApart(places);
places.sort((a, b) => !!a.isUnlisted - !!b.isUnlisted || b.prominence - a.prominence);
places.forEach((place, rank) => (place.rank = rank));
const listed = places.filter((place) => !place.isUnlisted);
const countries = Object.fromEntries(
  places.filter(({ kind }) => kind === 'country').map((place) => [place.countryCode, place.name])
);
const names = packRows(nameRowsOf(listed));
const ids = packRows(entries.map((entry) => [entry.id, survivorOf(entry).rank]));

await writeIndex(
  { listed: listed.length, countries, shapes, popular: popularIds(listed) },
  {
    ...packRecords(places, countries),
    ...outlines,
    kinds: Uint8Array.from(places, ({ kind }) => KINDS.indexOf(kind)),
    lats: Float32Array.from(places, ({ lat }) => lat),
    lngs: Float32Array.from(places, ({ lng }) => lng),
    prominences: Float32Array.from(places, ({ prominence }) => prominence),
    tree: packTree(listed),
    idLetters: ids.table[0],
    idStarts: ids.table[1],
    idRanks: ids.ranks,
    nameLetters: names.table[0],
    nameStarts: names.table[1],
    nameRanks: names.ranks,
    nameTypes: names.types,
  }
);
console.log(`Indexed ${listed.length} places under ${names.ranks.length} names.`);
