import { NOTIFICATION_ACTION_LABELS } from '@daysheaf/config';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  DEFAULT_ACTION_IDENTIFIER,
  dismissNotificationAsync,
  getLastNotificationResponse,
  registerTaskAsync,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createResponseLog } from './createResponseLog.js';
import { readRequest } from './nativeRequests.js';

const TASK_NAME = 'daysheaf.notificationResponse';

function getAction({ actionIdentifier }) {
  if (actionIdentifier === DEFAULT_ACTION_IDENTIFIER) return 'open';
  return Object.hasOwn(NOTIFICATION_ACTION_LABELS, actionIdentifier) ? actionIdentifier : null;
}

/**
 * Passes each response to `handler` once. It must be called while the entry file loads, since the
 * task manager unregisters a task that is not defined when it is due.
 * @param {(response: {action: string, request: object}) => Promise<void>} handler
 * @param {{storage: object, logger: object}} services
 */
export function listenToResponses(handler, { storage, logger }) {
  const responseLog = createResponseLog({ storage, logger });
  const logFailure = (error) => logger.warn('notifications.responseFailed', error);

  async function handleResponse(response) {
    const request = readRequest(response?.notification?.request);
    const action = request && getAction(response);
    if (!action) return;
    await responseLog.runOnce(response, async () => {
      await handler({ action, request });
      // Android leaves the notification after a button. After a failure, it can be pressed again.
      if (Platform.OS === 'android') await dismissNotificationAsync(request.id).catch(logFailure);
    });
  }

  addNotificationResponseReceivedListener((response) => handleResponse(response).catch(logFailure));
  if (Platform.OS === 'android') {
    defineTask(TASK_NAME, ({ data }) => handleResponse(data).catch(logFailure));
    registerTaskAsync(TASK_NAME).catch(logFailure);
  }
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse).then(clearLastNotificationResponse).catch(logFailure);
  }
}
