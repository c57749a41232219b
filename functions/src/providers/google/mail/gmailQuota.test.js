import { MINUTE_MS } from '@daysheaf/config';
import { createManySeeds } from '../../http/testSupport/createManySeeds.js';
import { openFolderCopy } from '../../testSupport/mail/openFolderCopy.js';
import { createSeeds } from '../../testSupport/mail/seedMessages.js';
import { getSubjects, getTarget } from '../../testSupport/mail/testMailbox.js';
import { setUpGmail } from './testSupport/setUpGmail.js';

const { openMailbox } = setUpGmail();

const isBatch = ({ url }) => url.endsWith('/batch/gmail/v1');
const getBatchSizes = ({ requests }) =>
  requests.filter(isBatch).map(({ body }) => String(body).match(/^Content-ID/gm).length);
const getQuotaUsed = async (mailbox) => (await mailbox.callDriver('getUsage')).quotaUsed;

async function measureUnits(mailbox, runCalls) {
  const initialCount = await getQuotaUsed(mailbox);
  await runCalls();
  return (await getQuotaUsed(mailbox)) - initialCount;
}

/** Replaces the answers to the first two members of the next `batchCount` batches with an error. */
function failMembers(
  mailbox,
  { status, batchCount = 1, headerLines = ['Retry-After: 0'], ...error },
) {
  const answer = [`HTTP/1.1 ${status} Error`, ...headerLines, '', JSON.stringify({ error })].join(
    '\r\n',
  );
  mailbox.interceptRequests(async (request, forwardRequest) => {
    if (!isBatch(request) || getBatchSizes(mailbox).length > batchCount) return null;
    const response = await forwardRequest();
    const pattern = /(?<=<response-[01]>\r\n\r\n).*?(?=\r\n--)/gs;
    return new Response((await response.text()).replace(pattern, answer), response);
  });
}

afterEach(() => jest.restoreAllMocks());

describe('quota budget', () => {
  test('stops paging and fetching ahead while the user can still act, until units expire', async () => {
    const mailbox = await openMailbox(createManySeeds(250));
    const firstPage = await mailbox.listPage();
    const targets = firstPage.headers.map(getTarget);
    let pageToken = firstPage.nextPageToken;
    const listRemainingPages = async () => {
      while (pageToken) pageToken = (await mailbox.listPage({ pageToken })).nextPageToken;
    };
    const fetchAhead = async () => {
      const adapter = mailbox.createAdapter();
      for (const target of targets) await adapter.readMessage(target);
    };
    const error = await listRemainingPages().catch((reason) => reason);
    expect(error.reason).toBe('rateLimited');
    // A refusal by Gmail would have a status.
    expect(error.details).toEqual({ retryAfterMs: expect.any(Number) });
    expect(error.details.retryAfterMs).toBeLessThanOrEqual(MINUTE_MS);
    await expect(fetchAhead()).rejects.toMatchObject({ reason: 'rateLimited' });

    const search = { query: 'Hello', folderId: null, pageToken: null, limit: 50 };
    expect((await mailbox.call('searchMessages', search)).headers).toHaveLength(25);
    await mailbox.call('listChanges', { folderId: 'inbox', cursor: firstPage.cursor, since: 0 });
    for (const target of targets.slice(0, 10)) await mailbox.call('readMessage', target);
    await mailbox.call('moveMessages', { targets, folderId: 'trash' });
    await mailbox.send();
    expect(await getQuotaUsed(mailbox)).toBeLessThan(6_000);

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MINUTE_MS);
    await listRemainingPages();
    expect(pageToken).toBeNull();
  });

  test('reads only the messages that may have entered the folder', async () => {
    const mailbox = await openMailbox(createSeeds([1, 2, 3]));
    const copy = await openFolderCopy(mailbox);
    await mailbox.callDriver('changeMessage', { subject: 'M1', changes: { unread: false } });
    await mailbox.callDriver('changeMessage', { subject: 'M2', changes: { folder: 'archive' } });
    await mailbox.callDriver('removeMessage', { subject: 'M3' });
    expect(await measureUnits(mailbox, copy.sync)).toBe(3);
    await mailbox.callDriver('addMessages', { messages: createSeeds([4]) });
    expect(await measureUnits(mailbox, copy.sync)).toBe(23);
    expect((await copy.sync()).lines).toEqual(['M4', 'M1 read']);
  });

  test('moves many messages to the trash in one call', async () => {
    const mailbox = await openMailbox(createManySeeds(25));
    const request = { targets: await mailbox.listTargets(), folderId: 'trash' };
    expect(await measureUnits(mailbox, () => mailbox.call('moveMessages', request))).toBe(50);
    expect(await mailbox.listStored('trash')).toHaveLength(25);
  });
});

describe('batch members', () => {
  test.each([
    [429, 'rateLimitExceeded'],
    [403, 'userRateLimitExceeded'],
  ])('sends only those throttled with %i again', async (status, reason) => {
    const mailbox = await openMailbox(createManySeeds(3));
    failMembers(mailbox, { status, errors: [{ reason }] });
    expect(getSubjects(await mailbox.listHeaders())).toEqual(['M2', 'M1', 'M0']);
    expect(getBatchSizes(mailbox)).toEqual([3, 2]);
  });

  test('fails the page rather than omit members that stay throttled', async () => {
    const mailbox = await openMailbox(createManySeeds(3));
    failMembers(mailbox, { status: 429, batchCount: Infinity });
    await expect(mailbox.listPage()).rejects.toMatchObject({ reason: 'rateLimited' });
    expect(getBatchSizes(mailbox)).toEqual([3, 2, 2]);
  });

  test('does not retry before the time that an error message names', async () => {
    const mailbox = await openMailbox(createManySeeds(3));
    const retryTime = new Date(Date.now() + 15 * MINUTE_MS).toISOString();
    const message = `User-rate limit exceeded.  Retry after ${retryTime}`;
    failMembers(mailbox, { status: 429, headerLines: [], message });
    const error = await mailbox.listPage().catch((reason) => reason);
    expect(error.details.retryAfterMs).toBeGreaterThan(14 * MINUTE_MS);
    expect(getBatchSizes(mailbox)).toEqual([3]);
  });

  test.each([400, 401, 500])('reads those that fail with %i alone', async (status) => {
    const mailbox = await openMailbox(createManySeeds(3));
    failMembers(mailbox, { status });
    expect(getSubjects(await mailbox.listHeaders())).toEqual(['M2', 'M1', 'M0']);
    expect(mailbox.requests.filter(({ url }) => url.includes('format=metadata'))).toHaveLength(2);
  });

  test('continues past a page whose messages were all deleted after the listing', async () => {
    const mailbox = await openMailbox(createManySeeds(3));
    failMembers(mailbox, { status: 404 });
    const page = await mailbox.listPage({ limit: 2 });
    expect(page).toMatchObject({ headers: [{ subject: 'M0' }], nextPageToken: null });
  });
});
