import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { Caption, Pin } from './Pin';
import { createMap } from './maplibreEngine';
import { CAPTION_DROP, CAPTION_SIZE, PIN_SIZE } from './metrics';
import { colors, fonts, radii } from '../../theme';

function WebMarker({ map, marker, onPress }) {
  const [element] = useState(() => window.document.createElement('div'));
  const { lat, lng, key, label, caption } = marker;
  useEffect(() => map.attach(element, { lat, lng }), [map, element, lat, lng]);
  const content = (
    <>
      <Pin marker={marker} />
      {caption ? (
        <View style={styles.below}>
          <Caption text={caption} />
        </View>
      ) : null}
    </>
  );
  return createPortal(
    onPress && !marker.isInert ? (
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress(key)}
        style={({ pressed }) => pressed && styles.pressed}>
        {content}
      </Pressable>
    ) : (
      <View role="img" aria-label={label}>
        {content}
      </View>
    ),
    element
  );
}

/** The web view of the map interface that MapView.jsx describes. */
export default function MaplibreMap(props) {
  const { camera, markers, ring, interactive = true, onMarkerPress } = props;
  const container = useRef(null);
  const shownCamera = useRef(camera);
  const [map, setMap] = useState(null);
  const emit = useEffectEvent((name, value) => props[name]?.(value));

  useEffect(() => {
    const creating = createMap(container.current, {
      camera: shownCamera.current,
      interactive,
      onMove: (moved) => emit('onMove', moved),
      onPress: (point) => emit('onPress', point),
    });
    creating.then(setMap, () => emit('onUnavailable'));
    return () => {
      creating.then((created) => created.remove()).catch(() => {});
    };
  }, [interactive]);

  useEffect(() => {
    if (!map || shownCamera.current === camera) return;
    shownCamera.current = camera;
    map.flyTo(camera);
  }, [map, camera]);

  useEffect(() => {
    map?.showRing(ring);
  }, [map, ring]);

  useEffect(() => {
    map?.keepNamesOff(markers);
  }, [map, markers]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <View ref={container} style={styles.canvas} />
      {map &&
        markers.map((marker) => (
          <WebMarker key={marker.key} map={map} marker={marker} onPress={onMarkerPress} />
        ))}
      <Text style={styles.credit}>© OpenStreetMap · Natural Earth · GeoNames</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  below: {
    position: 'absolute',
    top: (PIN_SIZE - CAPTION_SIZE.height) / 2 + CAPTION_DROP,
    left: (PIN_SIZE - CAPTION_SIZE.width) / 2,
    width: CAPTION_SIZE.width,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pressed: { opacity: 0.7 },
  credit: {
    position: 'absolute',
    right: 12,
    bottom: 4,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    fontFamily: fonts.regular,
    fontSize: 10,
    color: colors.body,
  },
});
