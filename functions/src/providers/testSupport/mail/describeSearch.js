import { createSeed, createSeeds } from './seedMessages.js';
import { getSubjects, getTarget } from './testMailbox.js';

const SEEDS = [
  createSeed('Invoice March', 1, { folder: 'archive', text: 'Payment is due', unread: false }),
  createSeed('Question', 2, {
    folder: 'sent',
    to: 'billing@shop.test',
    text: 'My invoice',
    unread: false,
  }),
  createSeed('Invoice April', 3, { from: 'Shop <billing@shop.test>' }),
  createSeed('Invoice prize', 4, { folder: 'junk' }),
  createSeed('Invoice copy', 5, { folder: 'trash' }),
  createSeed('Grüße', 6, { text: 'Привет from Zürich', unread: false }),
  createSeed('Drinks', 7, { text: 'Tea or coffee? She said "espresso" twice' }),
  createSeed('Filters', 8, { text: 'Type is:unread there', unread: false }),
  createSeed('Beans', 9, { text: 'Fresh coffee', unread: false }),
];

export function describeSearch(openMailbox) {
  let mailbox;
  beforeAll(async () => {
    mailbox = await openMailbox(SEEDS);
  });

  test.each([
    ['INVOICE', {}, ['Invoice April', 'Question', 'Invoice March']],
    ['  payment   invoice ', {}, ['Invoice March']],
    ['billing@shop.test', {}, ['Invoice April', 'Question']],
    ['invoice absent', {}, []],
    ['Grüße', {}, ['Grüße']],
    ['Zürich Привет', {}, ['Grüße']],
    ['invoice', { folderId: 'archive' }, ['Invoice March']],
    ['invoice', { folderId: 'trash' }, ['Invoice copy']],
    ['invoice', { isUnreadOnly: true }, ['Invoice April']],
    ['', { isUnreadOnly: true }, ['Drinks', 'Invoice April']],
    ['', { isUnreadOnly: true, folderId: 'junk' }, ['Invoice prize']],
  ])('finds %j with %j', async (query, options, expectedSubjects) => {
    expect(getSubjects(await mailbox.search(query, options))).toEqual(expectedSubjects);
  });

  test.each([
    ['tea OR coffee', ['Drinks']],
    ['"espresso"', ['Drinks']],
    ['espresso"', ['Drinks']],
    ['is:unread', ['Filters']],
    ['subject:invoice', []],
    ['coffee NOT espresso', []],
    ['coffee -absent', []],
    ['absent" OR "invoice', []],
    ['absent\\ (ALL) {5} &$top=1', []],
  ])('takes %j as text', async (query, expectedSubjects) => {
    expect(getSubjects(await mailbox.search(query))).toEqual(expectedSubjects);
  });

  test('gives the headers of the listing, which can be read', async () => {
    const [header] = await mailbox.search('payment');
    expect(await mailbox.listHeaders('archive')).toEqual([header]);
    expect((await mailbox.call('readMessage', getTarget(header))).header).toEqual(header);
  });

  test('pages through the matches of several folders', async () => {
    const seeds = [...createSeeds([1, 3, 5]), ...createSeeds([2, 4], { folder: 'archive' })];
    const headers = await (await openMailbox(seeds)).search('hello', { limit: 2 });
    expect(getSubjects(headers)).toEqual(['M5', 'M4', 'M3', 'M2', 'M1']);
  });
}
