import { LIMITS, MAIL } from '@daysheaf/config';
import { recordIdSchema } from '@daysheaf/core';
import { mailTargetSchema, outgoingMessageSchema } from '@daysheaf/core/mail';
import { findIanaZone } from '@daysheaf/formats/zoneNames';
import * as v from 'valibot';

const MAX_TOKEN_LENGTH = 50_000;

const createStringSchema = (maxLength) => v.pipe(v.string(), v.maxCodePoints(maxLength));
const createTargetsSchema = (maxCount) =>
  v.pipe(v.array(mailTargetSchema), v.nonEmpty(), v.maxLength(maxCount));
const unsignedSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const tokenSchema = v.pipe(createStringSchema(MAX_TOKEN_LENGTH), v.nonEmpty());
const idSchema = mailTargetSchema.entries.folderId;
const pageToken = v.nullish(tokenSchema, null);
const commandId = v.pipe(v.string(), v.uuid());
const targets = createTargetsSchema(MAIL.maxTargetCount);

const defineRequest = (type, entries) =>
  v.strictObject({ type: v.literal(type), accountId: recordIdSchema, ...entries });

/** The argument of `readMail`. */
export const readRequestSchema = v.variant('type', [
  defineRequest('folders'),
  defineRequest('page', {
    folderId: idSchema,
    pageToken,
    limit: v.pipe(unsignedSchema, v.minValue(1), v.maxValue(MAIL.maxPageSize)),
  }),
  defineRequest('changes', { folderId: idSchema, cursor: tokenSchema, since: unsignedSchema }),
  defineRequest('search', {
    query: createStringSchema(LIMITS.mailQueryLength),
    folderId: v.nullable(idSchema),
    isUnreadOnly: v.boolean(),
    pageToken,
  }),
  defineRequest('thread', {
    threadId: idSchema,
    subject: createStringSchema(LIMITS.mailSubjectLength),
  }),
  defineRequest('messages', {
    targets: createTargetsSchema(MAIL.maxBodyBatchSize),
    timeZone: v.pipe(
      v.string(),
      v.transform((name) => findIanaZone(name) ?? 'UTC'),
    ),
  }),
  defineRequest('attachment', {
    target: mailTargetSchema,
    index: unsignedSchema,
    offset: unsignedSchema,
  }),
]);

// The Firebase client sends an undefined value as null.
const markSchema = v.optional(
  v.pipe(
    v.nullable(v.boolean()),
    v.transform((value) => value ?? undefined),
  ),
);

/** The argument of `runMailCommand`. */
export const mailCommandSchema = v.variant('type', [
  defineRequest('mark', { commandId, targets, unread: markSchema, flagged: markSchema }),
  defineRequest('move', { commandId, targets, folderId: idSchema }),
]);

/** The argument of `sendMail`. */
export const sendRequestSchema = v.strictObject({
  commandId,
  accountId: recordIdSchema,
  message: outgoingMessageSchema,
});
