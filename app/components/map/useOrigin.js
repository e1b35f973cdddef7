import { useEffect, useState } from 'react';

import { readPosition } from '../../platform/location';
import { useSession } from '../../stores/session';

/** Where the map opens: the device's position, else the home city, else nowhere in particular. */
export function useOrigin() {
  const homeCity = useSession((session) => session.user?.homeCity);
  // Undefined until the device has answered, and null when it gave no position.
  const [position, setPosition] = useState();
  const [wasRefused, setRefused] = useState(false);

  useEffect(() => {
    readPosition().then(setPosition);
  }, []);

  return {
    point: position ?? homeCity,
    homeCity,
    position,
    wasRefused,
    async locate() {
      const found = await readPosition({ ask: true });
      setPosition(found);
      setRefused(!found);
    },
  };
}
