import { createRawSeed, createSeed, createSeeds } from './seedMessages.js';
import { getSubjects, mergePages } from './testMailbox.js';

export function describePaging(openMailbox) {
  const listInboxPages = (mailbox, request) =>
    mailbox.listPages('listMessages', { folderId: 'inbox', limit: 3, ...request });

  test.each([
    ['in order of arrival', [1, 2, 3, 30, 31, 60, 500, 9000]],
    ['newest first', [9000, 500, 60, 31, 30, 3, 2, 1]],
    ['in no order', [31, 9000, 2, 60, 1, 500, 30, 3]],
  ])('pages newest first through messages that were stored %s', async (description, offsets) => {
    const pages = await listInboxPages(await openMailbox(createSeeds(offsets)));
    expect(getSubjects(mergePages(pages)).join(' ')).toBe('M9000 M500 M60 M31 M30 M3 M2 M1');
    const times = pages.flatMap(({ headers }) => headers.map(({ receivedAt }) => receivedAt));
    expect(times).toEqual(times.toSorted((left, right) => right - left));
    expect(pages.slice(0, -1).map(({ headers }) => headers.length)).not.toContain(0);
  });

  test('orders by the time of arrival, not by the Date header', async () => {
    const lines = ['Date: Fri, 1 Jan 2100 00:00:00 +0000', 'Subject: Future', '', 'Hello'];
    const mailbox = await openMailbox([createRawSeed(lines, 2), ...createSeeds([1, 3])]);
    expect(getSubjects(await mailbox.listHeaders())).toEqual(['M3', 'Future', 'M1']);
  });

  test('pages through more messages of one second than a page holds', async () => {
    const subjects = [...'ABCDEFG'];
    const seeds = [createSeed('Older', 0), ...subjects.map((subject) => createSeed(subject, 1))];
    const headers = mergePages(await listInboxPages(await openMailbox(seeds)));
    expect(getSubjects(headers).sort()).toEqual([...subjects, 'Older']);
  });

  test('counts the unread messages beyond the first page', async () => {
    const seeds = [...createSeeds([1, 2, 3]), ...createSeeds([4, 5], { unread: false })];
    const page = await (await openMailbox(seeds)).listPage({ limit: 2 });
    expect(page).toMatchObject({ unreadCount: 3, nextPageToken: expect.any(String) });
  });

  test.each([
    ['arrive', [10, 11, 12, 13], [], 'M8 M7 M6 M5 M4 M3 M2 M1'],
    ['leave the listed page', [], ['M8', 'M7', 'M6'], 'M8 M7 M6 M5 M4 M3 M2 M1'],
    ['leave the next page', [], ['M5', 'M4', 'M3'], 'M8 M7 M6 M2 M1'],
    ['arrive and leave', [10], ['M7', 'M6', 'M4'], 'M8 M7 M6 M5 M3 M2 M1'],
  ])('leaves no gap when messages %s', async (description, offsets, removedSubjects, expected) => {
    const mailbox = await openMailbox(createSeeds([1, 2, 3, 4, 5, 6, 7, 8]));
    const firstPage = await mailbox.listPage({ limit: 3 });
    await mailbox.callDriver('addMessages', { messages: createSeeds(offsets) });
    for (const subject of removedSubjects) await mailbox.callDriver('removeMessage', { subject });
    const pages = await listInboxPages(mailbox, { pageToken: firstPage.nextPageToken });
    expect(getSubjects(mergePages([firstPage, ...pages])).join(' ')).toBe(expected);
  });

  test('leaves no gap when listed messages of the same second leave', async () => {
    const subjects = [...'ABCDEF'];
    const mailbox = await openMailbox(subjects.map((subject) => createSeed(subject)));
    const firstPage = await mailbox.listPage({ limit: 3 });
    await mailbox.callDriver('removeMessage', { subject: firstPage.headers[0].subject });
    const pages = await listInboxPages(mailbox, { pageToken: firstPage.nextPageToken });
    expect(getSubjects(mergePages([firstPage, ...pages])).sort()).toEqual(subjects);
  });

  test('accepts a token again, and with another limit', async () => {
    const mailbox = await openMailbox(createSeeds([1, 2, 3, 4, 5]));
    const firstPage = await mailbox.listPage({ limit: 2 });
    for (const limit of [1, 1_000]) {
      const pages = await listInboxPages(mailbox, { pageToken: firstPage.nextPageToken, limit });
      expect(getSubjects(mergePages([firstPage, ...pages])).join(' ')).toBe('M5 M4 M3 M2 M1');
    }
  });
}
