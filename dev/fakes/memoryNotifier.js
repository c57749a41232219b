/**
 * Creates a notifier that records its calls and never fires. Like iOS, it replaces an existing id,
 * and keeps only the last `capacity` requests, without an error. A past time is shown at once.
 * Tests also get `calls`, `shownRequests`, `permission` and `respond(response)`.
 * @param {{clock: {now: () => number}, capacity?: number, isInPage?: boolean}} options
 * @returns {object} A `Notifier`.
 */
export function createMemoryNotifier({ clock, capacity = 64, isInPage = true }) {
  let requests = [];
  let handleResponse;
  const isPending = ({ trigger }) => trigger.type !== 'date' || trigger.fireAt > clock.now();
  const listOthers = (id) => requests.filter((request) => request.id !== id && isPending(request));

  const notifier = {
    capacity,
    isInPage,
    listsLostRequests: false,
    calls: [],
    shownRequests: [],
    permission: 'granted',
    async schedule(request) {
      notifier.calls.push({ method: 'schedule', request });
      const storedRequest = JSON.parse(JSON.stringify(request));
      if (request.trigger === null || !isPending(request)) {
        requests = listOthers(request.id);
        notifier.shownRequests.push(storedRequest);
        return;
      }
      requests = [...listOthers(request.id), storedRequest].slice(-capacity);
    },
    async cancel(id) {
      notifier.calls.push({ method: 'cancel', id });
      requests = listOthers(id);
    },
    async dismiss(scheduleId) {
      notifier.calls.push({ method: 'dismiss', scheduleId });
    },
    listPending: async () => requests.filter(isPending),
    permissionState: async () => notifier.permission,
    requestPermission: async () => notifier.permission,
    openSettings: async () => {},
    subscribeToDeliveries: () => () => {},
    setResponseHandler(handler) {
      handleResponse = handler;
    },
    respond: (response) => handleResponse(response),
  };
  return notifier;
}
