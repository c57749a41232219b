/**
 * Creates the changes that delete one occurrence of a series. An override of that occurrence is
 * kept: the exclusion hides it, and it may still apply to later occurrences.
 * @param {object} event
 * @param {string} recurrenceId
 * @returns {{excludedDates: {id: string}[]}}
 */
export function createExclusionChanges({ excludedDates }, recurrenceId) {
  const isExcluded = excludedDates.some(({ id }) => id === recurrenceId);
  return { excludedDates: isExcluded ? excludedDates : [...excludedDates, { id: recurrenceId }] };
}
