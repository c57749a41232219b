/** @returns {Set<unknown>} A copy of `members` with `member` added or removed. */
export function toggleMember(members, member) {
  const nextMembers = new Set(members);
  return nextMembers.delete(member) ? nextMembers : nextMembers.add(member);
}

/** @returns {number[]} `numbers` in ascending order, with `number` added or removed. */
export function toggleNumber(numbers, number) {
  return [...toggleMember(numbers, number)].sort((left, right) => left - right);
}
