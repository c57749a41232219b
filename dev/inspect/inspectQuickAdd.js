import { parseArgs } from 'node:util';
import { createTags, taskCollection, validateFields } from '@daysheaf/core';
import { parseQuickAdd } from '@daysheaf/core/quickAdd';
import { DateTime, IANAZone } from 'luxon';

const USAGE = 'Usage: node dev/inspect.js quick-add TEXT --now ISO --zone ZONE';
const OPTIONS = { now: { type: 'string' }, zone: { type: 'string' } };

/**
 * Parses a line as the "Add a task" field does in the `en-US` locale.
 * @param {string[]} args
 * @returns {{title: string, dueAt: string | null, priority: number, tags: string[],
 *   repeat: object | null}}
 */
export function inspectQuickAdd(args) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const { now, zone } = values;
  if (positionals.length !== 1 || !now || !zone) throw new Error(USAGE);
  if (!IANAZone.isValidZone(zone)) throw new Error(`--zone '${zone}' is not an IANA time zone`);
  const time = DateTime.fromISO(now, { zone });
  // Luxon completes a time without a date from the system clock.
  if (!time.isValid || !/^\d{4}-?\d\d-?\d\d/.test(now)) {
    throw new Error(`--now '${now}' is not an ISO 8601 date and time`);
  }

  const options = { nowMs: time.toMillis(), timeZone: zone, languageTag: 'en-US' };
  const { title, dueAt, priority, tags, repeat } = parseQuickAdd(positionals[0], options);
  const [message] = Object.values(
    validateFields(taskCollection, { title, tags: createTags(tags) }),
  );
  if (message) throw new Error(message);
  return { title, dueAt, priority, tags, repeat };
}
