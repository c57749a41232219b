import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { billingSlice } from './billing/billingSlice.js';
import { clockSlice, readClock } from './clock/clockSlice.js';
import { preferencesSlice } from './preferences/preferencesSlice.js';
import { reduceReplica } from './records/replicaReducer.js';
import { createRuntime } from './runtime.js';
import { sessionSlice, userDataCleared } from './session/sessionSlice.js';
import { syncSlice } from './sync/syncSlice.js';

const reduceSlices = combineReducers({
  billing: billingSlice.reducer,
  clock: clockSlice.reducer,
  preferences: preferencesSlice.reducer,
  replica: reduceReplica,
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
