import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AreaList from './AreaList';
import MapButtons from './MapButtons';
import MapNotice from './MapNotice';
import MapSearch from './MapSearch';
import PinPreview from './PinPreview';
import { isInseparable } from './clustering';
import { markersFor } from './markers';
import { useMapCamera } from './useMapCamera';
import { useOrigin } from './useOrigin';
import { boxOfCamera, MAX_ZOOM, WORLD_CAMERA } from '../../../core/camera';
import { boxAround, boxContains } from '../../../core/geo';
import { LIMITS } from '../../../core/limits';
import { useMapItems } from '../../api/map';
import MapView from '../../platform/map/MapView';
import { spacing } from '../../theme';

// What the search box, the chips and the buttons cover, with room for a pin and its caption.
const INSETS = { top: 150, bottom: 120, sides: 56 };

const surroundingsOf = (point) => boxAround(point, Math.max(point.radiusKm ?? 0, LIMITS.radiusKm));

export default function ActivityMap({ size }) {
  const origin = useOrigin();
  const { point, position } = origin;
  const startBox = point ? surroundingsOf(point) : boxOfCamera(WORLD_CAMERA, size);
  const camera = useMapCamera({ size, startBox, insets: INSETS });
  const [place, setPlace] = useState(null);
  const [type, setType] = useState();
  const [selectedId, setSelectedId] = useState(null);
  const [listedBox, setListedBox] = useState(null);
  const [hasMap, setHasMap] = useState(true);

  // With no map to report where it came to rest, the list follows the search.
  const shown = hasMap ? camera.shown : camera.target;
  const box = boxOfCamera(shown, size);
  const query = useMapItems({ box, zoom: shown.zoom, type });
  const items = query.data?.items;
  const markers = useMemo(
    () => markersFor({ items: items ?? [], camera: shown, selectedId, position }),
    [items, shown, selectedId, position]
  );
  const ring = useMemo(() => position && { ...position, km: LIMITS.radiusKm }, [position]);
  const total = items
    ?.filter((item) => boxContains(box, item))
    .reduce((sum, { count }) => sum + count, 0);

  const show = (spot) => camera.flyTo(camera.cameraFor(surroundingsOf(spot)));
  // A position that arrives late must not pull the map away from a search.
  const showOrigin = useEffectEvent((spot) => place || show(spot));
  useEffect(() => {
    if (point) showOrigin(point);
  }, [point]);

  function goTo(chosen) {
    setPlace(chosen);
    setSelectedId(null);
    if (chosen ?? point) show(chosen ?? point);
  }

  function locate() {
    goTo(null);
    origin.locate();
  }

  function chooseType(chosen) {
    setType(chosen);
    setSelectedId(null);
  }

  function open(key) {
    const marker = markers.find((each) => each.key === key);
    if (!marker) return;
    setSelectedId(marker.count === 1 ? marker.id : null);
    if (marker.count === 1) return;
    if (isInseparable(marker)) setListedBox(marker.box);
    else camera.flyTo(camera.cameraFor(marker.box, MAX_ZOOM));
  }

  return (
    <>
      {hasMap && (
        <MapView
          camera={camera.target}
          size={size}
          markers={markers}
          ring={ring}
          onMove={camera.onMove}
          onPress={() => setSelectedId(null)}
          onMarkerPress={open}
          onUnavailable={() => setHasMap(false)}
        />
      )}
      <View style={styles.overlay}>
        <View style={styles.stack}>
          <MapSearch place={place} onPlace={goTo} type={type} onType={chooseType} />
          <MapNotice
            query={query}
            origin={place ? null : origin}
            onLocate={locate}
            onRedraw={hasMap ? null : () => setHasMap(true)}
          />
        </View>
        {selectedId ? (
          <PinPreview id={selectedId} onClose={() => setSelectedId(null)} />
        ) : (
          <MapButtons
            total={total}
            onList={() => setListedBox(box)}
            onZoom={camera.zoomBy}
            onLocate={locate}
          />
        )}
      </View>
      {listedBox && <AreaList box={listedBox} type={type} onClose={() => setListedBox(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  stack: { gap: spacing.sm, pointerEvents: 'box-none' },
});
