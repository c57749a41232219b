/** @type {(left: {id: string}, right: {id: string}) => number} Breaks a tie alike on every device. */
export const compareIds = (left, right) => (left.id < right.id ? -1 : 1);

/** @type {(left: object, right: object) => number} Orders records oldest first. */
export const compareCreationTimes = (left, right) =>
  left.createdAt - right.createdAt || compareIds(left, right);
