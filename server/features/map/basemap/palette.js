// Quiet enough that the app's indigo pins are the loudest thing on the map.
export const palette = {
  land: '#F6F4EF',
  // Neighbouring countries never share one.
  tints: ['#F1EDF9', '#EAF2E4', '#FAF4DF', '#F9EEE8', '#E7F2EE', '#F6F4EF', '#F7ECF2'],
  ice: '#FFFFFF',
  urban: '#EBE6E4',
  park: '#E0EBD8',
  building: '#E2DDDA',
  water: '#CBDCF6',
  shore: '#B9CDF0',
  road: '#FFFFFF',
  roadEdge: '#DDD7D0',
  highway: '#FDF0CE',
  highwayEdge: '#E6D5AC',
  border: '#B3AECB',
  stateBorder: '#CFCBDC',
  town: '#373737',
  village: '#616161',
  country: '#5B5680',
  nature: '#44694A',
  sea: '#3F5C96',
  halo: 'rgba(255, 255, 255, 0.85)',
};

// The style has no glyph server: maplibre draws text with the fonts that the app has loaded.
export const fonts = { regular: ['Inter_400Regular'], strong: ['Inter_600SemiBold'] };
