import { fromGeojsonVt } from '@maplibre/vt-pbf';

import { project, unproject } from '../../../../core/camera.js';

const EXTENT = 4096;
const NAMES_PER_TILE = 60;
const FIRST_AREA_ZOOM = 5;

/** From afar only places that people have heard of are named; from zoom 9, every hamlet. */
const leastProminence = (zoom) => (zoom >= 9 ? 0 : 9 - zoom * 0.65);

function styleOf(place, prominence) {
  if (place.kind !== 'city') return 'area';
  if (prominence >= 7.5) return 'city';
  return prominence >= 5 ? 'town' : 'village';
}

/** A vector tile with the names of the places in it, so the map says what search says. */
export function labelTile(places, { z, x, y }) {
  const tiles = 2 ** z;
  const northWest = unproject({ x: x / tiles, y: y / tiles });
  const southEast = unproject({ x: (x + 1) / tiles, y: (y + 1) / tiles });
  const box = [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
  const tileKm = 40_000 / tiles;
  const kinds = z < FIRST_AREA_ZOOM ? ['city'] : ['city', 'island', 'region'];

  const features = places
    .inBox(box, { limit: NAMES_PER_TILE, kinds })
    .map((place) => ({ place, prominence: places.prominenceOf(place.id) }))
    .filter(({ prominence }) => prominence >= leastProminence(z))
    // A region's name on one spot misleads once the region is larger than the screen.
    .filter(({ place }) => place.kind === 'city' || place.radiusKm < tileKm / 3)
    .map(({ place, prominence }) => {
      const at = project(place);
      return {
        type: 1,
        geometry: [[at.x * tiles - x, at.y * tiles - y].map((part) => Math.floor(part * EXTENT))],
        tags: { name: place.name, style: styleOf(place, prominence), rank: -prominence },
      };
    });
  return Buffer.from(fromGeojsonVt({ places: { features } }, { version: 2, extent: EXTENT }));
}
