import { layers, namedFlavor } from '@protomaps/basemaps';

import { fonts, palette } from './palette.js';

// Below this the bundled file is as good, and it covers what a regional extract leaves out.
const FIRST_ZOOM = 8;
const NAMED_LAYERS = ['roads_labels_minor', 'roads_labels_major', 'water_waterway_label'];

const flavor = {
  ...namedFlavor('light'),
  earth: palette.land,
  water: palette.water,
  park_a: palette.park,
  park_b: palette.park,
  wood_a: palette.park,
  wood_b: palette.park,
  scrub_a: palette.park,
  scrub_b: palette.park,
  buildings: palette.building,
  minor_a: palette.road,
  minor_service: palette.road,
  highway: palette.highway,
  bridges_highway: palette.highway,
  boundaries: palette.border,
  roads_label_minor: palette.village,
  roads_label_major: palette.village,
  ocean_label: palette.sea,
  regular: fonts.regular[0],
  italic: fonts.regular[0],
  landcover: undefined,
};

/** Streets, parks and buildings from an operator's PMTiles file in the Protomaps schema. */
export const streetLayers = layers('streets', flavor, { lang: 'en' })
  .filter(({ type, id }) => type === 'fill' || type === 'line' || NAMED_LAYERS.includes(id))
  .map((layer) => ({ ...layer, minzoom: Math.max(layer.minzoom ?? 0, FIRST_ZOOM) }));
