/** The best scores so far, by rank. Anything under `floor` can no longer be among them. */
export class Leaders {
  scores = new Map();
  floor = -Infinity;

  constructor(size, accepts = () => true) {
    this.size = size;
    this.accepts = accepts;
  }

  add(rank, score) {
    if (score <= this.floor || score <= this.scores.get(rank) || !this.accepts(rank)) return;
    this.scores.set(rank, score);
    if (this.scores.size < this.size * 2) return;
    const kept = this.best();
    this.scores = new Map(kept);
    this.floor = kept.at(-1)[1];
  }

  /** `[rank, score]` pairs, best first. */
  best() {
    return [...this.scores].sort((a, b) => b[1] - a[1] || a[0] - b[0]).slice(0, this.size);
  }
}
