import { streetLayers } from './streetLayers.js';
import { groundLayers, nameLayers } from './worldLayers.js';

export const LABEL_ZOOMS = { minzoom: 2, maxzoom: 12 };

/** The maplibre style. Its addresses are paths on this server. */
export function mapStyle({ hasStreets }) {
  return {
    version: 8,
    sources: {
      world: { type: 'vector', url: 'pmtiles:///basemap/world.pmtiles' },
      places: { type: 'vector', tiles: ['/basemap/labels/{z}/{x}/{y}'], ...LABEL_ZOOMS },
      ...(hasStreets && { streets: { type: 'vector', url: 'pmtiles:///basemap/streets.pmtiles' } }),
    },
    layers: [...groundLayers, ...(hasStreets ? streetLayers : []), ...nameLayers],
  };
}
