import { CALENDAR_SYNC } from '@daysheaf/config';
import { getFunctionUrl } from './environment.js';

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
 * Runs the scheduled function now and at its interval, because the emulator ignores schedules.
 * @returns {{stop: () => void}}
 */
export function startScheduler() {
  const scheduleSyncs = () => runScheduledFunction('scheduleAccountSyncs');
  const timer = setInterval(scheduleSyncs, CALENDAR_SYNC.scheduleIntervalMs);
  scheduleSyncs();
  return { stop: () => clearInterval(timer) };
}
