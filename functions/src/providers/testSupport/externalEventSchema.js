import * as v from 'valibot';

const timeSchema = v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\d(T\d\d:\d\d:\d\dZ)?$/));
const nullableStringSchema = v.nullable(v.string());

/** The instance that every adapter must return. */
export const externalEventSchema = v.strictObject({
  eventId: v.string(),
  recurrenceId: v.nullable(timeSchema),
  instanceId: nullableStringSchema,
  uid: nullableStringSchema,
  title: v.string(),
  location: v.string(),
  notes: v.string(),
  allDay: v.boolean(),
  start: timeSchema,
  end: timeSchema,
  timeZone: nullableStringSchema,
  rule: nullableStringSchema,
  alerts: v.array(v.number()),
  attendees: v.array(
    v.strictObject({
      email: v.string(),
      name: nullableStringSchema,
      response: v.picklist(['accepted', 'tentative', 'declined', 'needsAction']),
      isOrganiser: v.boolean(),
      isSelf: v.boolean(),
    }),
  ),
  meetingUrl: nullableStringSchema,
  isBusy: v.boolean(),
  canEdit: v.boolean(),
});
