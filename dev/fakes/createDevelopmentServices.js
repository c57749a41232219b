import { createServices, parseBackendConfiguration } from '@daysheaf/services';
import { createFakeBilling } from './createFakeBilling.js';
import { createFakeDeviceCalendar } from './createFakeDeviceCalendar.js';
import { createFakeIdentityProvider } from './createFakeIdentityProvider.js';
import { createFakeKeyVault } from './createFakeKeyVault.js';
import { createFakeLocalAuthentication } from './createFakeLocalAuthentication.js';
import { createFakeNotifier } from './createFakeNotifier.js';
import { createRecordingSoundPlayer } from './createRecordingSoundPlayer.js';
import { getEmulatorSettings } from './getEmulatorSettings.js';

// In the `biometrics` state `browser`, each method is that of the real adapter.
function switchByBiometrics(fakeStates, fake, realAdapter) {
  const createMethod =
    (name) =>
    async (...parameters) => {
      const { biometrics } = await fakeStates.read();
      return (biometrics === 'browser' ? realAdapter : fake)[name](...parameters);
    };
  return Object.fromEntries(Object.keys(fake).map((name) => [name, createMethod(name)]));
}

/**
 * Creates the real adapters for the emulators, with fakes for what needs a store or a phone.
 * Browser tests reach `notifier` and `soundPlayer` through `window.daysheafFakes`.
 * @param {{ports: Record<string, number>, fakeStates: {read: Function}}} options
 * @returns {object} The `services` argument of `createApp`.
 */
export function createDevelopmentServices({ ports, fakeStates }) {
  const services = createServices(parseBackendConfiguration(getEmulatorSettings(ports)), {
    identityProvider: createFakeIdentityProvider({ fakeStates, ports }),
  });
  const { clock } = services;
  const notifier = createFakeNotifier({ fakeStates, clock, deviceNotifier: services.notifier });
  const soundPlayer = createRecordingSoundPlayer(services.soundPlayer);
  const localAuthentication = createFakeLocalAuthentication({ fakeStates });
  const keyVault = createFakeKeyVault({ ...services, localAuthentication });
  globalThis.daysheafFakes = { notifier, soundPlayer };
  return {
    ...services,
    billing: createFakeBilling({ fakeStates, ports }),
    deviceCalendar: createFakeDeviceCalendar({ fakeStates, clock }),
    keyVault: switchByBiometrics(fakeStates, keyVault, services.keyVault),
    localAuthentication: switchByBiometrics(
      fakeStates,
      localAuthentication,
      services.localAuthentication,
    ),
    notifier,
    soundPlayer,
  };
}
