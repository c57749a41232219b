import { ServiceError } from '@daysheaf/core';

const MAX_PENDING_COUNT = 64;

/** @typedef {{id: string, fireAt: number, title: string, body?: string, data?: object}} Request */

/**
 * Creates a notifier that records its calls and keeps the limits of iOS: a time that is not in the
 * future is refused, an existing id is replaced, and only the last 64 requests stay, without error.
 * @param {{fakeStates: {read: Function}, clock: {now: () => number}}} options
 * @returns {{schedule: (request: Request) => Promise<void>, cancel: (id: string) => Promise<void>, listPending: () => Promise<Request[]>, permissionState: () => Promise<string>, calls: object[]}}
 */
export function createFakeNotifier({ fakeStates, clock }) {
  const calls = [];
  let requests = [];

  // iOS truncates the time to whole seconds.
  const isInFuture = ({ fireAt }) => Math.floor(fireAt / 1000) * 1000 > clock.now();
  const listOtherPending = (id) =>
    requests.filter((request) => request.id !== id && isInFuture(request));

  return {
    calls,
    async schedule(request) {
      calls.push({ method: 'schedule', request });
      if (!isInFuture(request)) {
        throw new ServiceError('invalidArgument', `fireAt ${request.fireAt} is not in the future.`);
      }
      const storedRequest = JSON.parse(JSON.stringify(request));
      requests = [...listOtherPending(request.id), storedRequest].slice(-MAX_PENDING_COUNT);
    },
    async cancel(id) {
      calls.push({ method: 'cancel', id });
      requests = listOtherPending(id);
    },
    listPending: async () => requests.filter(isInFuture),
    permissionState: async () => (await fakeStates.read()).notificationPermission,
  };
}
