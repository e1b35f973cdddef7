import { keepPreviousData } from '@tanstack/react-query';

import { useItem } from './hooks';

/** The pins in `box`. The last answer stays on the map until the next one arrives. */
export const useMapItems = ({ box, zoom, type }) =>
  useItem(
    '/map',
    { bbox: box.join(), zoom: Math.floor(Math.max(0, zoom)), kinds: type },
    { placeholderData: keepPreviousData }
  );
