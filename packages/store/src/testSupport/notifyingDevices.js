import { createMemoryNotifier } from '../../../../dev/fakes/memoryServices.js';
import { registerNotificationHandlers, stopBackgroundWork } from '../../index.js';
import { advanceTime, restoreDevice } from './testDevices.js';

export const createPhoneNotifier = () =>
  createMemoryNotifier({ clock: { now: () => Date.now() }, isInPage: false });

/** Resolves to the pending requests of `kind`, soonest first, once a waiting plan is applied. */
export async function listPlannedRequests({ services }, kind) {
  await advanceTime(1_000);
  return (await services.notifier.listPending())
    .filter((request) => request.kind === kind)
    .sort((left, right) => left.trigger.fireAt - right.trigger.fireAt);
}

/** Ends a phone's process. The result runs its periodic task in a new one, without a screen. */
export function terminatePhone(phone, thunkLoaders) {
  const { notifier } = phone.services;
  phone.stop?.();
  phone.dispatch(stopBackgroundWork());
  return async function runBackgroundTask() {
    const process = await restoreDevice({ ...phone.persistentOptions, notifier });
    process.dispatch(registerNotificationHandlers(thunkLoaders));
    let isOver = false;
    const run = process.services.backgroundTask.run().finally(() => (isOver = true));
    while (!isOver) await advanceTime(100);
    await run;
    return process;
  };
}
