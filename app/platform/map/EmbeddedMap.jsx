import { useEffect, useState } from 'react';

import MaplibreMap from './MaplibreMap';
import { MAP_EVENTS, PROPS_EVENT } from './bridge';

const post = (name, value) =>
  window.ReactNativeWebView?.postMessage(JSON.stringify({ name, value }));
const callbacks = Object.fromEntries(
  MAP_EVENTS.map((name) => [name, (value) => post(name, value)])
);

/** The page that WebViewMap opens. It holds no account and draws only what the phone sends. */
export default function EmbeddedMap() {
  const [props, setProps] = useState({ markers: [] });

  useEffect(() => {
    const receive = ({ detail }) => setProps((earlier) => ({ ...earlier, ...detail }));
    window.addEventListener(PROPS_EVENT, receive);
    post('ready');
    return () => window.removeEventListener(PROPS_EVENT, receive);
  }, []);

  return props.camera ? <MaplibreMap {...props} {...callbacks} /> : null;
}
