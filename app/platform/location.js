import * as Location from 'expo-location';

import { snapToGrid } from '../../core/geo';

/** The position to about 1 km, or null when it is refused or unknown. Prompts only with `ask`. */
export async function readPosition({ ask = false } = {}) {
  try {
    const { granted } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    return snapToGrid({ lat: coords.latitude, lng: coords.longitude });
  } catch {
    return null;
  }
}
