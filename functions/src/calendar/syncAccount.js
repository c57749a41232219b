import { CALENDAR_COLOURS, CALENDAR_SYNC, LIMITS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import pLimit from 'p-limit';
import { deriveDocumentId } from './eventChunks.js';
import { openSyncContext } from './openSyncContext.js';
import { planRanges } from './planRanges.js';
import { publishSync } from './publishSync.js';
import { runWithLease } from './runWithLease.js';
import { shortenText } from './shortenTexts.js';
import { getFailureReason, syncCalendar } from './syncCalendar.js';

const PARALLEL_CALENDAR_COUNT = 4;

/** Returns the fields of an account whose sync failed. */
export const getFailureChanges = (failureReason) => ({
  status: failureReason === 'needsReauth' ? 'needsReauth' : 'error',
  failureReason,
});

async function listSourceCalendars(adapter, accountId) {
  const sourceCalendars = await adapter.listCalendars();
  if (sourceCalendars.length > CALENDAR_SYNC.maxCalendarCount) {
    throw new ServiceError(
      'responseTooLarge',
      `The account has ${sourceCalendars.length} calendars.`,
    );
  }
  return sourceCalendars.map(({ externalId, name, colour, writable, isPrimary }) => {
    const id = deriveDocumentId(accountId, externalId);
    const defaultColour = CALENDAR_COLOURS[parseInt(id[0], 16) % CALENDAR_COLOURS.length].hex;
    return {
      id,
      accountId,
      externalId,
      name: shortenText(name, LIMITS.calendarNameLength),
      colour: colour?.toUpperCase() ?? defaultColour,
      writable,
      isPrimary,
    };
  });
}

async function syncCalendars(dependencies, lease, coverage) {
  const context = await openSyncContext(dependencies, lease, coverage);
  const calendars = await listSourceCalendars(context.adapter, lease.account.id);
  const results = await pLimit(PARALLEL_CALENDAR_COUNT).map(calendars, async (calendar) => {
    const { id, ...sourceFields } = calendar;
    const result = await syncCalendar(context, calendar, lease.state.calendars[id]);
    return { ...result, fields: { ...sourceFields, ...result.fields } };
  });
  const removals = Object.keys(lease.state.calendars)
    .filter((calendarId) => !calendars.some(({ id }) => id === calendarId))
    .map((calendarId) => ({ calendarId, fields: null, chunks: [] }));

  const reasons = results.map(({ fields }) => fields.failureReason);
  const failureReason = reasons.includes('needsReauth')
    ? 'needsReauth'
    : reasons.every(Boolean) && reasons[0];
  const accountChanges = failureReason
    ? getFailureChanges(failureReason)
    : { status: 'ok', failureReason: null, lastSyncAt: dependencies.clock.now() };
  return { accountChanges, results: [...results, ...removals], coverage };
}

/**
 * Syncs all calendars of an account. A provider's failure is stored in the records, not thrown.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {object} options Also takes the options of `runWithLease`.
 * @param {string[]} [options.months] `YYYY-MM` values to cover besides the window.
 * @param {string} [options.timeZone] The zone of floating times; by default the last one given.
 */
export function syncAccount(dependencies, { months, timeZone, ...leaseOptions }) {
  return runWithLease(dependencies, leaseOptions, async (lease) => {
    const ranges = planRanges({
      previousRanges: lease.state.ranges,
      requestedMonths: months ?? [],
      nowMs: dependencies.clock.now(),
    });
    const coverage = { ranges, timeZone: timeZone ?? lease.state.timeZone };
    const sync = await syncCalendars(dependencies, lease, coverage).catch((error) => ({
      accountChanges: getFailureChanges(getFailureReason(error)),
    }));
    await publishSync(dependencies, lease, sync);
  });
}
