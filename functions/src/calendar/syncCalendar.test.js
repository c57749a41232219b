import { LIMITS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { createIndex } from './eventChunks.js';
import { syncCalendar } from './syncCalendar.js';

const createRange = (from, to) => ({ fromMs: Date.parse(from), toMs: Date.parse(to) });
const WINDOW = createRange('2027-01', '2027-04');
const EXTRA_RANGE = createRange('2030-01', '2030-02');

const createEvent = (eventId, fields) => ({
  eventId,
  recurrenceId: null,
  title: eventId,
  location: '',
  notes: '',
  start: '2027-01-10',
  end: '2027-01-11',
  ...fields,
});
const answerWith = (events, changedEventIds = null) =>
  jest.fn(async () => ({ events, skipped: [], cursor: 'next', changedEventIds }));

function runSync(syncEvents, previous = { chunks: [] }, coverage = {}) {
  const context = {
    adapter: { syncEvents },
    index: createIndex(previous.chunks, []),
    ranges: [WINDOW],
    timeZone: 'UTC',
    readChunks: async () => previous.chunks,
    ...coverage,
  };
  return syncCalendar(context, { id: 'calendar', externalId: 'work' }, previous.listings);
}

test.each([
  ['2027-01-31', '2027-02-01', ['2027-01']],
  ['2027-01-31T23:00:00Z', '2027-02-01T00:00:01Z', ['2027-01', '2027-02']],
  ['2027-02-01T00:00:00Z', '2027-02-01T00:00:00Z', ['2027-02']],
  ['0001-01-01', '9999-12-31', ['2027-01', '2027-02', '2027-03']],
  ['2026-12-31', '2027-01-01', []],
  ['2027-04-01', '2027-04-02', []],
])('stores an event from %s to %s under %j', async (start, end, expectedMonths) => {
  const { chunks, fields } = await runSync(answerWith([createEvent('event', { start, end })]));
  expect([chunks.map(({ month }) => month), fields.failureReason]).toEqual([expectedMonths, null]);
});

describe('a month that needs several chunks', () => {
  const events = Array.from({ length: 2_000 }, (_, index) =>
    createEvent(`event-${index}`, { notes: '会'.repeat(150) }),
  );

  test('holds every event once, in chunks of at most 250 kB', async () => {
    const { chunks } = await runSync(answerWith([...events, events[0]]));
    const byteCounts = chunks.map(({ eventsJson }) => Buffer.byteLength(eventsJson));
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(250_000);
    expect(chunks.flatMap(({ eventsJson }) => JSON.parse(eventsJson))).toHaveLength(events.length);
  });

  test('changes in one chunk for one new event, to what a full listing in any order gives', async () => {
    const addedEvent = createEvent('added');
    const previous = await runSync(answerWith(events));
    const { chunks } = await runSync(answerWith([addedEvent], ['added']), previous);
    expect(chunks.filter(({ id }, index) => id !== previous.chunks[index].id)).toHaveLength(1);
    expect((await runSync(answerWith([addedEvent, ...events].reverse()))).chunks).toEqual(chunks);
  });
});

test('shortens long notes, and reports an event that still fits no document', async () => {
  const { chunks, fields } = await runSync(
    answerWith([
      createEvent('long', { notes: '\u0001'.repeat(2_000_000) }),
      createEvent('crowded', { attendees: Array(50_000).fill({ email: 'guest@example.test' }) }),
    ]),
  );
  expect(JSON.parse(chunks[0].eventsJson)[0].notes).toHaveLength(LIMITS.eventNotesLength);
  expect(fields.skippedEvents).toEqual([{ title: 'crowded', explanation: 'It is too large.' }]);
});

test('after a failure, keeps the chunks and cursors of the remaining ranges only', async () => {
  const syncEvents = answerWith([createEvent('long', { start: '2027-03-01', end: '2031-01-01' })]);
  const coverage = { ranges: [WINDOW, EXTRA_RANGE] };
  const failed = await runSync(
    () => Promise.reject(new ServiceError('rateLimited', 'Status 429.')),
    await runSync(syncEvents, undefined, coverage),
  );
  expect(failed).toMatchObject({
    fields: { failureReason: 'rateLimited' },
    chunks: [{ month: '2027-03' }],
  });

  await runSync(syncEvents.mockClear(), failed, coverage);
  expect(syncEvents.mock.calls.map(([{ cursor }]) => cursor)).toEqual(['next', null]);
});

test('lists in full when the zone of floating times has changed', async () => {
  const syncEvents = answerWith([]);
  await runSync(syncEvents, await runSync(syncEvents), { timeZone: 'Europe/Berlin' });
  expect(syncEvents.mock.lastCall[0].cursor).toBeNull();
});
