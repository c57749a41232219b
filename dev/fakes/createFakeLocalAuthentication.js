/**
 * Creates a `LocalAuthentication` whose result is the `biometrics` state. Like the system prompt,
 * it reports a failure as a result and not as an error.
 * @param {{fakeStates: {read: Function}}} options
 * @returns {object}
 */
export function createFakeLocalAuthentication({ fakeStates }) {
  return {
    isAvailable: async () => (await fakeStates.read()).biometrics !== 'unavailable',
    authenticate: async () => (await fakeStates.read()).biometrics === 'success',
  };
}
