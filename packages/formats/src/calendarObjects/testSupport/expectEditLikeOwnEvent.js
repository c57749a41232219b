import { listOccurrences, planEventDeletion, planEventUpdate } from '@daysheaf/core';
import { parseCalendarFile } from '../../icalendar/index.js';
import { editObject, listEvents } from './objects.js';

const formatInstances = (instances) =>
  instances.map(({ start, end, title, location }) => [start, end, title, location].join()).sort();

/**
 * Expects that the edited resources, when read again, show what the same edit of the imported event
 * shows. Returns those resources.
 */
export function expectEditLikeOwnEvent(text, changes, options) {
  const { index, scope, range, viewer } = options;
  const query = { ...range, timeZone: viewer.timeZone };
  const { fields } = parseCalendarFile({ bytes: Buffer.from(text), fileName: 'a' }).records.at(-1);
  const { recurrenceId } = listOccurrences([fields], query).occurrences[index];
  const target = { recurrenceId, scope, timeZone: viewer.timeZone };
  const { event, remainder } = changes
    ? planEventUpdate(fields, { ...target, changes })
    : { remainder: planEventDeletion(fields, target) };
  const texts = editObject(text, changes, options);
  expect(formatInstances(listEvents(texts, options))).toEqual(
    formatInstances(listOccurrences([event, remainder].filter(Boolean), query).occurrences),
  );
  return texts;
}
