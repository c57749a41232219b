import { setImmediate } from 'node:timers/promises';
import { createGoogleAdapter } from '../google/createGoogleAdapter.js';
import { createMicrosoftAdapter } from '../microsoft/createMicrosoftAdapter.js';

const BASE_URL = 'https://api.example.test/v1';

function connect(getBody, init) {
  const fetch = jest.fn(async (url) =>
    Object.defineProperty(Response.json(await getBody(url), init), 'url', { value: url }),
  );
  return { baseUrl: BASE_URL, address: 'user@example.test', fetch };
}

test.each([
  ['insufficientPermissions', 'needsReauth'],
  ['accessNotConfigured', 'providerUnavailable'],
  ['forbiddenForNonOrganizer', 'readOnly'],
])("maps Google's 403 %s to %s", async (googleReason, reason) => {
  const body = { error: { errors: [{ reason: googleReason }] } };
  const adapter = createGoogleAdapter(connect(() => body, { status: 403 }));
  await expect(adapter.listCalendars()).rejects.toMatchObject({ reason });
});

test("maps Graph's 403 to needsReauth only for the calendar list", async () => {
  const body = { error: { code: 'ErrorAccessDenied' } };
  const adapter = createMicrosoftAdapter(connect(() => body, { status: 403 }));
  await expect(adapter.listCalendars()).rejects.toMatchObject({ reason: 'needsReauth' });
  await expect(adapter.createEvent({ calendarId: 'shared' })).rejects.toMatchObject({
    reason: 'readOnly',
  });
});

test.each([
  ['0', 0, 3],
  ['120', 120_000, 1],
  ['Fri, 08 Jan 2027 00:01:00 GMT', 60_000, 1],
])(
  'reports Retry-After %s as %i ms after %i requests',
  async (text, retryAfterMs, requestCount) => {
    const headers = { 'Retry-After': text, Date: 'Fri, 08 Jan 2027 00:00:00 GMT' };
    const connection = connect(() => ({}), { status: 429, headers });
    await expect(createMicrosoftAdapter(connection).listCalendars()).rejects.toMatchObject({
      reason: 'rateLimited',
      details: { retryAfterMs },
    });
    expect(connection.fetch).toHaveBeenCalledTimes(requestCount);
  },
);

test('does not take a successful response without JSON for an empty list', async () => {
  const fetch = async () => new Response('<html>Maintenance</html>');
  const adapter = createGoogleAdapter({ baseUrl: BASE_URL, fetch });
  await expect(adapter.listCalendars()).rejects.toMatchObject({ reason: 'providerUnavailable' });
});

test('does not follow a nextLink to another origin', async () => {
  const connection = connect(() => ({ value: [], '@odata.nextLink': 'https://example.test/2' }));
  const adapter = createMicrosoftAdapter(connection);
  await expect(adapter.listCalendars()).rejects.toMatchObject({ reason: 'providerRefused' });
  expect(connection.fetch).toHaveBeenCalledTimes(1);
});

test('ends a listing whose pages never end', async () => {
  const adapter = createGoogleAdapter(connect(() => ({ nextPageToken: 'next' })));
  await expect(adapter.listCalendars()).rejects.toMatchObject({ reason: 'responseTooLarge' });
});

test('sends Graph at most four requests at a time, each for immutable ids', async () => {
  let activeCount = 0;
  let maxActiveCount = 0;
  const connection = connect(async () => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await setImmediate();
    activeCount -= 1;
    return { value: [] };
  });
  await Promise.all(Array.from({ length: 10 }, createMicrosoftAdapter(connection).listCalendars));
  expect(maxActiveCount).toBe(4);
  const preferences = connection.fetch.mock.calls.map(([, { headers }]) => headers.Prefer);
  expect(preferences).toEqual(Array(10).fill('IdType="ImmutableId"'));
});
