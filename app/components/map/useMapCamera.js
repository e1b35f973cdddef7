import { useCallback, useState } from 'react';

import { cameraForBox, zoomedBy } from '../../../core/camera';

// A town fitted any closer leaves nothing around it to say where it is.
const CLOSEST_FIT = 12;

/**
 * The camera of a map of `size` that starts on `startBox`. `target` is for the view to fly to, and
 * `shown` is where the view last came to rest.
 */
export function useMapCamera({ size, startBox, insets }) {
  const cameraFor = useCallback(
    (box, maxZoom = CLOSEST_FIT) => cameraForBox(box, size, { insets, maxZoom }),
    [size, insets]
  );
  const [target, setTarget] = useState(() => cameraFor(startBox));
  const [shown, setShown] = useState(target);
  const [isFlying, setFlying] = useState(false);

  const flyTo = useCallback((camera) => {
    setTarget(camera);
    setFlying(true);
  }, []);

  return {
    target,
    shown,
    cameraFor,
    flyTo,
    // Counted from the end of a flight, so that three quick taps are three steps.
    zoomBy: (steps) => flyTo(zoomedBy(isFlying ? target : shown, steps)),
    onMove(camera) {
      setShown(camera);
      setFlying(false);
    },
  };
}
