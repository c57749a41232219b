import { selectDevicePreference } from '../preferences/preferencesSlice.js';
import { setDevicePreference } from '../preferences/preferenceThunks.js';
import { signOut } from './signOut.js';

const ANSWERS_PREFERENCE = 'onboardingAnswers';

/**
 * Asks the server to create the account's sync head and, from the onboarding answers, its profile,
 * where they do not exist. Signs out if the server replies that the account was deleted.
 * @returns {Function} A thunk.
 */
export function initializeAccount() {
  return async (dispatch, getState, { services, runtime }) => {
    const { replica } = runtime;
    const profile = selectDevicePreference(getState(), ANSWERS_PREFERENCE);
    try {
      await services.functionsClient.call('initializeAccount', profile ? { profile } : {});
    } catch (error) {
      if (error.reason === 'accountDeleted' && replica && runtime.replica === replica) {
        await dispatch(signOut({ deletedUid: replica.uid }));
      }
      throw error;
    }
    await dispatch(setDevicePreference(ANSWERS_PREFERENCE, undefined));
  };
}
