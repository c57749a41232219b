import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns seeded pickers. `pickInteger` includes both bounds. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  const pickInteger = (min, max) => uniformInt(generator, min, max);
  const pickItem = (items) => items[pickInteger(0, items.length - 1)];
  const pickTime = () => `${String(pickInteger(7, 19)).padStart(2, '0')}:${pickItem(['00', '30'])}`;
  return { pickInteger, pickItem, pickTime };
}
