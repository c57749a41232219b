import { DAY_MS, HOUR_MS } from '@daysheaf/config';
import { expandFields, pickFields, ServiceError } from '@daysheaf/core';
import { computeFieldDigests } from './computeFieldDigests.js';
import { restoreExceptions, updateCheckpoint } from './writeSeries.js';

const SCHEDULE_NAMES = ['times', 'rule'];
const MAX_INTERVAL_MS = 4 * 366 * DAY_MS;

const listDifferences = (left, right, names = SCHEDULE_NAMES) =>
  names.filter((name) => left[name] !== right[name]);

function assertNoDifference({ fields }, names) {
  if (names.length === 0) return;
  throw new ServiceError('conflict', `The source changed the series' ${names.join(', ')}.`, {
    details: { current: pickFields(fields, names) },
  });
}

// Tests whether a series has what the commit would have written.
async function matchesCommit({ adapter, calendarId, command, checkpoint }, digests, changedNames) {
  const { oldDigests, newDigests } = checkpoint;
  if (listDifferences(digests, newDigests).length > 0) return false;
  if (listDifferences(digests, oldDigests).length > 0) return true;
  // Ending a series at an RDATE changes none of its fields.
  return changedNames.length > 0
    ? listDifferences(digests, newDigests, changedNames).length === 0
    : !(await adapter.readEvent({ calendarId, target: command.target }));
}

// The split moves with the series. The margin is for a daylight-saving change.
function continuesAfterSplit({ fields }, { headLengthMs }) {
  const fromMs = Date.parse(fields.times.start) + headLengthMs - HOUR_MS;
  const instances = expandFields(fields, { fromMs, toMs: fromMs + MAX_INTERVAL_MS });
  return instances.some(({ start }) => Date.parse(start) >= fromMs);
}

/**
 * Completes the write that `context.checkpoint` describes if its commit reached the source, and
 * otherwise removes the tail of its split.
 * @param {object} context
 * @param {{canReuseTail: boolean}} options Whether the tail of an unchanged series can stay.
 * @returns {Promise<{eventId: string | null} | null>} Null when the command is still to be applied.
 * @throws {ServiceError} `conflict` or `notFound` if the series was moved or deleted elsewhere.
 */
export async function resumeSeriesWrite(context, { canReuseTail }) {
  const { adapter, calendarId, command, checkpoint } = context;
  if (!checkpoint) return null;
  const { outcome, oldDigests, newDigests, tailKey } = checkpoint;
  const { eventId } = command.target;
  const series = await adapter.readSeries({ calendarId, eventId });
  const tailId = tailKey && (await adapter.findCreatedId({ calendarId, commandId: tailKey }));
  const tail = tailId && (await adapter.readSeries({ calendarId, eventId: tailId }));
  const digests = computeFieldDigests(series?.fields);
  const changedNames = listDifferences(oldDigests, newDigests, Object.keys(newDigests));

  // Exchange can report a conflict for a write that it has applied.
  if (
    outcome === 'written' ||
    (outcome !== 'unsent' && (await matchesCommit(context, digests, changedNames)))
  ) {
    if (digests.times === newDigests.times) await restoreExceptions(context);
    // Someone else can have made the same move without the command's other changes.
    const missingNames = changedNames.filter((name) => digests[name] === oldDigests[name]);
    if (series && outcome !== 'written') assertNoDifference(series, missingNames);
    if (command.type === 'delete') return { eventId: null };
    return { eventId: tailKey ? tailId : eventId };
  }

  // If the head was changed after the commit, the tail holds the only copy of its occurrences.
  const movedNames = listDifferences(digests, oldDigests);
  const canBeEnded = tail && outcome === 'unknown' && movedNames.length > 0;
  if (canBeEnded && !(series && continuesAfterSplit(series, checkpoint))) {
    return { eventId: tailId };
  }
  if (tail && canReuseTail && series?.version === checkpoint.version) return null;

  await tail?.remove();
  // Google never gives the id of a deleted event to a new one.
  if (tailKey) await updateCheckpoint(context, { tailKey: undefined });
  if (!series) throw new ServiceError('notFound', 'The source has deleted the series.');
  assertNoDifference(series, movedNames);
  return null;
}
