/** Returns an item for any `index` of 0 or more, or undefined when `items` is empty. */
export function pickItem(items, index) {
  return items[index % items.length]
}
