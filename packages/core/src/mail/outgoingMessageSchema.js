import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { parseEmailAddress } from '../profile/emailSchema.js';
import { createTextSchema, recordIdSchema } from '../records/fieldSchemas.js';

/** Most ids in a References header. */
export const MAX_REFERENCE_COUNT = 100;
/** Most characters in a name, a content type or a message id: the length of a header line. */
export const MAX_HEADER_VALUE_LENGTH = 998;

const NON_ASCII_LETTER_PATTERN = /(?![a-z0-9])[\p{L}\p{M}\p{N}]/giu;

/**
 * @param {string} text
 * @returns {string} `text` with a space for each run of line breaks and control characters.
 */
export function joinLines(text) {
  return text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ');
}

/**
 * @param {string} text
 * @returns {boolean} Whether `text` is exactly one address. Only its domain can be non-ASCII.
 */
export function isValidMailAddress(text) {
  const asciiText = text.replace(/@.*/, (domain) => domain.replace(NON_ASCII_LETTER_PATTERN, 'x'));
  return /^[!-~]+$/.test(asciiText) && parseEmailAddress(asciiText) !== null;
}

const createStringSchema = (maxLength) => v.pipe(v.string(), v.maxCodePoints(maxLength));
const createListSchema = (schema, maxLength) => v.pipe(v.array(schema), v.maxLength(maxLength));

const idSchema = v.pipe(createStringSchema(LIMITS.externalIdLength), v.minLength(1));
const lineSchema = v.pipe(createStringSchema(MAX_HEADER_VALUE_LENGTH), v.transform(joinLines));
const textSchema = createTextSchema({ label: 'The message', maxLength: LIMITS.mailTextLength });
const createLineSchema = (options) => v.pipe(createTextSchema(options), v.transform(joinLines));

/** A Message-ID with its angle brackets. */
export const messageIdSchema = v.pipe(
  createStringSchema(MAX_HEADER_VALUE_LENGTH),
  v.regex(/^<[!-;=?-~]+>$/),
);

const recipientsSchema = v.array(
  v.object({
    name: lineSchema,
    address: v.pipe(
      v.string(),
      v.check(isValidMailAddress, ({ input }) => `“${input}” isn’t a valid email address.`),
    ),
  }),
);

const countRecipients = ({ to, cc, bcc }) => to.length + cc.length + bcc.length;
const checkRecipientCount = (isValid, message) =>
  v.forward(
    v.check((input) => isValid(countRecipients(input)), message),
    ['to'],
  );

/** A `MailTarget`. */
export const mailTargetSchema = v.object({
  reference: idSchema,
  folderId: idSchema,
  id: v.optional(idSchema),
});

/**
 * An `OutgoingMessage`. Parsing puts the subject and every name on one line. The message of an
 * issue is written for the user and can quote an address, so it must not be logged.
 */
export const outgoingMessageSchema = v.pipe(
  v.object({
    senderName: createLineSchema({ label: 'Your name', maxLength: LIMITS.mailSenderNameLength }),
    to: recipientsSchema,
    cc: recipientsSchema,
    bcc: recipientsSchema,
    subject: createLineSchema({ label: 'Subject', maxLength: LIMITS.mailSubjectLength }),
    text: textSchema,
    thread: v.nullable(
      v.object({
        inReplyTo: v.nullable(messageIdSchema),
        references: createListSchema(messageIdSchema, MAX_REFERENCE_COUNT),
        threadId: v.nullable(idSchema),
      }),
    ),
    quote: v.nullable(v.object({ attribution: textSchema, text: textSchema })),
    source: v.nullable(
      v.object({
        accountId: recordIdSchema,
        target: mailTargetSchema,
        attachmentIndexes: createListSchema(
          v.pipe(v.number(), v.integer(), v.minValue(0)),
          LIMITS.mailAttachmentCount,
        ),
        preamble: v.nullable(textSchema),
      }),
    ),
    attachments: createListSchema(
      v.object({
        name: lineSchema,
        contentType: lineSchema,
        // The repeated group in the pattern of `v.base64` overflows the stack on a large file.
        content: v.pipe(v.string(), v.regex(/^[A-Za-z0-9+/]*={0,2}$/, 'Expected Base64.')),
      }),
      LIMITS.mailAttachmentCount,
    ),
    invitationReply: v.nullable(
      v.object({
        calendarText: createStringSchema(LIMITS.recordBytes),
        response: v.picklist(['accepted', 'tentative', 'declined']),
      }),
    ),
  }),
  checkRecipientCount((count) => count > 0, 'Add at least one recipient.'),
  checkRecipientCount(
    (count) => count <= LIMITS.mailRecipientCount,
    `A message can have up to ${LIMITS.mailRecipientCount} recipients.`,
  ),
);
