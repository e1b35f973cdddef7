// What WebViewMap on the phone and EmbeddedMap in its page agree on.
export const EMBED_PATH = '/embedded-map';
export const PROPS_EVENT = 'map-props';
export const MAP_EVENTS = ['onMove', 'onPress', 'onMarkerPress', 'onUnavailable'];
