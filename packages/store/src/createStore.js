import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { reduceAccountData } from './accounts/accountDataReducer.js';
import { billingSlice } from './billing/billingSlice.js';
import { requestedMonthsSlice } from './calendar/requestedMonths.js';
import { reduceDeviceCalendar } from './calendar/device/deviceCalendarState.js';
import { clockSlice, readClock } from './clock/clockSlice.js';
import { reduceMail } from './mail/mailState.js';
import { reduceNoteImages } from './notes/images/noteImageState.js';
import { notificationsSlice } from './notifications/notificationsSlice.js';
import { preferencesSlice } from './preferences/preferencesSlice.js';
import { reduceReplica } from './records/replicaReducer.js';
import { requestsSlice } from './requests/requestsSlice.js';
import { createRuntime } from './runtime.js';
import { sessionSlice, userDataCleared } from './session/sessionSlice.js';
import { syncSlice } from './sync/syncSlice.js';

const reduceSlices = combineReducers({
  accountData: reduceAccountData,
  billing: billingSlice.reducer,
  clock: clockSlice.reducer,
  deviceCalendar: reduceDeviceCalendar,
  mail: reduceMail,
  noteImages: reduceNoteImages,
  notifications: notificationsSlice.reducer,
  preferences: preferencesSlice.reducer,
  replica: reduceReplica,
  requestedMonths: requestedMonthsSlice.reducer,
  requests: requestsSlice.reducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
});

// A slice that is not named here returns to its initial state when the user changes.
function reduceState(state, action) {
  if (!userDataCleared.match(action)) return reduceSlices(state, action);
  const { clock, preferences, session } = state;
  return reduceSlices({ clock, preferences, session }, action);
}

/**
 * Creates the Redux store. Its thunks receive `{services, runtime}` as their third argument.
 * @param {object} services
 * @returns {import('@reduxjs/toolkit').Store}
 */
export function createStore(services) {
  return configureStore({
    reducer: reduceState,
    preloadedState: { clock: readClock(services) },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, runtime: createRuntime(services) } },
        // Both checks visit every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
    devTools: false,
  });
}
