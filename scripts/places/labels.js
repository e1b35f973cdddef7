import { groupBy, maxBy } from './collections.js';
import { distanceKm } from '../../core/geo.js';
import { withoutCompass, wordsOf } from '../../server/places/names.js';

const DIVISION_TYPE =
  /^(State|Emirate|Municipality|Province|Republic) of (the )?| (Province|Region|District|County|Prefecture|Governorate|Department|Division|Municipality|Parish|State)$/;
const NEEDS_ITS_TYPE = /^(capital|free|federal|coast|national capital|lakes?|islands?)?$/;

/** "State of Berlin" and "Surat Thani Province" as people say them; "Southern Province" stays. */
export function shortDivisionName(name) {
  const plain = name.replace(/ \(.*\)$/, '');
  const short = plain.replace(DIVISION_TYPE, '');
  return NEEDS_ITS_TYPE.test(withoutCompass(wordsOf(short)).join(' ')) ? plain : short;
}

/** A state is told from its town or island by its type; towns in one state, by their county. */
export function tellNamesakesApart(places) {
  for (const namesakes of groupBy(places, (place) => place.countryCode + place.name).values()) {
    const first = maxBy(namesakes, (place) => place.prominence);
    for (const state of namesakes.filter((place) => place.isState && !place.fame)) {
      const overlaps = (other) => other !== state && distanceKm(other, state) < state.radiusKm * 2;
      if (!namesakes.some(overlaps)) continue;
      state.aliases.push(state.name);
      state.name += ` ${/^[A-Z][a-z]+$/.test(state.type) ? state.type : 'Region'}`;
    }
    for (const sameState of groupBy(namesakes, (place) => place.region).values()) {
      if (sameState.length === 1) continue;
      for (const place of sameState.filter((one) => one !== first && one.county)) {
        place.region = [place.county, place.region].filter(Boolean).join(', ');
      }
    }
  }
}
