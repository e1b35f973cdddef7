// Works out what contains each place, and the labels and time zone that follow from that.
import KDBush from 'kdbush';

import { commonest, groupBy, maxBy } from './collections.js';
import { survivorOf } from './merge.js';
import { boxAround, distanceKm } from '../../core/geo.js';
import { createAreaFinder } from '../../server/places/areas.js';
import { keyOf } from '../../server/places/names.js';
import { packOutlines } from '../../server/places/outlines.js';

const MOSTLY = 0.8;
const NEIGHBOUR_SEARCH_KM = [10, 40, 150, 600];

/** The shapes that `createAreaFinder` takes. A merged state still tiles the land. */
function toShapes(areas) {
  const drawn = areas
    .filter((area) => !area.mergedInto || area.isState || area.members)
    .sort((a, b) => sizeOf(a) - sizeOf(b));
  const numbers = new Map(drawn.map((area, shape) => [area, shape]));
  const shapes = drawn.map((area) => ({
    id: area.isUnnamed || survivorOf(area).kind === 'city' ? '' : survivorOf(area).id,
    countryCode: area.countryCode,
    isState: area.isState,
    isCircle: area.isCircle,
    parents: area.parents.map((parent) => numbers.get(parent)),
  }));
  return { shapes, numbers, outlines: packOutlines(drawn) };
}

function sizeOf(area) {
  const { kind, squareKm } = survivorOf(area);
  return kind === 'country' ? Number.MAX_SAFE_INTEGER : (squareKm ?? area.squareKm);
}

function createNeighbourFinder(towns) {
  const tree = new KDBush(towns.length);
  for (const town of towns) tree.add(town.lng, town.lat);
  tree.finish();
  return (point, accepts) => {
    for (const km of NEIGHBOUR_SEARCH_KM) {
      const near = tree.range(...boxAround(point, km)).map((i) => towns[i]);
      const town = maxBy(near.filter(accepts), (other) => -distanceKm(point, other));
      if (town) return town;
    }
    return undefined;
  };
}

/** The zone that the sun suggests, for places hundreds of kilometres from any town. */
function solarZone({ lng }) {
  const hours = Math.round(lng / 15);
  return `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

/** Namesakes in one state are told apart by county; an area and its town, by the area's type. */
function labelNamesakes(places) {
  const labelOf = (place) => [place.kind, place.countryCode, place.region, place.name].join();
  for (const namesakes of groupBy(places, labelOf).values()) {
    const first = maxBy(namesakes, (place) => place.prominence + (place.fame ?? 0));
    for (const place of namesakes.filter((one) => one !== first && one.county)) {
      place.region = [place.county, place.region].filter(Boolean).join(', ');
    }
  }
  for (const area of places.filter((place) => place.sharesTownName)) {
    const type = /^[A-Z][a-z]+$/.test(area.type) ? area.type : 'Region';
    if (/ (Province|Region|District|County|Prefecture|Oblast|State)$/.test(area.name)) continue;
    if (keyOf(area.name).includes(keyOf(type))) continue;
    area.aliases.push(area.name);
    area.name = `${area.name} ${type}`;
  }
}

/** Sets `within`, `region`, `countryCode` and `timeZone` on each place, and returns the shapes. */
export function locatePlaces(places, { areas, towns }) {
  const { shapes, numbers, outlines } = toShapes(areas);
  const { stateNear, areasAround } = createAreaFinder(shapes, outlines);
  const neighbourOf = createNeighbourFinder(towns);
  const byId = new Map(places.map((place) => [place.id, place]));

  function idsAround(place) {
    const isHome = (shape) => !place.countryCode || shapes[shape].countryCode === place.countryCode;
    const own = numbers.get(place.isState ? place : place.state);
    const shore = stateNear(place, isHome);
    const land = own === undefined ? shore : { ...shore, found: own };
    const ids = areasAround(place, land, place.countryCode);
    const country = `ne-${place.countryCode?.toLowerCase()}`;
    return byId.has(country) && !ids.includes(country) ? [...ids, country] : ids;
  }

  const cities = places.filter(({ kind }) => kind === 'city');
  for (const city of cities) city.within = idsAround(city);
  const citiesIn = groupBy(cities, (city) => city.within);

  for (const area of places.filter(({ kind }) => kind !== 'city')) {
    const own = citiesIn.get(area.id) ?? [];
    const holdsMost = (id) =>
      own.filter((c) => c.within.includes(id)).length >= own.length * MOSTLY;
    area.within = idsAround(area).filter(
      (id) => sizeOf(byId.get(id)) > sizeOf(area) && holdsMost(id)
    );
    const country = area.within.map((id) => byId.get(id)).find(({ kind }) => kind === 'country');
    area.countryCode ??= country?.countryCode ?? '';
    area.timeZone ??= commonest(
      own.map((city) => city.timeZone),
      MOSTLY
    );
    area.region = commonest(
      own.map((city) => city.region),
      MOSTLY
    );
    area.countryCodes = [...new Set(own.map((city) => city.countryCode))];
  }

  for (const place of places) {
    const around = place.within.map((id) => byId.get(id));
    const state = around.find((area) => area.isState);
    if (!place.timeZone || (!place.region && place.kind === 'city')) {
      const isHome = (town) => !place.countryCode || town.countryCode === place.countryCode;
      const neighbour =
        (state && neighbourOf(place, (town) => town.state === state)) ?? neighbourOf(place, isHome);
      const country = around.find(({ kind }) => kind === 'country');
      place.timeZone ??= (neighbour ?? country)?.timeZone ?? solarZone(place);
      if (place.kind === 'city') place.region ??= neighbour?.region;
    }
    place.region ??= state?.name ?? '';
    const isOwnLabel = [place.name, ...place.aliases].includes(place.region);
    if (place.kind === 'country' || (place.kind !== 'city' && isOwnLabel)) place.region = '';
  }
  labelNamesakes(places);
  return { shapes, outlines };
}
