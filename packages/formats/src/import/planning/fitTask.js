import { LIMITS } from '@daysheaf/config';
import { createTags, pickFields, taskCollection, validateFields } from '@daysheaf/core';
import { truncateText } from '../../truncateText.js';
import { cleanLine, cleanText, splitText, toTimestamp } from './texts.js';

const LABELS = {
  priority: 'Priority',
  dueAt: 'Due date',
  repeat: 'Repeat',
  durationMinutes: 'Duration in minutes',
  reminderMinutes: 'Reminder in minutes before',
  reminderTime: 'Reminder time',
};

/** @type {(task: import('../importTypes.js').ImportedTask) => string} Empty if it has no text. */
export const getWholeTitle = ({ title, notes }) =>
  cleanLine(title) ||
  truncateText(cleanLine(cleanText(notes).trim().split('\n', 1)[0]), LIMITS.taskTitleLength);

function fitTags(tags, keepAsText) {
  const names = createTags(tags.map(cleanLine).filter(Boolean)).map(({ id }) => id);
  const keptNames = names
    .slice(0, LIMITS.taskTagCount)
    .map((name) => truncateText(name, LIMITS.taskTagLength));
  const otherNames = names.filter((name, index) => name !== keptNames[index]);
  if (otherNames.length > 0) {
    keepAsText(
      `Tags: ${otherNames.join(', ')}`,
      `A task has up to ${LIMITS.taskTagCount} tags of ${LIMITS.taskTagLength} characters. The others are in its notes.`,
    );
  }
  return createTags(keptNames);
}

function fitValues(task, keepAsText) {
  const values = pickFields(task, Object.keys(LABELS));
  const invalidNames = new Set(Object.keys(validateFields(taskCollection, values)));
  if (!values.dueAt || invalidNames.has('dueAt')) invalidNames.add('repeat');
  for (const name of invalidNames) {
    const value = values[name]?.rule ?? values[name];
    delete values[name];
    if (!value) continue;
    keepAsText(
      `${LABELS[name]}: ${value}`,
      `A value that a task cannot hold is in its notes (${LABELS[name].toLowerCase()}).`,
    );
  }
  return values;
}

/**
 * Fits a task to the limits. What has no field moves to its notes.
 * @param {import('../importTypes.js').ImportedTask} task
 * @param {string} [formerParentTitle] Of a subtask that moves up to the first level.
 * @returns {{fields: object, explanations: string[], longNotes: string | null}} `longNotes` is the
 *   whole text of notes that are too long for a task.
 */
export function fitTask(task, formerParentTitle) {
  const [title, titleRest] = splitText(getWholeTitle(task), LIMITS.taskTitleLength);
  const texts = [titleRest, cleanText(task.notes).replace(/\r\n?/g, '\n').trim()];
  const explanations = [];
  function keepAsText(text, explanation) {
    texts.push(cleanText(text));
    explanations.push(explanation);
  }
  if (titleRest) {
    explanations.push(
      `A title has up to ${LIMITS.taskTitleLength} characters. The rest is in the task’s notes.`,
    );
  }
  if (formerParentTitle) {
    keepAsText(
      `Subtask of: ${truncateText(formerParentTitle, LIMITS.taskTitleLength)}`,
      'Subtasks have one level, so it moved up. Its notes name the task that it was under.',
    );
  }
  const values = fitValues(task, keepAsText);
  const tags = fitTags(task.tags ?? [], keepAsText);
  const wholeNotes = texts.filter(Boolean).join('\n\n');
  const [notes, notesRest] = splitText(wholeNotes, LIMITS.taskNotesLength);
  if (notesRest) {
    explanations.push(
      'Its notes are too long for a task. The whole text is in a note with the same title.',
    );
  }
  const done = Boolean(task.done);
  const doneAt = done ? (toTimestamp(task.doneAt) ?? null) : null;
  return {
    fields: { ...taskCollection.defaults, ...values, title, notes, tags, done, doneAt },
    explanations,
    longNotes: notesRest ? wholeNotes : null,
  };
}
