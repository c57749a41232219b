import { ServiceError } from '@daysheaf/core';

/**
 * Creates an `IdentityProvider` that contacts nobody: the Auth emulator accepts plain JSON claims
 * as an ID token.
 * @param {{fakeStates: {read: Function}}} options
 * @returns {object}
 */
export function createFakeIdentityProvider({ fakeStates }) {
  return {
    async requestIdToken(provider) {
      const { identityResult, identityEmail: email } = await fakeStates.read();
      if (identityResult !== 'success') {
        throw new ServiceError(identityResult, `identityResult is ${identityResult}.`);
      }
      const claims = { sub: `${provider}:${email}`, email, email_verified: true };
      return { idToken: JSON.stringify(claims) };
    },
  };
}
