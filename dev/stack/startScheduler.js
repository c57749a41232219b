import { ACCOUNT_DELETION, CALENDAR_SYNC, TRASH_PURGE_INTERVAL_MS } from '@daysheaf/config';
import { getFunctionUrl } from './environment.js';

const INTERVALS_BY_FUNCTION_NAME = {
  scheduleAccountDeletions: ACCOUNT_DELETION.sweepIntervalMs,
  scheduleAccountSyncs: CALENDAR_SYNC.scheduleIntervalMs,
  scheduleTrashPurges: TRASH_PURGE_INTERVAL_MS,
};

async function runScheduledFunction(functionName) {
  try {
    // The emulator serves a background function under its name and a trigger generation.
    const response = await fetch(getFunctionUrl(`${functionName}-0`), { method: 'POST' });
    if (!response.ok) throw new Error(`status ${response.status}`);
  } catch (error) {
    console.error(`Could not run ${functionName}: ${error.message}`);
  }
}

/**
 * Runs each scheduled function now and at its interval, because the emulator ignores schedules.
 * @returns {{stop: () => void}}
 */
export function startScheduler() {
  const timers = Object.entries(INTERVALS_BY_FUNCTION_NAME).map(([functionName, intervalMs]) => {
    runScheduledFunction(functionName);
    return setInterval(() => runScheduledFunction(functionName), intervalMs);
  });
  return { stop: () => timers.forEach(clearInterval) };
}
