import { MINUTE_MS } from '@daysheaf/config';
import { memoiseByMailbox } from './memoiseByMailbox.js';

afterEach(() => jest.useRealTimers());

test('keeps one value per mailbox, and drops it only when idle', () => {
  jest.useFakeTimers();
  let valueCount = 0;
  const getValue = memoiseByMailbox(() => (valueCount += 1));
  const getValues = (...addresses) =>
    addresses.map((address) => getValue({ baseUrl: '', address }));
  expect(getValues('busy', 'idle', 'busy')).toEqual([1, 2, 1]);
  jest.advanceTimersByTime(6 * MINUTE_MS);
  getValues('busy');
  jest.advanceTimersByTime(6 * MINUTE_MS);
  expect(getValues('busy', 'idle')).toEqual([1, 3]);
});
