import { NOTIFICATIONS } from '@daysheaf/config';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/**
 * @typedef {object} BackgroundTask
 * @property {(handler: () => Promise<void>) => void} setHandler Must be called while the entry file
 *   loads. A phone then runs `handler` when it sees fit, at most every
 *   `NOTIFICATIONS.backgroundIntervalMinutes`, also without a screen.
 */

const TASK_NAME = 'daysheaf.refresh';

/**
 * Creates the adapter for expo-background-task.
 * @param {import('../createLogger.js').Logger} logger
 * @returns {BackgroundTask}
 */
export function createBackgroundTask(logger) {
  return {
    setHandler(handler) {
      defineTask(TASK_NAME, async () => {
        try {
          await handler();
          return BackgroundTaskResult.Success;
        } catch (error) {
          logger.warn('backgroundTask.failed', error);
          return BackgroundTaskResult.Failed;
        }
      });
      registerTaskAsync(TASK_NAME, {
        minimumInterval: NOTIFICATIONS.backgroundIntervalMinutes,
      }).catch((error) => logger.warn('backgroundTask.registrationFailed', error));
    },
  };
}
