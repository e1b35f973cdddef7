// States, the groups that they form, and countries.
import { commonest, groupBy, maxBy, sumBy } from './collections.js';
import { circleOf, outlineOf } from './shapes.js';
import { distanceKm } from '../../core/geo.js';
import { createAreaFinder } from '../../server/places/areas.js';
import { keyOf, wordsOf } from '../../server/places/names.js';
import { packOutlines } from '../../server/places/outlines.js';

const englishNames = new Intl.DisplayNames('en', { type: 'region' });
const COUNTRY_NAMES = {
  CD: 'DR Congo',
  CG: 'Republic of the Congo',
  HK: 'Hong Kong',
  MM: 'Myanmar',
  MO: 'Macau',
  PS: 'Palestine',
};
const COUNTRY_ALIASES = {
  AE: ['UAE', 'Emirates'],
  BA: ['Bosnia'],
  CI: ['Ivory Coast'],
  CV: ['Cabo Verde'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Britain', 'Great Britain'],
  KR: ['Korea'],
  MK: ['Macedonia'],
  MM: ['Burma'],
  NL: ['Holland'],
  NZ: ['Aotearoa', 'NZ'],
  SZ: ['Swaziland'],
  TL: ['East Timor'],
  TR: ['Turkey'],
  US: ['USA', 'US', 'America'],
  VA: ['Vatican'],
};

// Here Natural Earth's "states" are provinces, and people name the level above them.
const GROUPED_COUNTRIES = ['BE', 'ES', 'FR', 'GB', 'IT', 'JP', 'PH'];
const BORDER_ERROR_KM = 7;
const CLEAR_MAJORITY = 0.75;

export const namesOf = ({ name, english, aliases }) => ({
  name: english || name,
  aliases: [name].filter(Boolean),
  foreignNames: aliases,
  codes: [],
});

const populationOf = (towns) => sumBy(towns, (town) => town.population);
const prominenceFor = (towns) => 1.5 + 0.72 * Math.log10(populationOf(towns) + 1000);

function toState(row) {
  const centre = { lat: row.lat, lng: row.lng };
  return {
    ...namesOf(row),
    ...outlineOf(row.polygons, centre),
    id: `ne-${row.id}`,
    kind: 'region',
    type: row.type,
    group: row.group,
    countryCode: row.countryCode,
    localCodes: [row.postal, row.code?.split('-')[1]].filter((code) => /^[A-Z]+$/.test(code)),
    isState: true,
    parents: [],
  };
}

const townsByState = (towns) => groupBy(towns, (town) => town.state ?? []);

/**
 * Outlines put towns near a border on the wrong side. GeoNames knows each town's country and
 * division, so a town moves to a state next to it whose other towns share those.
 */
function placeTowns(states, towns) {
  const { stateNear } = createAreaFinder(states, packOutlines(states));
  for (const town of towns) town.state = states[stateNear(town)?.found];
  for (const [state, own] of townsByState(towns)) {
    const codes = own.map((town) => town.countryCode);
    if (!codes.includes(state.countryCode) || commonest(codes, CLEAR_MAJORITY)) {
      state.countryCode = commonest(codes);
    }
    const divisions = own.map((town) => town.division);
    state.division = commonest(divisions, CLEAR_MAJORITY);
  }
  for (const town of towns) {
    if (town.state?.division === town.division) continue;
    const isOwn = (shape) => states[shape].division === town.division;
    const sameDivision = stateNear(town, isOwn, BORDER_ERROR_KM);
    if (sameDivision) town.state = states[sameDivision.found];
    else if (town.state?.countryCode !== town.countryCode) {
      const isHome = (shape) => states[shape].countryCode === town.countryCode;
      town.state = states[stateNear(town, isHome)?.found];
    }
  }
}

/** GeoNames' name for a division is the more current one, where both mean the same towns. */
function describe(area, towns, townsByRegion) {
  area.prominence = prominenceFor(towns);
  const labels = towns.map((town) => town.region);
  const region = commonest(labels, CLEAR_MAJORITY);
  const namesakes = townsByRegion.get(area.countryCode + region);
  if (!region || towns.length < namesakes.length * CLEAR_MAJORITY) return;
  area.aliases.push(area.name);
  area.name = region;
}

function groupStates(states) {
  const grouped = states.filter((s) => s.group && GROUPED_COUNTRIES.includes(s.countryCode));
  const groups = groupBy(grouped, (state) => `${state.countryCode} ${state.group}`);
  return [...groups]
    .filter(([, members]) => members.length > 1)
    .map(([label, members]) => {
      const polygons = members.flatMap((state) => state.polygons);
      const centre = maxBy(members, (a) => -sumBy(members, (b) => distanceKm(a, b) ** 2));
      const group = {
        ...namesOf({ name: members[0].group, aliases: [] }),
        ...outlineOf(polygons, centre),
        id: `ne-${wordsOf(label).join('-')}`,
        kind: 'region',
        countryCode: members[0].countryCode,
        polygons: [],
        members,
        parents: [],
      };
      for (const state of members) state.parents.push(group);
      return group;
    });
}

function toCountry(code, row, states, towns) {
  const name = COUNTRY_NAMES[code] ?? englishNames.of(code).replace('&', 'and');
  const capital = maxBy(towns, (town) => (town.isCapital ? Infinity : town.population));
  const { language } = new Intl.Locale('und', { region: code }).maximize();
  const ownName = new Intl.DisplayNames(language, { type: 'region' }).of(code);
  const polygons = states.flatMap((state) => state.polygons);
  const country = {
    ...(polygons.length > 0 ? outlineOf(polygons, row ?? capital) : circleOf(capital, 25)),
    id: `ne-${code.toLowerCase()}`,
    kind: 'country',
    name,
    aliases: [ownName, row?.english, ...(COUNTRY_ALIASES[code] ?? [])].filter(Boolean),
    foreignNames: row ? [row.name, ...row.aliases] : [],
    codes: [code, row?.code3].filter((value) => /^[A-Z]+$/.test(value)),
    countryCode: code,
    timeZone: capital?.timeZone,
    prominence: 5 + 0.5 * Math.log10((row?.population ?? populationOf(towns)) + 100),
    polygons: [],
    parents: [],
  };
  for (const state of states) state.parents.push(country);
  return country;
}

/** Also sets each town's `state`. */
export function buildDivisions(naturalEarth, towns) {
  const allStates = naturalEarth.states.map(toState);
  placeTowns(allStates, towns);
  const states = allStates.filter((state) => /^[A-Z]{2}$/.test(state.countryCode));
  const groups = groupStates(states);

  const ownTowns = townsByState(towns);
  const townsByRegion = groupBy(towns, (town) => town.countryCode + town.region);
  for (const area of [...states, ...groups]) {
    const own = (area.members ?? [area]).flatMap((state) => ownTowns.get(state) ?? []);
    describe(area, own, townsByRegion);
    area.isUnnamed = !keyOf(area.name ?? '');
  }

  const rows = new Map(naturalEarth.countries.map((row) => [row.code, row]));
  const statesOf = groupBy(states, (state) => state.countryCode);
  const townsOf = groupBy(towns, (town) => town.countryCode);
  const countries = [...new Set([...statesOf.keys(), ...townsOf.keys()])].map((code) =>
    toCountry(code, rows.get(code), statesOf.get(code) ?? [], townsOf.get(code) ?? [])
  );
  return [...countries, ...groups, ...states];
}
