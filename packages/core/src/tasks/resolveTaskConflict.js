import isEqual from 'fast-deep-equal';
import { pickFields } from '../records/recordContent.js';
import { shiftOccurrenceIndex } from './taskRepeats.js';

const getIndex = ({ repeat }) => repeat.occurrenceIndex;

const getRepeatAt = (task, occurrence) => ({
  ...shiftOccurrenceIndex(task.repeat, getIndex(occurrence) - getIndex(task)),
  timeZone: occurrence.repeat.timeZone,
});

function resolveSchedule({ base, stored, edited, merged }) {
  const indexes = [stored, edited].map(getIndex);
  const hasAdvanced = Math.max(...indexes) > getIndex(base);
  const index = hasAdvanced ? Math.max(...indexes) : Math.min(...indexes);
  // `merged` comes first, so that the later change wins a tie.
  const versions = [merged, stored, edited];
  const occurrence = versions.find((version) => getIndex(version) === index);
  const ruleSource = versions.find((version) => !isEqual(getRepeatAt(version, base), base.repeat));
  return { dueAt: occurrence.dueAt, repeat: getRepeatAt(ruleSource ?? occurrence, occurrence) };
}

function resolveCompletion({ base, stored, edited }) {
  const isChangedByEdit = edited.deleted !== (base.deleted ?? true);
  return pickFields(isChangedByEdit ? edited : stored, ['done', 'doneAt', 'deleted']);
}

/**
 * Keeps a repeating task and its completions in agreement, which edit times alone do not. The side
 * that moved the task furthest decides its open occurrence, forwards before backwards, and a changed
 * rule survives from either side. The side that added or removed a completion decides whether it
 * exists.
 * @type {import('../records/mergeEdits.js').ConflictResolver}
 */
export function resolveTaskConflict(versions, changes) {
  const { base, stored, edited } = versions;
  if (changes.repeat && base.repeat && stored.repeat) return resolveSchedule(versions);
  const isCompletion = stored.completionOf && edited.completionOf;
  return isCompletion && changes.deleted === !stored.deleted ? resolveCompletion(versions) : {};
}
