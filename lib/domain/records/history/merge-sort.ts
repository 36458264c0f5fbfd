type Compare<Item> = (a: Item, b: Item) => number;

function merged<Item>(left: Item[], right: Item[], compare: Compare<Item>): Item[] {
  const all: Item[] = [];
  let l = 0;
  let r = 0;
  while (l < left.length && r < right.length) all.push(compare(left[l], right[r]) <= 0 ? left[l++] : right[r++]);
  return all.concat(left.slice(l), right.slice(r));
}

/**
 * Sorts by merging the parts that are already in order. Stored sessions come as a few such parts, and Hermes's own
 * sort, unlike a browser's, takes as long over them as over a shuffled list.
 */
export function mergeSorted<Item>(items: Item[], compare: Compare<Item>): Item[] {
  const starts = [0];
  for (let index = 1; index < items.length; index += 1) {
    if (compare(items[index - 1], items[index]) > 0) starts.push(index);
  }
  const sortedParts = (from: number, to: number): Item[] => {
    if (to - from === 1) return items.slice(starts[from], starts[to]);
    const middle = (from + to) >> 1;
    return merged(sortedParts(from, middle), sortedParts(middle, to), compare);
  };
  return sortedParts(0, starts.length);
}
