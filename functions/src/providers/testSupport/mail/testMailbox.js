import { randomUUID } from 'node:crypto';
import { MAIL } from '@daysheaf/config';
import * as v from 'valibot';
import { composeMessage } from '../../../mail/composeMessage.js';
import { createOutgoingMessage } from '../../../mail/testSupport/createOutgoingMessage.js';
import { mailHeaderSchema } from './mailHeaderSchema.js';

const MAX_PAGE_COUNT = 30;

export const getSubjects = (messages) => messages.map(({ subject }) => subject);
export const getTarget = ({ reference, folderId, id }) => ({ reference, folderId, id });

/** Returns the headers of consecutive pages without their repeats, which the contract allows. */
export const mergePages = (pages) => [
  ...new Map(
    pages.flatMap(({ headers }) => headers.map((header) => [header.reference, header])),
  ).values(),
];

/** Returns the operations of a test on one account. */
export function createTestMailbox({ address, createAdapter, callDriver }) {
  /** Calls a method on a new adapter, as each function call does, and validates its headers. */
  async function call(methodName, request) {
    const adapter = await createAdapter();
    try {
      const result = await adapter[methodName](request);
      const headers = methodName === 'listThread' ? result : (result?.headers ?? result?.header);
      v.parse(v.array(mailHeaderSchema), [headers ?? []].flat());
      return result;
    } finally {
      await adapter.close();
    }
  }

  async function listPages(methodName, { pageToken = null, limit = MAIL.pageSize, ...request }) {
    const pages = [];
    do {
      const page = await call(methodName, { ...request, pageToken, limit });
      expect(page.headers.length).toBeLessThanOrEqual(limit);
      expect(pages.push(page)).toBeLessThan(MAX_PAGE_COUNT);
      pageToken = page.nextPageToken;
    } while (pageToken !== null);
    return pages;
  }

  const listHeaders = async (folderId = 'inbox') =>
    mergePages(await listPages('listMessages', { folderId }));
  const listStored = async (folder = 'inbox') => callDriver('listMessages', { folder });

  return {
    address,
    call,
    callDriver,
    listPages,
    listHeaders,
    listStored,
    listTargets: async (folderId) => (await listHeaders(folderId)).map(getTarget),
    listPage: (request) =>
      call('listMessages', {
        folderId: 'inbox',
        pageToken: null,
        limit: MAIL.pageSize,
        ...request,
      }),
    findFolderId: async (name) =>
      (await call('listFolders')).find((folder) => folder.name === name).id,
    async search(query, options) {
      const request = { query, folderId: null, isUnreadOnly: false, ...options };
      return mergePages(await listPages('searchMessages', request));
    },
    async send(fields) {
      const message = createOutgoingMessage(fields);
      const options = { address, commandId: randomUUID(), message, nowMs: Date.now() };
      return call('sendMessage', await composeMessage(options));
    },
  };
}

/** Expects these subjects in each named folder at the server, newest first. */
export async function expectStored({ listStored }, subjectsByFolder) {
  const folders = Object.keys(subjectsByFolder);
  const entries = folders.map(async (name) => [name, getSubjects(await listStored(name))]);
  expect(Object.fromEntries(await Promise.all(entries))).toEqual(subjectsByFolder);
}
