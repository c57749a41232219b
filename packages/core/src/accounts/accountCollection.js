import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { createTextSchema, timestampSchema } from '../records/fieldSchemas.js';

/**
 * The user's connected accounts, without credentials. `address` is the e-mail address or user
 * name, or a subscription's host. `serverUrl` is set for `caldav` only, `mailServers` for `imap`,
 * and `appleAccount`, the sign-in address, for `icloud`. `lastSyncAt` concerns the calendars, and
 * `eventIndexHash` changes whenever their cached events do.
 */
export const accountCollection = defineCollection({
  name: 'accounts',
  writer: 'server',
  fields: {
    provider: v.picklist(['google', 'microsoft', 'icloud', 'caldav', 'subscription', 'imap']),
    kind: v.picklist(['calendar', 'mail', 'both']),
    label: createTextSchema({
      label: 'Name',
      maxLength: LIMITS.accountLabelLength,
      isRequired: true,
    }),
    address: v.string(),
    serverUrl: v.nullable(v.string()),
    mailServers: v.nullish(v.looseObject({})),
    appleAccount: v.nullish(v.string()),
    status: v.picklist(['ok', 'needsReauth', 'error']),
    failureReason: v.nullable(v.string()),
    lastSyncAt: v.nullable(timestampSchema),
    eventIndexHash: v.nullable(v.string()),
  },
  defaults: { serverUrl: null, failureReason: null, lastSyncAt: null, eventIndexHash: null },
});

/** @type {(account: {kind: string}) => boolean} */
export const hasCalendar = ({ kind }) => kind !== 'mail';

/** @type {(account: {kind: string}) => boolean} */
export const hasMail = ({ kind }) => kind !== 'calendar';
