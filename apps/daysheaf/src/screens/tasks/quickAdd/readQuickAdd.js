import { LIMITS } from '@daysheaf/config';
import { createTags, taskCollection, validateFields } from '@daysheaf/core';

function readLine(line, { defaultFields, ...options }, parseQuickAdd) {
  const { parts, dueAt, priority, tags, ...parsedFields } = parseQuickAdd(line, options);
  const defaultTagNames = defaultFields.tags?.map(({ id }) => id) ?? [];
  const fields = {
    ...defaultFields,
    ...parsedFields,
    ...(dueAt && { dueAt }),
    ...(parts.some(({ type }) => type === 'priority') && { priority }),
    tags: createTags([...tags, ...defaultTagNames]),
  };
  return { fields, parts, error: Object.values(validateFields(taskCollection, fields))[0] };
}

/**
 * Reads each line of the quick-add field as a task.
 * @param {string} text
 * @param {object} options Those of `parseQuickAdd`, and the `defaultFields` of a task.
 * @param {{parseQuickAdd: Function, splitTaskLines: Function}} parser `@daysheaf/core/quickAdd`.
 * @returns {{lines: string[], tasks: object[], parts: object[], error?: string}} `parts` are the
 *   recognised parts of a single line.
 */
export function readQuickAdd(text, options, { parseQuickAdd, splitTaskLines }) {
  const pastedLines = text.trim().includes('\n') ? splitTaskLines(text) : [];
  const lines = pastedLines.length > 0 ? pastedLines : [text.replace(/\n/g, ' ')];
  if (lines.length > LIMITS.pastedTaskCount) {
    const error = `You can add up to ${LIMITS.pastedTaskCount} tasks at once.`;
    return { lines, tasks: [], parts: [], error };
  }
  const results = lines.map((line) => readLine(line, options, parseQuickAdd));
  const tasks = results.map(({ fields }) => fields);
  if (lines.length === 1) return { lines, tasks, parts: results[0].parts, error: results[0].error };

  const index = results.findIndex(({ error }) => error);
  const error = index < 0 ? undefined : `Task ${index + 1}: ${results[index].error}`;
  return { lines, tasks, parts: [], error };
}
