import { createMemoryNotifier } from './memoryNotifier.js';

/**
 * Creates a notifier that records its calls and keeps the limit of iOS, as `createMemoryNotifier`
 * does, and passes the requests on to `deviceNotifier`, so that they fire. The permission is the
 * fake state `notificationPermission`, whose value `browser` selects that of `deviceNotifier`.
 *
 * Tests also get `calls` (`{method, request | id | scheduleId}`) and `respond({action, request})`.
 * @param {{fakeStates: {read: Function}, clock: {now: () => number}, deviceNotifier: object}} options
 * @returns {object} A `Notifier`.
 */
export function createFakeNotifier({ fakeStates, clock, deviceNotifier }) {
  const recorder = createMemoryNotifier({ clock });
  const callBoth = (method) => async (parameter) => {
    await Promise.all([recorder[method](parameter), deviceNotifier[method](parameter)]);
  };
  let hasPrompted = false;

  async function readPermission(readDevicePermission) {
    const state = (await fakeStates.read()).notificationPermission;
    if (state === 'browser') return readDevicePermission();
    hasPrompted &&= state === 'undetermined';
    return hasPrompted ? 'granted' : state;
  }

  return {
    ...deviceNotifier,
    capacity: recorder.capacity,
    calls: recorder.calls,
    respond: recorder.respond,
    async schedule(request) {
      await callBoth('schedule')(request);
      const droppedRequests = (await deviceNotifier.listPending()).slice(0, -recorder.capacity);
      await Promise.all(droppedRequests.map(({ id }) => deviceNotifier.cancel(id)));
    },
    cancel: callBoth('cancel'),
    dismiss: callBoth('dismiss'),
    setResponseHandler: callBoth('setResponseHandler'),
    permissionState: () => readPermission(deviceNotifier.permissionState),
    requestPermission() {
      hasPrompted = true;
      return readPermission(deviceNotifier.requestPermission);
    },
  };
}
