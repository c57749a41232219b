import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { createTextSchema, recordIdSchema, timestampSchema } from '../records/fieldSchemas.js';

/** How an account signs its messages. A record has its account's id. */
export const mailSettingsCollection = defineCollection({
  name: 'mailSettings',
  fields: {
    senderName: createTextSchema({ label: 'Your name', maxLength: LIMITS.mailSenderNameLength }),
    signature: createTextSchema({ label: 'Signature', maxLength: LIMITS.mailSignatureLength }),
  },
  defaults: { senderName: '', signature: '' },
});

/** Messages that the inbox hides before `until`. A record holds no mail content. */
export const mailSnoozeCollection = defineCollection({
  name: 'mailSnoozes',
  fields: {
    accountId: recordIdSchema,
    reference: v.pipe(v.string(), v.minLength(1), v.maxCodePoints(LIMITS.externalIdLength)),
    until: timestampSchema,
  },
  mergeGroups: [['until', 'deleted']],
});
