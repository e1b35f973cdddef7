import { groupBy } from './collections.js';
import { packKeys } from '../../server/places/keyTable.js';
import { coreOf, isGeneric, keyOf, spellingsOf, wordsOf } from '../../server/places/names.js';
import { NAME_TYPES } from '../../server/places/scoring.js';

const TYPE = Object.fromEntries(Object.keys(NAME_TYPES).map((name, number) => [name, number]));
// Only places this prominent are found by their last words ("Vegas") or an airport code.
const WELL_KNOWN = 5.3;

const spellOutUmlauts = (name) => name.replace(/[äöüø]/gi, '$&e');

/** Every key that finds the place, with the best type that it has. */
function keysOf(place) {
  const keys = new Map();
  const add = (words, type) => {
    for (const key of spellingsOf(words)) if (key && !(keys.get(key) <= type)) keys.set(key, type);
  };
  const isWellKnown = place.prominence >= WELL_KNOWN;
  for (const name of new Set([place.name, ...place.aliases])) {
    const words = wordsOf(name);
    const isMain = name === place.name;
    add(words, isMain ? TYPE.main : TYPE.alias);
    if (/[äöüø]/i.test(name)) add(wordsOf(spellOutUmlauts(name)), TYPE.alias);
    add(coreOf(words), place.kind === 'city' && !place.fame ? TYPE.foreign : TYPE.core);
    for (const part of name.split(/[/(,]/).slice(0, -1)) add(wordsOf(part), TYPE.core);
    for (let i = 1; isWellKnown && i < words.length; i++) {
      if (!isGeneric(words[i]) && words[i].length > 2) add(words.slice(i), TYPE.lastWords);
    }
  }
  for (const name of new Set(place.foreignNames)) {
    const words = wordsOf(name);
    add(words, TYPE.foreign);
    if (isWellKnown) add(coreOf(words), TYPE.lastWords);
  }
  if (isWellKnown) for (const code of place.codes) add([keyOf(code)], TYPE.code);
  return keys;
}

/** The keys by which a query may name this area after a town's name, or a town's own divisions. */
export function qualifiersOf(place, countryNames) {
  const own =
    place.kind === 'city'
      ? [place.county]
      : [place.name, ...place.aliases, ...place.foreignNames, ...place.codes];
  const countries = place.countryCodes?.length > 1 ? place.countryCodes : [];
  const labels = [
    ...own,
    place.region,
    ...((place.state ?? place).localCodes ?? []),
    ...[...countries, place.listedCountry].map((code) => countryNames[code]),
  ];
  return [...new Set(labels.filter(Boolean).flatMap(labelKeysOf))].filter(Boolean);
}

const labelKeys = new Map();

function labelKeysOf(label) {
  if (!labelKeys.has(label)) {
    const words = wordsOf(label);
    labelKeys.set(label, [...spellingsOf(words), coreOf(words).join('')]);
  }
  return labelKeys.get(label);
}

/** A KeyTable's arrays from `[key, rank, type]` rows; equal keys keep the order of their ranks. */
export function packRows(unsorted) {
  // Sorting in buckets that fit the processor's cache is several times faster.
  const buckets = groupBy(unsorted, ([key]) => key.slice(0, 2));
  const byKey = (a, b) => (a[0] < b[0] ? -1 : Number(a[0] > b[0]));
  const rows = [...buckets.keys()].sort().flatMap((start) => buckets.get(start).sort(byKey));
  return {
    table: packKeys(rows.map((row) => row[0])),
    ranks: Uint32Array.from(rows, (row) => row[1]),
    types: Uint8Array.from(rows, (row) => row[2]),
  };
}

export const nameRowsOf = (places) =>
  places.flatMap((place, rank) => [...keysOf(place)].map(([key, type]) => [key, rank, type]));
