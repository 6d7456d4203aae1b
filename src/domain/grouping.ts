/** Puts each item into the first group whose first item it is near, or else into a new group. */
export function groupNearItems<Item>(
  items: readonly Item[],
  areNear: (first: Item, second: Item) => boolean,
): [Item, ...Item[]][] {
  const groups: [Item, ...Item[]][] = [];
  for (const item of items) {
    const group = groups.find(([first]) => areNear(first, item));
    if (group) group.push(item);
    else groups.push([item]);
  }
  return groups;
}
