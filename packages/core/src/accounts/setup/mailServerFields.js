import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { createTextSchema } from '../../records/fieldSchemas.js';

const createHostSchema = (example) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.toLowerCase(),
    v.regex(/^[a-z0-9][a-z0-9.-]{0,252}$/, `Enter a name such as ${example}.`),
  );
const portSchema = v.message(
  v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(65_535)),
  'Enter 1 to 65535.',
);

/** Schemas of a mail account's typed servers. An empty `username` means the account's address. */
export const MAIL_SERVER_FIELDS = {
  imapHost: createHostSchema('imap.example.com'),
  imapPort: portSchema,
  smtpHost: createHostSchema('smtp.example.com'),
  smtpPort: portSchema,
  username: v.nullish(createTextSchema({ label: 'User name', maxLength: LIMITS.emailLength })),
};
