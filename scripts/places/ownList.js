// The project's own list of destinations: scripts/places/destinations/*.tsv.
import { readFileSync, readdirSync } from 'node:fs';

import { circleOf, finderOf, outlineOf } from './shapes.js';
import { distanceKm } from '../../core/geo.js';
import { probeAround } from '../../server/places/outlines.js';

const FOLDER = new URL('destinations/', import.meta.url);
const VILLAGE_RADIUS_KM = 4;
const SHORE_KM = 2;
const LEAST_OUTLINED_KM = 8;

function readRows(file) {
  const [header, ...lines] = readFileSync(new URL(file, FOLDER), 'utf8')
    .split('\n')
    .filter(Boolean)
    .map((line) => line.split('\t'));
  return lines.map((cells) => Object.fromEntries(header.map((name, i) => [name, cells[i] ?? ''])));
}

/** An island takes its real coast where a landmass of about its size lies there. */
function shapeOf(kind, centre, radiusKm, landmassesAt) {
  if (kind === 'city') return { ...centre, radiusKm: radiusKm || VILLAGE_RADIUS_KM };
  if (kind === 'island' && radiusKm >= LEAST_OUTLINED_KM) {
    const land = probeAround(centre, SHORE_KM, (point) => landmassesAt(point)[0])?.found;
    const coast = land && outlineOf(land.polygons);
    const fits = coast?.radiusKm > radiusKm * 0.7 && coast.radiusKm < radiusKm * 1.6;
    if (fits && distanceKm(coast, centre) < radiusKm) return outlineOf(land.polygons, centre);
  }
  return circleOf(centre, radiusKm);
}

export function readOwnList({ landmasses }) {
  const landmassesAt = finderOf(landmasses.map((polygon) => ({ polygons: [polygon] })));
  const files = readdirSync(FOLDER).filter((file) => file.endsWith('.tsv'));
  return files
    .sort()
    .flatMap(readRows)
    .map((row) => ({
      ...shapeOf(row.kind, { lat: +row.lat, lng: +row.lng }, +row.radiusKm, landmassesAt),
      id: row.id,
      kind: row.kind,
      name: row.name,
      aliases: row.aliases.split('|').filter(Boolean),
      foreignNames: [],
      codes: [],
      countryCode: row.countryCode,
      townId: row.geonamesId && `gn-${row.geonamesId}`,
      fame: Number(row.prominence),
      prominence: 0,
      population: 0,
      parents: [],
    }));
}
