import { requestControl } from '../control/requestControl.js';

const PERMISSION_STATES = ['granted', 'denied', 'undetermined'];

/** The values of each state that is a choice. The first value is the default. */
export const FAKE_STATE_CHOICES = {
  biometrics: ['success', 'failure', 'unavailable', 'browser'],
  identityResult: ['success', 'cancelled', 'popupBlocked', 'providerUnavailable', 'useEmailCode'],
  purchaseSheet: ['confirmed', 'cancelled'],
  notificationPermission: [...PERMISSION_STATES, 'unavailable', 'browser'],
  calendarPermission: [...PERMISSION_STATES, 'blocked', 'unavailable'],
};

/** The states until the panel or a test sets others. */
export const DEFAULT_FAKE_STATES = {
  ...Object.fromEntries(Object.entries(FAKE_STATE_CHOICES).map(([name, [value]]) => [name, value])),
  identityEmail: 'provider@daysheaf.test',
};

/**
 * Creates the client of the fakes' states, which the control server shares between devices.
 * @param {{ports: Record<string, number>, readOverrides: () => object}} options
 * @returns {{read: () => Promise<object>, write: (changes: object) => Promise<void>}}
 */
export function createFakeStates({ ports, readOverrides }) {
  let sharedStates = {};
  return {
    async read() {
      // A device's own services work offline, so the last known states apply then.
      sharedStates = await requestControl(ports, 'GET', '/fakes').catch(() => sharedStates);
      return { ...DEFAULT_FAKE_STATES, ...sharedStates, ...readOverrides() };
    },
    async write(changes) {
      sharedStates = await requestControl(ports, 'PUT', '/fakes', changes);
    },
  };
}
