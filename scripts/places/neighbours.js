import KDBush from 'kdbush';

import { maxBy } from './collections.js';
import { boxAround, distanceKm } from '../../core/geo.js';

const FIRST_KM = 10;
const FARTHEST_KM = 600;

/** Returns a function that finds the nearest town to a point among those that pass a test. */
export function neighbourFinderOf(towns) {
  const tree = new KDBush(towns.length);
  for (const town of towns) tree.add(town.lng, town.lat);
  tree.finish();

  return function neighbourOf(point, accepts, maxKm = FARTHEST_KM, km = FIRST_KM) {
    const near = tree.range(...boxAround(point, Math.min(km, maxKm))).map((i) => towns[i]);
    const town = maxBy(near.filter(accepts), (other) => -distanceKm(point, other));
    return town ?? (km < maxKm ? neighbourOf(point, accepts, maxKm, km * 4) : undefined);
  };
}
