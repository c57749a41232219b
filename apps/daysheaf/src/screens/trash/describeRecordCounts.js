import { COLLECTIONS } from '@daysheaf/core';

/**
 * @param {{collection: string}[]} references At least one.
 * @param {{formatCount: Function}} formatter
 * @returns {string} For example "1 list, 3 tasks and 2 events".
 */
export function describeRecordCounts(references, { formatCount }) {
  const texts = Object.values(COLLECTIONS).flatMap(({ name, trash }) => {
    const recordCount = references.filter(({ collection }) => collection === name).length;
    return recordCount > 0 ? formatCount(recordCount, trash.noun) : [];
  });
  return texts.length > 1 ? `${texts.slice(0, -1).join(', ')} and ${texts.at(-1)}` : texts[0];
}
