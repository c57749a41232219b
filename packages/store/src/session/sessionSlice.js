import { createSlice } from '@reduxjs/toolkit';
import { syncActivityChanged } from '../sync/syncSlice.js';

const INITIAL_STATE = { status: 'restoring', failureReason: null, user: null, needsSignIn: false };

/** Who uses the device. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: INITIAL_STATE,
  reducers: {
    sessionOpened: (state, { payload: user }) => ({ ...INITIAL_STATE, status: 'signedIn', user }),
    emailChanged(state, { payload: email }) {
      state.user.email = email;
    },
    sessionRefused(state) {
      state.needsSignIn = state.status === 'signedIn';
    },
    userDataCleared: (state, { payload: session }) => ({ ...INITIAL_STATE, ...session }),
  },
  extraReducers(builder) {
    builder.addCase(syncActivityChanged, (state, { payload: { failureReason } }) => {
      if (failureReason === 'unauthenticated') state.needsSignIn = true;
      else if (failureReason === null) state.needsSignIn = false;
    });
  },
});

export const { emailChanged, sessionOpened, sessionRefused, userDataCleared } =
  sessionSlice.actions;

/**
 * @param {object} state
 * @returns {{status: 'restoring' | 'signedOut' | 'signedIn' | 'failed',
 *   failureReason: string | null, user: {uid: string, email: string | null} | null, needsSignIn: boolean}}
 *   `needsSignIn` means that the server no longer accepts the user, whose data stays usable.
 *   `failureReason` is `unsupportedFormat` when a newer version of the app wrote the storage.
 */
export function selectSession(state) {
  return state.session;
}
