import { NOTIFICATION_ACTION_LABELS, NOTIFICATION_CATEGORIES, SECOND_MS } from '@daysheaf/config';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createChannels } from './channels.js';
import { createSettingsLinks } from './createSettingsLinks.js';
import { listenToResponses } from './listenToResponses.js';
import { createNativeRequest, readRequest } from './nativeRequests.js';
import { getPermissionState } from './permissions.js';

/** @typedef {import('@daysheaf/core/notifications').NotificationRequest} NotificationRequest */
/** @typedef {'granted' | 'denied' | 'undetermined' | 'unavailable'} PermissionState */

/**
 * @typedef {object} Notifier
 * @property {number} capacity The number of pending requests that the platform keeps.
 * @property {boolean} isInPage Whether requests fire only while the tab runs. Their triggers then
 *   cannot repeat.
 * @property {boolean} listsLostRequests Whether `listPending` can name requests that will not fire,
 *   as after a force stop on Android.
 * @property {(request: NotificationRequest) => Promise<void>} schedule Replaces the request with
 *   the same id. A null trigger, or a date that has just passed, shows it at once.
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<NotificationRequest[]>} listPending As they were given to `schedule`.
 * @property {(scheduleId?: string) => Promise<void>} dismiss Removes the delivered notifications
 *   of one schedule, or all.
 * @property {() => Promise<PermissionState>} permissionState `undetermined` means that a prompt can
 *   still be shown, and `unavailable` that the browser has no notifications.
 * @property {() => Promise<PermissionState>} requestPermission
 * @property {() => Promise<void>} [openSettings] Only on phones.
 * @property {() => Promise<void>} [openExactAlarmSettings] Only where the user can revoke them.
 * @property {(listener: (request: NotificationRequest) => void) => () => void} subscribeToDeliveries
 *   Reports each request that fires in the foreground, or on the web in any open tab.
 * @property {(handler: (response: {action: 'open' | 'done' | 'snooze' | 'stop', request: NotificationRequest}) => Promise<void>) => void} setResponseHandler
 *   Must be called once, while the entry file loads. A response reaches the handler again only if
 *   the handler rejected.
 */

const IOS_CAPACITY = 64;
// Android throws at 500 alarms, a number that includes those of other libraries.
const ANDROID_CAPACITY = 480;

const FOREGROUND_BEHAVIOUR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function configurePlatform() {
  if (Platform.OS === 'android') await createChannels();
  // Only Android runs JavaScript for a button while the app stays closed.
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  for (const [category, actions] of Object.entries(NOTIFICATION_CATEGORIES)) {
    await Notifications.setNotificationCategoryAsync(
      category,
      actions.map((identifier) => ({
        identifier,
        buttonTitle: NOTIFICATION_ACTION_LABELS[identifier],
        options,
      })),
    );
  }
}

async function showRequest(request) {
  await Notifications.cancelScheduledNotificationAsync(request.id);
  await Notifications.scheduleNotificationAsync(createNativeRequest(request, null));
}

async function dismiss(scheduleId) {
  if (!scheduleId) return Notifications.dismissAllNotificationsAsync();
  const requests = (await Notifications.getPresentedNotificationsAsync())
    .map((notification) => readRequest(notification.request))
    .filter((request) => request?.scheduleId === scheduleId);
  await Promise.all(requests.map(({ id }) => Notifications.dismissNotificationAsync(id)));
}

/**
 * Creates the adapter for expo-notifications.
 * @param {{storage: object, clock: {now: () => number}, logger: object}} services
 * @returns {Notifier}
 */
export function createNotifier({ storage, clock, logger }) {
  const isAndroid = Platform.OS === 'android';
  let configuration = null;

  // A request finds its channel and category when it fires, so a failure here must not stop it.
  function ensureConfiguration() {
    configuration ??= configurePlatform().catch((error) => {
      configuration = null;
      logger.warn('notifications.configurationFailed', error);
    });
    return configuration;
  }

  async function schedule(request) {
    await ensureConfiguration();
    const { trigger } = request;
    const getDelayMs = () => (trigger.type === 'date' ? trigger.fireAt - clock.now() : Infinity);
    if (trigger === null || getDelayMs() < SECOND_MS) return showRequest(request);
    // If the date passes during the call, iOS rejects the request and Android discards it.
    try {
      await Notifications.scheduleNotificationAsync(createNativeRequest(request, trigger));
      if (getDelayMs() > 0) return;
    } catch (error) {
      if (getDelayMs() >= SECOND_MS) throw error;
    }
    await showRequest(request);
  }

  async function readPermission(getPermission) {
    // Android shows its prompt only once a channel exists.
    await ensureConfiguration();
    return getPermissionState(await getPermission());
  }

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOUR });

  return {
    ...createSettingsLinks(),
    capacity: isAndroid ? ANDROID_CAPACITY : IOS_CAPACITY,
    isInPage: false,
    listsLostRequests: isAndroid,
    schedule,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async listPending() {
      const nativeRequests = await Notifications.getAllScheduledNotificationsAsync();
      return nativeRequests.map(readRequest).filter((request) => request?.trigger);
    },
    dismiss,
    permissionState: () => readPermission(Notifications.getPermissionsAsync),
    requestPermission: () => readPermission(Notifications.requestPermissionsAsync),
    subscribeToDeliveries(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const request = readRequest(notification.request);
        if (request) listener(request);
      });
      return () => subscription.remove();
    },
    setResponseHandler: (handler) => listenToResponses(handler, { storage, logger }),
  };
}
