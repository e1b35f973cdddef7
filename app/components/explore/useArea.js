import { useEffect, useState } from 'react';

import { LIMITS } from '../../../core/limits';
import { readPosition } from '../../platform/location';
import { useSession } from '../../stores/session';
import { placeLabel } from '../common/placeLabel';

const ANYWHERE = { mode: 'anywhere', params: {}, caption: 'Anywhere in the world' };

const around = ({ lat, lng }, name) => ({
  mode: 'nearby',
  params: { lat, lng, radiusKm: LIMITS.radiusKm },
  caption: `Within ${LIMITS.radiusKm} km of ${name}`,
});

function resolveArea({ mode, place }, position, homeCity) {
  if (mode === 'place') {
    return { mode, place, params: { placeId: place.id }, caption: `Around ${placeLabel(place)}` };
  }
  if (mode === 'anywhere') return ANYWHERE;
  if (position) return around(position, 'your location');
  return homeCity ? around(homeCity, `${homeCity.name}, your home city`) : ANYWHERE;
}

/** Where Explore looks. Nearby is the device's position, else the home city, else everywhere. */
export function useArea() {
  const homeCity = useSession((session) => session.user?.homeCity);
  const [choice, setChoice] = useState({ mode: 'nearby' });
  const [position, setPosition] = useState(null);
  const [refused, setRefused] = useState(false);

  useEffect(() => {
    readPosition({ ask: false }).then(setPosition);
  }, []);

  async function chooseNearby() {
    setChoice({ mode: 'nearby' });
    const found = await readPosition({ ask: true });
    setPosition(found);
    setRefused(!found);
  }

  return {
    ...resolveArea(choice, position, homeCity),
    locationMissing: refused && choice.mode === 'nearby',
    chooseNearby,
    chooseAnywhere: () => setChoice({ mode: 'anywhere' }),
    choosePlace: (place) => setChoice({ mode: 'place', place }),
  };
}
