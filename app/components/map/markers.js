import { clusterItems, withCaptions } from './clustering';
import { kindStyles } from '../../theme';

export const countText = (count) => `${count} ${count === 1 ? 'activity' : 'activities'}`;

function labelOf({ count, kind, title, placeName, spansPlaces }) {
  if (count === 1) return `${kindStyles[kind].label}: ${title}, ${placeName}`;
  return `${countText(count)} ${spansPlaces ? 'around' : 'in'} ${placeName}`;
}

/** What the map draws for the server's `items`, with the user's own dot beneath them. */
export function markersFor({ items, camera, selectedId, position }) {
  const pins = withCaptions(clusterItems(items, camera.zoom), camera).map((cluster) => ({
    ...cluster,
    label: labelOf(cluster),
    isSelected: cluster.key === selectedId,
  }));
  const dot = { ...position, key: 'me', kind: 'me', label: 'Your location', isInert: true };
  return position ? [dot, ...pins] : pins;
}
