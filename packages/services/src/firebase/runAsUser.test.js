import { runAsUser } from './runAsUser.js';

function createAuthStub(currentUser) {
  const listeners = new Set();
  return {
    currentUser,
    listeners,
    authStateReady: async () => {},
    onAuthStateChanged(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a request waits for another tab's sign-in to arrive", async () => {
  const auth = createAuthStub(null);
  const result = runAsUser(auth, 'uid', async () => auth.currentUser.uid);
  await jest.advanceTimersByTimeAsync(800);
  auth.currentUser = { uid: 'uid' };
  for (const listener of auth.listeners) listener(auth.currentUser);
  expect(await result).toBe('uid');
  expect(auth.listeners.size).toBe(0);
});

test('a refused token is refreshed once', async () => {
  const user = { uid: 'uid', getIdToken: jest.fn() };
  const sendRequest = jest.fn().mockRejectedValue({ code: 'unauthenticated' });
  await expect(runAsUser(createAuthStub(user), 'uid', sendRequest)).rejects.toEqual({
    code: 'unauthenticated',
  });
  expect(user.getIdToken.mock.calls).toEqual([[true]]);
  expect(sendRequest).toHaveBeenCalledTimes(2);
});
