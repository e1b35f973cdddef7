// Natural Earth's islands, ranges, deserts, lakes and capes.
import { namesOf } from './divisions.js';
import { circleOf, coastFinderOf, outlineOf } from './shapes.js';

// Nobody plans a trip to a plain, a basin or a tundra.
const DESTINATION_TYPES =
  /^(island|range|desert|pen|geoarea|coast|delta|valley|plateau|gorge|wetlands|cape|waterfall)/i;
// Outlines drawn for a label on a world map, which take in seas and whole other countries.
const TOO_VAST = /subcontinent|Malay Archipelago|Greater Sunda|nesia$|Southeast Asia|West Indies/;
const POINT_RADIUS_KM = 8;
const SHORE_KM = 3;
const LARGEST_ROUND_LAKE_KM = 60;

const titleCase = (name) =>
  name === name.toUpperCase()
    ? name.toLowerCase().replace(/(^|\s)\S/g, (s) => s.toUpperCase())
    : name;

function toArea(row, shape, prominence) {
  const names = namesOf(row);
  return {
    ...names,
    ...shape,
    name: titleCase(names.name),
    id: `ne-${row.id}`,
    kind: /^island/i.test(row.type) ? 'island' : 'region',
    prominence,
    parents: [],
  };
}

/** A lake stands for the towns on its shore, which its outline leaves out. */
function toLake(row) {
  const outline = outlineOf(row.polygons);
  const isRound = outline.radiusKm <= LARGEST_ROUND_LAKE_KM;
  const shape = isRound ? circleOf(outline, outline.radiusKm + SHORE_KM) : outline;
  const lake = toArea(row, shape, 5.2 - 0.25 * row.rank);
  if (/\b(lake|reservoir|sea|loch|lough|lac|lago|lagoon)\b/i.test(lake.name))
    return { ...lake, isLake: true };
  return { ...lake, isLake: true, name: `Lake ${lake.name}` };
}

export function buildLandscapes({ regions, lakes, points, landmasses }) {
  const coastAt = coastFinderOf(landmasses);
  const isDestination = (row) => DESTINATION_TYPES.test(row.type) && !TOO_VAST.test(row.english);
  const toRegion = (row) => {
    const sketch = outlineOf(row.polygons);
    const coast = row.type === 'Island' && coastAt(sketch, sketch.radiusKm);
    return toArea(row, coast || sketch, 6.3 - 0.2 * row.rank);
  };
  const areas = [
    ...regions.filter(isDestination).map(toRegion),
    ...lakes.map(toLake),
    ...points.filter(isDestination).map((row) => toArea(row, circleOf(row, POINT_RADIUS_KM), 4.3)),
  ];
  // A feature drawn in several parts repeats its id; the largest part stands for it.
  const bySize = areas.toSorted((a, b) => a.squareKm - b.squareKm);
  const largest = new Map(bySize.map((area) => [area.id, area]));
  return areas.filter((area) => largest.get(area.id) === area);
}
