import { createLazyBackend } from './createLazyBackend.js';

function createFixture() {
  const stopListener = jest.fn();
  const listenToHead = jest.fn(() => stopListener);
  const createBackend = jest.fn(() => ({
    functionsClient: { call: async (name, data) => ({ name, data }) },
    listenToHead,
  }));
  const importBackend = jest.fn(async () => ({ createBackend }));
  const backend = createLazyBackend(importBackend, { logger: { warn: jest.fn() } });
  return { ...backend, importBackend, createBackend, listenToHead, stopListener };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the implementation is imported and created once, at the first call', async () => {
  const { functionsClient, importBackend, createBackend } = createFixture();
  expect(importBackend).not.toHaveBeenCalled();
  expect(await Promise.all([functionsClient.call('a', 1), functionsClient.call('b', 2)])).toEqual([
    { name: 'a', data: 1 },
    { name: 'b', data: 2 },
  ]);
  expect(createBackend).toHaveBeenCalledTimes(1);
});

test('a failed import rejects with offline and is repeated at the next call', async () => {
  const { functionsClient, importBackend } = createFixture();
  importBackend.mockRejectedValueOnce(new Error('Loading the chunk failed.'));
  await expect(functionsClient.call('a')).rejects.toMatchObject({ reason: 'offline' });
  expect(await functionsClient.call('a')).toEqual({ name: 'a' });
});

test('a subscription that ends during the import starts no listener', async () => {
  const { recordBackend, listenToHead } = createFixture();
  recordBackend.subscribeToHead('uid', jest.fn())();
  await jest.runAllTimersAsync();
  expect(listenToHead).not.toHaveBeenCalled();
});

test('a subscription recovers from a failed import and a failed listener until it ends', async () => {
  const { recordBackend, importBackend, listenToHead, stopListener } = createFixture();
  const failListener = () => listenToHead.mock.lastCall[2](new Error('The listener failed.'));
  importBackend.mockRejectedValueOnce(new Error('Loading the chunk failed.'));
  const unsubscribe = recordBackend.subscribeToHead('uid', jest.fn());
  await jest.runAllTimersAsync();
  expect(listenToHead).toHaveBeenCalledTimes(1);

  failListener();
  expect(stopListener).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(listenToHead).toHaveBeenCalledTimes(2);

  failListener();
  unsubscribe();
  await jest.runAllTimersAsync();
  expect(listenToHead).toHaveBeenCalledTimes(2);
});
