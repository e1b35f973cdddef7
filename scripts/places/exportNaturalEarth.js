// Maintainer's script: turns Natural Earth's 10m shapefiles into data/naturalEarth.json.br.
// Needs GDAL's ogr2ogr on the PATH. See docs/places.md.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { NATURAL_EARTH_FILE, packRing } from './naturalEarth.js';

const SIMPLIFY_DEGREES = '0.005';
const LARGEST_LANDMASS_POINTS = 9000;
const NAME_FIELD = /^(name_[a-z]{2}|name_zht|name_?alt|name_local|name_long|formal_en|gn_name)$/;

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: node scripts/places/exportNaturalEarth.js <natural_earth folder>');
  process.exit(2);
}

function readLayer(path) {
  const source = join(folder, `${path}.shp`);
  const options = ['-f', 'GeoJSON', '-simplify', SIMPLIFY_DEGREES, '/vsistdout/', source];
  const { features } = JSON.parse(execFileSync('ogr2ogr', options, { maxBuffer: 2 ** 29 }));
  return features
    .filter((feature) => feature.geometry)
    .map(({ properties, geometry }) => ({
      ...Object.fromEntries(Object.entries(properties).map(([k, v]) => [k.toLowerCase(), v])),
      geometry,
    }));
}

function polygonsOf({ geometry: { type, coordinates } }) {
  return (type === 'Polygon' ? [coordinates] : coordinates).map((rings) => rings.map(packRing));
}

function named(row) {
  const others = Object.keys(row)
    .filter((field) => NAME_FIELD.test(field) && row[field])
    .flatMap((field) => row[field].split('|'));
  return { id: row.ne_id, name: row.name, english: row.name_en, aliases: [...new Set(others)] };
}

const hasName = (row) => row.name;
const feature = (row) => ({ ...named(row), type: row.featurecla, rank: row.scalerank });
const outlined = (row) => ({ ...feature(row), polygons: polygonsOf(row) });

const data = {
  countries: readLayer('cultural/ne_10m_admin_0_countries')
    .filter((row) => row.iso_a2_eh !== '-99' && (row.iso_a3_eh !== '-99' || row.homepart === 1))
    .sort((a, b) => a.pop_est - b.pop_est)
    .map((row) => ({
      ...named(row),
      code: row.iso_a2_eh,
      code3: row.iso_a3_eh,
      population: row.pop_est,
      lat: row.label_y,
      lng: row.label_x,
    })),
  states: readLayer('cultural/ne_10m_admin_1_states_provinces_lakes').map((row) => ({
    ...named(row),
    type: row.type_en,
    countryCode: row.iso_a2,
    code: row.iso_3166_2,
    postal: row.postal,
    group: row.iso_a2 === 'GB' ? row.geonunit : row.region,
    lat: row.latitude,
    lng: row.longitude,
    polygons: polygonsOf(row),
  })),
  regions: readLayer('physical/ne_10m_geography_regions_polys').filter(hasName).map(outlined),
  lakes: readLayer('physical/ne_10m_lakes').filter(hasName).map(outlined),
  points: readLayer('physical/ne_10m_geography_regions_points')
    .filter(hasName)
    .map((row) => ({ ...feature(row), lat: row.lat_y, lng: row.long_x })),
  landmasses: readLayer('physical/ne_10m_land')
    .flatMap(polygonsOf)
    .filter(([coast]) => coast.length / 2 <= LARGEST_LANDMASS_POINTS),
};

writeFileSync(NATURAL_EARTH_FILE, brotliCompressSync(JSON.stringify(data)));
