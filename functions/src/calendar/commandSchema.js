import { LIMITS } from '@daysheaf/config';
import { eventFieldSchemas, recordIdSchema } from '@daysheaf/core';
import * as v from 'valibot';

const sourceIdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(LIMITS.urlLength));
const timeSchema = v.union([v.pipe(v.string(), v.isoDate()), v.pipe(v.string(), v.isoTimestamp())]);
const target = v.object({
  eventId: sourceIdSchema,
  recurrenceId: v.nullable(timeSchema),
  instanceId: v.nullable(sourceIdSchema),
  start: timeSchema,
});
const scope = v.nullish(v.picklist(['this', 'following', 'all']), 'this');
// These values came from the source, so they can be outside the limits of what is written.
const base = v.record(v.picklist(Object.keys(eventFieldSchemas)), v.unknown());
const fields = v.strictObject(eventFieldSchemas);

const defineCommand = (type, entries) =>
  v.strictObject({
    type: v.literal(type),
    commandId: v.pipe(v.string(), v.uuid()),
    accountId: recordIdSchema,
    calendarId: recordIdSchema,
    ...entries,
  });

/** The argument of `runCalendarCommand`. */
export const commandSchema = v.pipe(
  v.variant('type', [
    defineCommand('create', { fields }),
    defineCommand('update', { target, scope, base, changes: v.partial(fields) }),
    defineCommand('delete', { target, scope, base }),
    defineCommand('reply', {
      target,
      scope: v.pipe(scope, v.notValue('following')),
      response: v.picklist(['accepted', 'tentative', 'declined']),
    }),
  ]),
  v.check(
    (command) =>
      command.changes?.rule === undefined ||
      command.target.recurrenceId === null ||
      command.scope !== 'this',
    'One occurrence has no rule.',
  ),
);
