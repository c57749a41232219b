/** @returns {number[]} `numbers` in ascending order, with `number` added or removed. */
export function toggleNumber(numbers, number) {
  if (numbers.includes(number)) return numbers.filter((item) => item !== number);
  return [...numbers, number].sort((left, right) => left - right);
}
