/** Groups items under one key each, or under several if `keysOf` returns an array. */
export function groupBy(items, keysOf) {
  const groups = new Map();
  for (const item of items) {
    const keys = keysOf(item);
    for (const key of Array.isArray(keys) ? keys : [keys]) {
      if (groups.has(key)) groups.get(key).push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

export function maxBy(items, valueOf) {
  let [best, bestValue] = [undefined, -Infinity];
  for (const item of items) {
    const value = valueOf(item);
    if (value > bestValue) [best, bestValue] = [item, value];
  }
  return best;
}

export const sumBy = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

/** The most frequent defined value, if it makes up at least `share` of the defined values. */
export function commonest(values, share = 0) {
  const defined = values.filter((value) => value !== undefined);
  const largest = maxBy(groupBy(defined, (value) => value).values(), (group) => group.length);
  return largest?.length >= defined.length * share ? largest[0] : undefined;
}
