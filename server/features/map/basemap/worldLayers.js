import { fonts, palette } from './palette.js';

const byZoom = (...stops) => ['interpolate', ['exponential', 1.4], ['zoom'], ...stops];
const is = (field, value) => ['==', ['get', field], value];
const fromOwnZoom = (lead) => ['>=', ['zoom'], ['-', ['get', 'minZoom'], lead]];

const layer = (type, id, sourceLayer, paint, more) => ({
  id: `world-${id}`,
  type,
  source: 'world',
  'source-layer': sourceLayer,
  paint,
  ...more,
});

const fill = (name, paint) => layer('fill', name, name, { 'fill-color': palette[name], ...paint });

const line = (id, sourceLayer, color, width, { filter = true, dashes, minzoom = 0 } = {}) =>
  layer(
    'line',
    id,
    sourceLayer,
    { 'line-color': color, 'line-width': width, ...(dashes && { 'line-dasharray': dashes }) },
    { filter, minzoom, layout: { 'line-join': 'round', 'line-cap': dashes ? 'butt' : 'round' } }
  );

const road = { filter: is('kind', 'road'), minzoom: 5 };
const highway = { filter: is('kind', 'highway') };

/** Land, water, roads and borders from the bundled file. */
export const groundLayers = [
  { id: 'world-land', type: 'background', paint: { 'background-color': palette.land } },
  fill('tints', {
    'fill-color': [
      'match',
      ['get', 'tint'],
      ...palette.tints.flatMap((color, index) => [index + 1, color]),
      palette.land,
    ],
    'fill-opacity': byZoom(4, 1, 6, 0),
    'fill-antialias': false,
  }),
  fill('ice', { 'fill-opacity': byZoom(5, 0.9, 7, 0) }),
  fill('urban'),
  line('rivers', 'rivers', palette.water, byZoom(3, 0.5, 7, 1.6, 12, 6)),
  line('states', 'states', palette.stateBorder, byZoom(4, 0.6, 10, 1.4), { dashes: [3, 2] }),
  line('road-edges', 'roads', palette.roadEdge, byZoom(5, 0.4, 7, 1.6, 13, 7), road),
  line('highway-edges', 'roads', palette.highwayEdge, byZoom(4, 0.5, 7, 2.2, 13, 9), highway),
  line('roads', 'roads', palette.road, byZoom(6, 0, 7, 0.8, 13, 5), road),
  line('highways', 'roads', palette.highway, byZoom(5, 0, 7, 1.2, 13, 7), highway),
  // Over the roads, which are drawn too roughly to stay on a shore by themselves.
  fill('water'),
  line('ferries', 'roads', palette.shore, 1.2, { filter: is('kind', 'ferry'), dashes: [4, 3] }),
  line('borders', 'borders', palette.border, byZoom(0, 0.5, 6, 1.2, 12, 2), {
    filter: is('disputed', 0),
  }),
  line('disputed', 'borders', palette.border, byZoom(0, 0.5, 6, 1.2, 12, 2), {
    filter: is('disputed', 1),
    dashes: [2, 2],
  }),
];

const text = (id, sourceLayer, color, layout, more) =>
  layer(
    'symbol',
    id,
    sourceLayer,
    { 'text-color': color, 'text-halo-color': palette.halo, 'text-halo-width': 1.2 },
    {
      layout: {
        'text-field': ['get', 'name'],
        'text-font': fonts.regular,
        'text-max-width': 7,
        'symbol-sort-key': ['coalesce', ['get', 'rank'], 0],
        ...layout,
      },
      ...more,
    }
  );

const placeText = (style, color, layout) =>
  text(
    style,
    'places',
    color,
    // A name steps aside for a pin that stands on it.
    {
      'text-variable-anchor': ['center', 'top', 'bottom'],
      'text-radial-offset': 0.9,
      'text-padding': 9,
      ...layout,
    },
    { source: 'places', filter: is('style', style) }
  );

/** Names, least important first: maplibre places the last layer's before the others. */
export const nameLayers = [
  {
    ...text('seas', 'seas', palette.sea, { 'text-size': 12, 'text-letter-spacing': 0.12 }),
    filter: fromOwnZoom(0),
    paint: { 'text-color': palette.sea },
  },
  placeText('village', palette.village, { 'text-size': 11.5 }),
  placeText('area', palette.nature, { 'text-size': 12, 'text-letter-spacing': 0.05 }),
  placeText('town', palette.town, { 'text-size': byZoom(3, 11.5, 10, 13) }),
  placeText('city', palette.town, {
    'text-size': byZoom(3, 12, 10, 17),
    'text-font': fonts.strong,
  }),
  text(
    'countries',
    'countries',
    palette.country,
    {
      'text-size': byZoom(1, 9.5, 6, 15),
      'text-font': fonts.strong,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.08,
      'text-padding': 6,
    },
    {
      filter: [
        'all',
        ['any', fromOwnZoom(1), ['<', ['get', 'minZoom'], 2.1]],
        ['<', ['zoom'], ['get', 'maxZoom']],
      ],
      maxzoom: 7,
    }
  ),
];
