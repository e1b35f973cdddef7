import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { EMBED_PATH, MAP_EVENTS, PROPS_EVENT } from './bridge';
import { serverUrl } from '../serverUrl';

/** The web view inside a WebView: props go in as page events, callbacks come back as messages. */
export default function WebViewMap(props) {
  const { camera, markers, ring = null, interactive = true, onUnavailable } = props;
  const webView = useRef(null);
  // Counted, since a page that Android has reloaded needs everything again.
  const [pageLoads, setPageLoads] = useState(0);

  useSentToPage(webView, pageLoads, 'interactive', interactive);
  useSentToPage(webView, pageLoads, 'markers', markers);
  useSentToPage(webView, pageLoads, 'ring', ring);
  useSentToPage(webView, pageLoads, 'camera', camera);

  function receive({ nativeEvent }) {
    const { name, value } = JSON.parse(nativeEvent.data);
    if (name === 'ready') setPageLoads((loads) => loads + 1);
    else if (MAP_EVENTS.includes(name)) props[name]?.(value);
  }

  return (
    <WebView
      ref={webView}
      containerStyle={StyleSheet.absoluteFill}
      source={{ uri: `${serverUrl}${EMBED_PATH}` }}
      nestedScrollEnabled={interactive}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      onMessage={receive}
      onError={onUnavailable}
      onHttpError={onUnavailable}
      onRenderProcessGone={onUnavailable}
    />
  );
}

function useSentToPage(webView, pageLoads, name, value) {
  useEffect(() => {
    if (pageLoads === 0) return;
    const init = JSON.stringify({ detail: { [name]: value } });
    webView.current.injectJavaScript(`dispatchEvent(new CustomEvent('${PROPS_EVENT}', ${init}));`);
  }, [webView, pageLoads, name, value]);
}
