import { eventCollection, pickFields } from '@daysheaf/core';
import { deriveId } from '../deriveId.js';
import { assertStorableFields } from '../importLimits.js';
import { mapInSteps } from '../steps.js';
import { createEventFields } from './createEventFields.js';
import { parseExportedUid } from './exportedIds.js';

const FIELD_NAMES = Object.keys(eventCollection.fields);

// The parts of a series that was split share one `externalId`. The earliest comes first. A part that
// the file lists under its own id is no longer one of them.
function listStoredParts(externalId, { calendarId, account, exportedIds }) {
  const exportedEvent = account.findExportedEvent(externalId);
  if (exportedEvent) return [exportedEvent];
  const parts = [];
  for (const event of account.listEvents(externalId)) {
    if (event.calendarId !== calendarId || exportedIds.has(event.id)) continue;
    if (event.start < parts[0]?.start) parts.unshift(event);
    else parts.push(event);
  }
  return parts;
}

function* createEvent(group, storedEvent, { calendarId, report }) {
  const exportedId = parseExportedUid(group.externalId);
  const externalId = exportedId ? (storedEvent?.externalId ?? null) : group.externalId;
  const storedFields = storedEvent && pickFields(storedEvent, FIELD_NAMES);
  const content = yield* createEventFields(group, storedFields, report);
  const fields = { calendarId, externalId, ...content };
  // Only a series has parts whose size is not limited while it is read.
  if (fields.recurrence) assertStorableFields(eventCollection, fields);
  const id = storedEvent?.id ?? exportedId ?? deriveId(calendarId, externalId);
  return { collection: eventCollection.name, id, fields };
}

/**
 * Converts the events of one file to records of a calendar.
 * @param {import('./groupEntries.js').EntryGroup[]} groups
 * @param {{
 *   calendarId: string,
 *   account: import('./indexAccount.js').AccountIndex,
 *   report: import('../createImportReport.js').ImportReport,
 * }} target
 * @returns {import('../steps.js').Steps<{records: object[], deletedIds: string[]}>} `deletedIds` are
 *   the events that the file cancels or replaces.
 */
export function* planEvents(groups, target) {
  const { report } = target;
  const exportedIds = yield* mapInSteps(groups, ({ externalId }) => parseExportedUid(externalId));
  const context = { ...target, exportedIds: new Set(exportedIds.filter(Boolean)) };
  const records = [];
  const deletedIds = [];
  for (const group of groups) {
    yield;
    const { externalId, master, exceptions } = group;
    const [storedEvent, ...laterParts] = listStoredParts(externalId, context);
    const replacedIds = master ? laterParts.map(({ id }) => id) : [];
    const { title } = master ?? exceptions[0];
    const isCancelled = master
      ? master.isCancelled
      : !storedEvent && exceptions.every((exception) => exception.isCancelled);
    if (isCancelled) {
      if (storedEvent) deletedIds.push(storedEvent.id, ...replacedIds);
      else report.skipped.push({ title, explanation: 'It is cancelled.' });
      continue;
    }
    const record = yield* report.readOrSkipInSteps(title, createEvent(group, storedEvent, context));
    if (!record) continue;
    records.push(record);
    deletedIds.push(...replacedIds);
  }
  return { records, deletedIds };
}
