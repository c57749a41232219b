// The double of expo-task-manager. See `SimulatedPhone`.
import { getPhone } from './SimulatedPhone.js';

export const defineTask = (name, execute) =>
  void getPhone().process.taskExecutors.set(name, execute);

export const isTaskDefined = (name) => getPhone().process.taskExecutors.has(name);
