// How a name or a query becomes a search key. The build and the search must agree on this.
import { foldText } from '../../core/text.js';

const SHORT_FORMS = new Map(
  Object.entries({
    saint: 'st',
    sankt: 'st',
    sint: 'st',
    sainte: 'ste',
    santa: 'sta',
    santo: 'sto',
    mount: 'mt',
    mountain: 'mtn',
    mountains: 'mts',
    fort: 'ft',
    puerto: 'pto',
    koh: 'ko',
  })
);

// Words that say what a place is, which people add and leave out freely.
const GENERIC_WORDS = new Set(
  `the of and de del da do di city town village old downtown centre center greater area
  state province prefecture region district county department governorate municipality oblast
  national nacional park parque parc np reserve nature natural game marine monument conservation
  island islands isle isles isla islas ilha ile iles isola pulau ko koh archipelago atoll
  lake lago lac loch mount mt mountain mountains mts range volcano gunung
  beach beaches playa praia pantai bay coast peninsula valley desert falls waterfall waterfalls
  gorge canyon forest ruins temple temples caves cave trek trail provincial wildlife sanctuary
  historic historical site archaeological hills highlands plateau river glacier lagoon lakes`.split(
    /\s+/
  )
);
const GENERIC_ENDING = /(?<=..)(특별시|광역시|[市県州省島岛시군도])$/u;

export function wordsOf(text) {
  return foldText(text)
    .replace(/['`ʻʼʾʿ]/g, '')
    .replace(/&/g, ' and ')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean);
}

/** Keys have no spaces, so "Da Nang", "Danang" and "da-nang" are one name. */
export const keyOf = (text) => wordsOf(text).join('');

/** The words as written and, if it differs, abbreviated: "Saint Paul" also gives "stpaul". */
export function spellingsOf(words) {
  const written = words.join('');
  if (!words.some((word) => SHORT_FORMS.has(word))) return [written];
  return [written, words.map((word) => SHORT_FORMS.get(word) ?? word).join('')];
}

const COMPASS_WORD = /^((north|south)?(east|west)?(ern)?|central|upper|lower)$/;

/** "Northern Thailand" is no place of its own here, but Thailand is near enough. */
export const withoutCompass = (words) => words.filter((word) => !COMPASS_WORD.test(word));

export const isGeneric = (word) => GENERIC_WORDS.has(word);

/** "Lake Bled" and "Kruger National Park" without what they are: "bled", "kruger". */
export function coreOf(words) {
  const core = words.filter((word) => !isGeneric(word));
  return core.length > 0 ? core.map((word) => word.replace(GENERIC_ENDING, '')) : words;
}
