import { ServiceError } from '@daysheaf/core';
import { requestControl } from '../control/requestControl.js';

/**
 * Creates an `IdentityProvider` that shows no page: the Auth emulator accepts plain JSON claims as
 * an ID token.
 * @param {{fakeStates: {read: Function}, ports?: Record<string, number>}} options With `ports`,
 *   Apple's result has an authorization code of the stand-in.
 * @returns {object}
 */
export function createFakeIdentityProvider({ fakeStates, ports }) {
  return {
    async requestIdToken(provider) {
      const { identityResult, identityEmail: email } = await fakeStates.read();
      if (identityResult !== 'success') {
        throw new ServiceError(identityResult, `identityResult is ${identityResult}.`);
      }
      const claims = { sub: `${provider}:${email}`, email, email_verified: true };
      const idToken = JSON.stringify(claims);
      if (provider !== 'apple' || !ports) return { idToken };
      const path = `/apple/users/${encodeURIComponent(email)}/grants`;
      return {
        idToken,
        appleGrant: await requestControl(ports, 'POST', path, { type: 'appCode' }),
      };
    },
  };
}
