/** Returns the first item with the highest score. */
export function findMaximum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  let bestItem = items[0];
  if (bestItem === undefined) throw new RangeError('items must not be empty');
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) [bestItem, bestScore] = [item, score];
  }
  return bestItem;
}
