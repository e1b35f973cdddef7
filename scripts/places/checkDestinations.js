// Checks the model-written rows of destinations/*.tsv against GeoNames and Natural Earth.
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

import { groupBy, maxBy } from './collections.js';
import { readNaturalEarth } from './naturalEarth.js';
import { readOwnList } from './ownList.js';
import { finderOf } from './shapes.js';
import { readTowns } from './towns.js';
import { distanceKm } from '../../core/geo.js';
import { foldText } from '../../core/text.js';
import { probeAround } from '../../server/places/outlines.js';

const TIED_KM = 1;
const SAME_TOWN_KM = 10;
const SAME_AREA_KM = 25;
const SHORE_KM = 4;
const OFFSHORE_KM = { city: 30, island: 120, region: 120 };
const REMOTEST_KM = 250;

const anyPlace = z.looseObject({
  id: z.string().regex(/^tb-[a-z]{2}(-[a-z0-9]+)+$/, 'expected a slug like tb-in-palolem'),
  name: z.string().trim().min(1),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  radiusKm: z.number().min(1).max(1500),
  fame: z.literal([1, 2, 3, 4, 5], 'expected a prominence from 1 to 5'),
});
const placeSchema = z.discriminatedUnion('kind', [
  anyPlace.extend({ kind: z.literal('city') }),
  anyPlace.extend({
    kind: z.enum(['island', 'region']),
    townId: z.literal('', 'only a city is tied to a town'),
  }),
]);

/** With no coasts to take, every place keeps the centre and radius of its row. */
export const readDestinations = () => readOwnList({ landmasses: [] });

const spellingOf = (name) =>
  foldText(name)
    .replace(/\b(saint|sankt)\b/g, 'st')
    .replace(/[^\p{L}\p{N}]|ʻ/gu, '');
const spellingsOf = ({ name, aliases, foreignNames = [] }) => [
  ...new Set([name, ...aliases, ...foreignNames].map(spellingOf)),
];
const sharesName = (a, b) => spellingsOf(a).some((name) => spellingsOf(b).includes(name));

function tieProblem(place, town) {
  if (!town) return `GeoNames has no town ${place.townId}`;
  if (town.countryCode !== place.countryCode) return `${town.name} is in ${town.countryCode}`;
  if (!sharesName(place, town)) return `shares no name with ${town.name}`;
  const km = distanceKm(place, town);
  return km > TIED_KM ? `lies ${Math.round(km)} km from ${town.name}` : undefined;
}

function positionProblem(place, countryTowns, statesAt) {
  const nearest = maxBy(countryTowns, (town) => -distanceKm(place, town));
  if (!nearest) return `GeoNames has no town in ${place.countryCode}`;
  const townKm = distanceKm(place, nearest) - place.radiusKm;
  const ownState = (point) => statesAt(point).find((s) => s.countryCode === place.countryCode);

  if (!probeAround(place, SHORE_KM + place.radiusKm, ownState)) {
    // The outlines omit lakes and small islands, and file some territories (Réunion) under
    // their parent country, so the nearest town decides.
    const [state] = statesAt(place);
    const sameState = (point) => statesAt(point).find((other) => other === state);
    const isAbroad = state && !probeAround(nearest, SHORE_KM, sameState);
    if (townKm > (isAbroad ? SHORE_KM : OFFSHORE_KM[place.kind])) {
      return `lies ${state ? `in ${state.countryCode}` : 'at sea'}, not in ${place.countryCode}`;
    }
  }
  if (place.kind !== 'island' && townKm > REMOTEST_KM) {
    return `lies ${Math.round(townKm)} km from any town`;
  }

  const isTwin = (town) =>
    distanceKm(place, town) < SAME_TOWN_KM && spellingOf(town.name) === spellingOf(place.name);
  const twin = place.kind === 'city' && countryTowns.find(isTwin);
  return twin ? `should be tied to ${twin.name} (${twin.id})` : undefined;
}

function repeatProblems(places) {
  const repeats = (keysOf, isSame = () => true) =>
    [...groupBy(places, keysOf).values()].flatMap((group) =>
      group.flatMap((place, i) =>
        group
          .slice(0, i)
          .filter((earlier) => isSame(place, earlier))
          .map((earlier) => `${place.id}: repeats ${earlier.id}`)
      )
    );
  return new Set([
    ...repeats((place) => place.id),
    ...repeats((place) => place.townId || []),
    // A town may share its name with the island or park around it.
    ...repeats(spellingsOf, (a, b) => a.kind === b.kind && distanceKm(a, b) < SAME_AREA_KM),
  ]);
}

/** Returns a function that lists what is wrong with the given rows, one line for each problem. */
export function createDestinationCheck() {
  // Towns with no GeoNames id cannot be tied to.
  const towns = readTowns().filter((town) => /^gn-\d+$/.test(town.id));
  const townsById = new Map(towns.map((town) => [town.id, town]));
  const townsByCountry = groupBy(towns, (town) => town.countryCode);
  const statesAt = finderOf(readNaturalEarth().states);

  const problemOf = (place) =>
    place.townId
      ? tieProblem(place, townsById.get(place.townId))
      : positionProblem(place, townsByCountry.get(place.countryCode) ?? [], statesAt);

  return function problemsIn(rows) {
    const problems = [];
    const places = [];
    for (const row of rows) {
      const { data: place, error } = placeSchema.safeParse(row);
      const problem = error
        ? error.issues.map(({ path, message }) => `${path}: ${message}`).join('; ')
        : problemOf(place);
      if (problem) problems.push(`${row.id}: ${problem}`);
      if (place) places.push(place);
    }
    return [...problems, ...repeatProblems(places)];
  };
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const rows = readDestinations();
  const problems = createDestinationCheck()(rows);
  for (const problem of problems) console.error(problem);
  console.log(`${rows.length} destinations, ${problems.length} problems`);
  process.exitCode = problems.length ? 1 : 0;
}
