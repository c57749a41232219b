import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { LIMITS } from '@daysheaf/config';
import { listOccurrences } from '@daysheaf/core';
import { assertImportSize, parseCalendarFile } from '@daysheaf/formats/icalendar';
import { DateTime, IANAZone } from 'luxon';

const USAGE = 'Usage: node dev/inspect.js calendar FILE --from ISO --to ISO --zone ZONE';
const OPTIONS = { from: { type: 'string' }, to: { type: 'string' }, zone: { type: 'string' } };

function parseArguments(args) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const { from, to, zone } = values;
  if (positionals.length !== 1 || !from || !to || !zone) throw new Error(USAGE);
  if (!IANAZone.isValidZone(zone)) throw new Error(`--zone '${zone}' is not an IANA time zone`);
  const [fromMs, toMs] = ['from', 'to'].map((name) => {
    const time = DateTime.fromISO(values[name], { zone });
    if (!time.isValid) throw new Error(`--${name} '${values[name]}' is not an ISO 8601 time`);
    return time.toMillis();
  });
  if (toMs <= fromMs) throw new Error(`--to '${to}' is not after --from '${from}'`);
  return { filePath: positionals[0], query: { fromMs, toMs, timeZone: zone } };
}

// UTF-8 bytes sort in code point order, unlike JavaScript strings.
const compareCodePoints = (left, right) => Buffer.compare(Buffer.from(left), Buffer.from(right));

function compareRows(left, right) {
  if (left.start === right.start) return compareCodePoints(left.title, right.title);
  return left.start < right.start ? -1 : 1;
}

/**
 * Lists the occurrences of the records that importing a file would store. Skipped items, warnings
 * and series that were cut short go to standard error.
 * @param {string[]} args
 * @returns {Promise<{title: string, start: string, end: string, allDay: boolean}[]>}
 */
export async function inspectCalendar(args) {
  const { filePath, query } = parseArguments(args);
  assertImportSize((await stat(filePath)).size);
  const bytes = await readFile(filePath);
  const { records, skipped, warnings } = parseCalendarFile({ bytes, fileName: basename(filePath) });
  for (const { title, explanation } of skipped) console.error(`Skipped '${title}': ${explanation}`);
  for (const warning of warnings) console.error(warning);

  const events = records
    .filter(({ collection }) => collection === 'events')
    .map(({ id, fields }) => ({ id, ...fields }));
  const { occurrences, incompleteEventIds } = listOccurrences(events, query);
  const incompleteIds = new Set(incompleteEventIds);
  for (const { title } of events.filter(({ id }) => incompleteIds.has(id))) {
    console.error(
      `Incomplete '${title}': over ${LIMITS.seriesOccurrenceCount} occurrences or the work budget`,
    );
  }
  return occurrences
    .map(({ title, start, end, allDay }) => ({ title, start, end, allDay }))
    .sort(compareRows);
}
