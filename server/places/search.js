import { KeyTable } from './keyTable.js';
import { coreOf, spellingsOf, wordsOf } from './names.js';
import { createQualifiers } from './qualifiers.js';
import { distanceKm } from '../../core/geo.js';

const MAX_QUERY_LENGTH = 120;
const MAX_WORDS = 10;
const MAX_TYPO_LENGTH = 30;
const CANDIDATES = 60;
const QUALIFIED_CANDIDATES = 150;

// A score is the place's prominence plus these. One point is worth ten times the population.
const SCORE = {
  exact: 2,
  // A whole name of two or three letters is as likely to be the start of a longer one.
  exactShort: [0, 0, 0.4, 1.2],
  edit: -2.9,
  genericWordsDropped: -1.1,
  qualified: 0.3,
  qualifierFirst: -1.5,
  wordIgnored: -4.5,
  near: 1.2,
};
const NEAR_KM = 300;

/** How a key relates to its place: what it costs when typed whole, and when only begun. */
export const NAME_TYPES = {
  main: { whole: 0, begun: 0 },
  alias: { whole: -0.3, begun: -1.2 },
  core: { whole: -0.7, begun: -1.3 },
  foreign: { whole: -1.5, begun: -2.6 },
  lastWords: { whole: -2.2, begun: -2.8 },
  code: { whole: -1.6, begun: -Infinity },
};
const WHOLE = Object.values(NAME_TYPES).map((type) => type.whole);
const BEGUN = Object.values(NAME_TYPES).map((type) => type.begun);

const editsAllowed = ({ length }) => (length < 4 ? 0 : length < 7 ? 1 : 2);

/** The best scores so far, by rank. Anything under `floor` can no longer be among them. */
class Leaders {
  scores = new Map();
  floor = -Infinity;

  constructor(size) {
    this.size = size;
  }

  add(rank, score) {
    if (score <= this.floor || score <= this.scores.get(rank)) return;
    this.scores.set(rank, score);
    if (this.scores.size < this.size * 2) return;
    const kept = this.best();
    this.scores = new Map(kept);
    this.floor = kept.at(-1)[1];
  }

  best() {
    return [...this.scores].sort((a, b) => b[1] - a[1] || a[0] - b[0]).slice(0, this.size);
  }
}

export function createSearch(index, catalog) {
  const { nameRanks, nameTypes, prominences } = index;
  const names = new KeyTable(index.nameLetters, index.nameStarts);
  const judge = createQualifiers(index, catalog, names);

  function addRows(leaders, from, to, costs, bonus) {
    for (let row = from; row < to; row++) {
      leaders.add(nameRanks[row], prominences[nameRanks[row]] + costs[nameTypes[row]] + bonus);
    }
  }

  function match(leaders, words, { bonus = 0, begun = false, typos = false }) {
    const add = ({ from, exactEnd, to }, exact, change, withBegun) => {
      addRows(leaders, from, exactEnd, WHOLE, exact + change);
      if (withBegun) addRows(leaders, exactEnd, to, BEGUN, change);
    };
    const spellings = spellingsOf(words);
    const [key] = spellings;
    const isLatin = key.charCodeAt(0) < 128;
    const exact = (isLatin ? SCORE.exactShort[key.length] : undefined) ?? SCORE.exact;
    for (const spelling of spellings) {
      add(names.find(spelling), exact, bonus, begun && spelling === key);
    }
    if (!typos || editsAllowed(key) === 0 || key.length > MAX_TYPO_LENGTH) return;
    names.findSimilar(key, editsAllowed(key), (rows, edits) =>
      add(rows, exact, bonus + edits * SCORE.edit, begun && edits === 1 && key.length > 4)
    );
  }

  /** The words as a name, and again without "beach", "national park" and the like. */
  function matchName(leaders, words, options) {
    match(leaders, words, options);
    const core = coreOf(words);
    if (core.join('') === words.join('')) return;
    match(leaders, core, { bonus: (options.bonus ?? 0) + SCORE.genericWordsDropped });
  }

  function matchQualified(leaders, name, qualifier, options) {
    const namesakes = new Leaders(QUALIFIED_CANDIDATES);
    matchName(namesakes, name, options);
    if (namesakes.scores.size === 0) return;
    const fitAt = judge([...new Set([...spellingsOf(qualifier), coreOf(qualifier).join('')])]);
    for (const [rank, score] of namesakes.best()) leaders.add(rank, score + fitAt(rank));
  }

  function candidatesFor(words, size) {
    const leaders = new Leaders(size);
    const splits = words.slice(1).map((_, i) => [words.slice(0, i + 1), words.slice(i + 1)]);
    matchName(leaders, words, { begun: true });
    for (const [head, tail] of splits) {
      matchQualified(leaders, head, tail, { bonus: SCORE.qualified });
      matchQualified(leaders, tail, head, { bonus: SCORE.qualifierFirst });
    }
    const foundAsTyped = leaders.scores.size > 0;
    match(leaders, words, { begun: true, typos: true });
    if (foundAsTyped) return leaders.best();

    // The slower guesses run only when the words as typed name nothing.
    const core = coreOf(words);
    if (core.length < words.length) {
      match(leaders, core, { bonus: SCORE.genericWordsDropped, typos: true });
    }
    for (const [head, tail] of splits.slice(0, 3)) {
      matchQualified(leaders, head, tail, { bonus: SCORE.qualified, begun: true, typos: true });
    }
    for (const [head, tail] of splits) {
      if (head.join('').length < 4) continue;
      matchName(leaders, head, { bonus: SCORE.wordIgnored - tail.length });
    }
    return leaders.best();
  }

  return function search(query, { limit = 10, near } = {}) {
    const words = wordsOf(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_WORDS);
    if (words.length === 0) return [];
    const pull = (rank) =>
      near ? SCORE.near / (1 + distanceKm(near, catalog.pointAt(rank)) / NEAR_KM) : 0;
    return candidatesFor(words, Math.max(limit, CANDIDATES))
      .map(([rank, score]) => [rank, score + pull(rank)])
      .sort((a, b) => b[1] - a[1])
      .slice(0, limit)
      .map(([rank]) => catalog.at(rank));
  };
}
