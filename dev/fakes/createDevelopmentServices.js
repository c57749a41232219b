import { createServices, parseBackendConfiguration } from '@daysheaf/services';
import { createFakeBilling } from './createFakeBilling.js';
import { createFakeDeviceCalendar } from './createFakeDeviceCalendar.js';
import { createFakeIdentityProvider } from './createFakeIdentityProvider.js';
import { createFakeLocalAuthentication } from './createFakeLocalAuthentication.js';
import { createFakeNotifier } from './createFakeNotifier.js';
import { createRecordingSoundPlayer } from './createRecordingSoundPlayer.js';
import { getEmulatorSettings } from './getEmulatorSettings.js';

/**
 * Creates the real adapters for the emulators, with fakes for what needs a store or a phone.
 * Browser tests reach `notifier` and `soundPlayer` through `window.daysheafFakes`.
 * @param {{ports: Record<string, number>, fakeStates: {read: Function}}} options
 * @returns {object} The `services` argument of `createApp`.
 */
export function createDevelopmentServices({ ports, fakeStates }) {
  const services = createServices(parseBackendConfiguration(getEmulatorSettings(ports)), {
    identityProvider: createFakeIdentityProvider({ fakeStates }),
  });
  const { clock } = services;
  const notifier = createFakeNotifier({ fakeStates, clock, deviceNotifier: services.notifier });
  const soundPlayer = createRecordingSoundPlayer(services.soundPlayer);
  globalThis.daysheafFakes = { notifier, soundPlayer };
  return {
    ...services,
    billing: createFakeBilling({ fakeStates, ports }),
    deviceCalendar: createFakeDeviceCalendar({ fakeStates, clock }),
    localAuthentication: createFakeLocalAuthentication({ fakeStates }),
    notifier,
    soundPlayer,
  };
}
