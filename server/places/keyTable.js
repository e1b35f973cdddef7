/**
 * Sorted strings held in two typed arrays, so that a million of them cost no objects. A run of
 * keys with a common prefix is a node of a trie, which is how the typo search walks them.
 */
export class KeyTable {
  constructor(letters, starts) {
    this.letters = letters;
    this.starts = starts;
    this.size = starts.length - 1;
  }

  lengthAt(row) {
    return this.starts[row + 1] - this.starts[row];
  }

  /** Zero past the end of the key, so that shorter keys sort first. */
  letterAt(row, depth) {
    return depth < this.lengthAt(row) ? this.letters[this.starts[row] + depth] : 0;
  }

  /** The first row in `[from, to)` whose letter at `depth` is greater than `letter`. */
  rowAfter(from, to, depth, letter) {
    while (from < to) {
      const middle = (from + to) >>> 1;
      if (this.letterAt(middle, depth) > letter) to = middle;
      else from = middle + 1;
    }
    return from;
  }

  /** Rows `[from, exactEnd)` equal the text; rows `[exactEnd, to)` go on after it. */
  find(text) {
    let [from, to] = [0, this.size];
    for (let depth = 0; depth < text.length && from < to; depth++) {
      const letter = text.charCodeAt(depth);
      from = this.rowAfter(from, to, depth, letter - 1);
      to = this.rowAfter(from, to, depth, letter);
    }
    return { from, exactEnd: this.rowAfter(from, to, text.length, 0), to };
  }

  /**
   * Calls `visit({from, exactEnd, to}, edits)` for each prefix within `maxEdits` insertions,
   * deletions, changes or swaps of the text. A wrong first letter uses up every edit: it is rare,
   * and allowing more would multiply the work.
   */
  findSimilar(text, maxEdits, visit) {
    const width = text.length + 1;
    const costs = new Uint8Array(width * (width + maxEdits + 1));
    for (let i = 0; i < width; i++) costs[i] = i;

    const descend = (from, to, depth, previous, allowed) => {
      const [above, row] = [depth * width, (depth + 1) * width];
      for (let start = from, end; start < to; start = end) {
        const letter = this.letterAt(start, depth);
        end = this.rowAfter(start, to, depth, letter);
        const limit = depth === 0 && letter !== text.charCodeAt(0) ? 1 : allowed;
        let least = (costs[row] = depth + 1);
        for (let i = 1; i < width; i++) {
          const typed = text.charCodeAt(i - 1);
          let cost = Math.min(
            costs[above + i] + 1,
            costs[row + i - 1] + 1,
            costs[above + i - 1] + (typed === letter ? 0 : 1)
          );
          if (typed === previous && text.charCodeAt(i - 2) === letter) {
            cost = Math.min(cost, costs[above - width + i - 2] + 1);
          }
          costs[row + i] = cost;
          if (cost < least) least = cost;
        }
        if (least > limit) continue;
        const exactEnd = this.rowAfter(start, end, depth + 1, 0);
        const edits = costs[row + text.length];
        if (edits > 0 && edits <= limit) visit({ from: start, exactEnd, to: end }, edits);
        descend(exactEnd, end, depth + 1, letter, limit);
      }
    };
    descend(0, this.size, 0, 0, maxEdits);
  }
}

/** The two arrays of a KeyTable, from strings in code-unit order. */
export function packKeys(sortedKeys) {
  const starts = new Uint32Array(sortedKeys.length + 1);
  sortedKeys.forEach((key, row) => (starts[row + 1] = starts[row] + key.length));
  const letters = new Uint16Array(starts.at(-1));
  Buffer.from(letters.buffer).write(sortedKeys.join(''), 'utf16le');
  return [letters, starts];
}
