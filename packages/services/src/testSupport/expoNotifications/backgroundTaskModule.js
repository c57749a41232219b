// The double of expo-background-task. See `SimulatedPhone`.
import { getPhone } from './SimulatedPhone.js';
import { isTaskDefined } from './taskManagerModule.js';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

/** A task that is already registered keeps its options. */
export async function registerTaskAsync(name, options = {}) {
  const { registeredTasks } = getPhone();
  if (!isTaskDefined(name)) throw new Error(`Task '${name}' is not defined.`);
  if (!registeredTasks.has(name)) registeredTasks.set(name, { type: 'background', options });
}
