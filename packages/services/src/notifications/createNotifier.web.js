import { NOTIFICATION_ACTION_LABELS, NOTIFICATION_CATEGORIES } from '@daysheaf/config';
import { createPageScheduler } from './createPageScheduler.web.js';

// The type of the messages from the service worker's notificationClicks.js.
const RESPONSE_MESSAGE_TYPE = 'notificationResponse';

function getPermissionState() {
  const permission = window.Notification?.permission ?? 'unavailable';
  return permission === 'default' ? 'undetermined' : permission;
}

// Firefox rejects this in a private window.
const getRegistration = () => navigator.serviceWorker?.getRegistration().catch(() => null);

/**
 * Creates a notifier whose requests are in memory, and fire only while this tab runs.
 * @param {{clock: {now: () => number}, logger: import('../createLogger.js').Logger}} services
 * @returns {import('./createNotifier.js').Notifier}
 */
export function createNotifier({ clock, logger }) {
  const deliveryListeners = new Set();
  const pageNotifications = new Map();
  let handleResponse;

  async function sendResponse(action, request) {
    try {
      await handleResponse({ action, request });
    } catch (error) {
      logger.warn('notifications.responseFailed', error);
    }
  }

  async function showNotification(request) {
    const { id, kind, title, body, category } = request;
    const options = {
      body,
      data: request,
      icon: '/favicon.ico',
      tag: id,
      renotify: true,
      requireInteraction: kind === 'alarm' || category === 'ringingTimer',
      // The page plays the sound of every other kind.
      silent: kind === 'mail' ? null : true,
    };
    const registration = await getRegistration();
    if (registration?.active) {
      const actions = (NOTIFICATION_CATEGORIES[category] ?? []).map((action) => ({
        action,
        title: NOTIFICATION_ACTION_LABELS[action],
      }));
      return registration.showNotification(title, { ...options, actions });
    }
    const notification = new Notification(title, options);
    pageNotifications.set(id, notification);
    notification.onclose = () =>
      pageNotifications.get(id) === notification && pageNotifications.delete(id);
    notification.onclick = () => {
      window.focus();
      notification.close();
      sendResponse('open', request);
    };
  }

  const scheduler = createPageScheduler(clock, (request) => {
    if (getPermissionState() === 'granted') {
      showNotification(request).catch((error) => logger.warn('notifications.showFailed', error));
    }
    deliveryListeners.forEach((listener) => listener(request));
  });

  return {
    capacity: 64,
    isInPage: true,
    listsLostRequests: false,
    schedule: async (request) => scheduler.add(request),
    cancel: async (id) => scheduler.remove(id),
    listPending: async () => scheduler.list(),
    async dismiss(scheduleId) {
      const workerNotifications = await (await getRegistration())?.getNotifications?.();
      for (const notification of [...pageNotifications.values(), ...(workerNotifications ?? [])]) {
        if (!scheduleId || notification.data?.scheduleId === scheduleId) notification.close();
      }
    },
    permissionState: async () => getPermissionState(),
    async requestPermission() {
      await window.Notification?.requestPermission();
      return getPermissionState();
    },
    subscribeToDeliveries(listener) {
      deliveryListeners.add(listener);
      return () => deliveryListeners.delete(listener);
    },
    setResponseHandler(handler) {
      handleResponse = handler;
      navigator.serviceWorker?.addEventListener('message', ({ data }) => {
        if (data?.type === RESPONSE_MESSAGE_TYPE) sendResponse(data.action, data.request);
      });
    },
  };
}
