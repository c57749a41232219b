/**
 * Lays out a list during a drag. Each block that the dragged one has passed by half moves into the
 * gap.
 * @param {{blocks: {keys: string[], height: number}[], fromIndex: number}} siblings A block is
 *   the rows that move together.
 * @param {number} distance
 * @returns {{key: string, offsets: Map<string, number>, toIndex: number}}
 */
export function layoutDrag({ blocks, fromIndex }, distance) {
  const { keys, height } = blocks[fromIndex];
  const direction = distance < 0 ? -1 : 1;
  const offsets = new Map(keys.map((key) => [key, distance]));
  let toIndex = fromIndex;
  let remainingDistance = Math.abs(distance);
  while (remainingDistance > (blocks[toIndex + direction]?.height ?? Infinity) / 2) {
    toIndex += direction;
    remainingDistance -= blocks[toIndex].height;
    for (const key of blocks[toIndex].keys) offsets.set(key, -direction * height);
  }
  return { key: keys[0], offsets, toIndex };
}
