import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';

const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(LIMITS.externalIdLength));
const addressSchema = v.strictObject({ name: v.string(), address: v.string() });

/** A MailHeader. */
export const mailHeaderSchema = v.strictObject({
  id: idSchema,
  reference: idSchema,
  folderId: idSchema,
  threadId: idSchema,
  from: addressSchema,
  to: v.pipe(v.array(addressSchema), v.maxLength(20)),
  subject: v.string(),
  snippet: v.pipe(v.string(), v.maxCodePoints(160), v.regex(/^.*$/)),
  receivedAt: v.pipe(v.number(), v.integer()),
  unread: v.boolean(),
  flagged: v.boolean(),
  hasAttachments: v.boolean(),
});
