import { REGION } from './functionOptions.js';

/**
 * Creates the adapter that enqueues Cloud Tasks for task queue functions.
 * @param {import('firebase-admin/functions').Functions} functions
 * @returns {{enqueue: (functionName: string, data: object) => Promise<void>}}
 */
export function createTaskQueue(functions) {
  return {
    enqueue: (functionName, data) =>
      functions.taskQueue(`locations/${REGION}/functions/${functionName}`).enqueue(data),
  };
}
