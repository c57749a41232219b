import { createAdaptiveRunner, runRequest } from './runRequest.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a stalled request rejects with offline at the timeout', async () => {
  const onError = jest.fn();
  runRequest(1_000, () => new Promise(() => {})).catch(onError);
  await jest.advanceTimersByTimeAsync(999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'offline' }));
});

test('a result leaves no timer behind', async () => {
  expect(await runRequest(1_000, async () => 'result')).toBe('result');
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['auth/popup-blocked', 'popupBlocked'],
  ['auth/popup-closed-by-user', 'cancelled'],
  ['functions/internal', 'unavailable'],
  ['resource-exhausted', 'unavailable'],
  [undefined, 'unavailable'],
])('the code %s becomes %s, without the message of the SDK', async (code, reason) => {
  const cause = Object.assign(new Error('Invalid title "Biopsy" [500]'), { code });
  await expect(runRequest(1_000, () => Promise.reject(cause))).rejects.toMatchObject({
    reason,
    message: expect.not.stringContaining('Biopsy'),
  });
});

test('an adaptive timeout grows until a slow transfer fits, and shrinks after a fast one', async () => {
  const runAdaptiveRequest = createAdaptiveRunner(1_000);
  const outcomes = [];
  for (const durationMs of [3_000, 3_000, 3_000, 3_000, 10, 3_000]) {
    const outcome = runAdaptiveRequest(
      () => new Promise((resolve) => setTimeout(resolve, durationMs, 'done')),
    ).catch(({ reason }) => reason);
    await jest.runAllTimersAsync();
    outcomes.push(await outcome);
  }
  expect(outcomes).toEqual(['offline', 'offline', 'done', 'done', 'done', 'offline']);
});
