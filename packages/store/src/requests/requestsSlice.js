import { createAction, createSlice } from '@reduxjs/toolkit';

const NO_REQUEST = Object.freeze({ isActive: false, failureReason: null, startedAt: null });

/** This tab's latest background request for each key. */
export const requestsSlice = createSlice({
  name: 'requests',
  initialState: {},
  reducers: {
    requestChanged(state, { payload: { key, ...changes } }) {
      state[key] = { ...(state[key] ?? NO_REQUEST), ...changes };
    },
  },
});

/** Asks background work that has failed to try again without waiting for its backoff. */
export const retryRequested = createAction('requests/retryRequested');

/**
 * @param {object} state
 * @param {string} name
 * @param {string} id
 * @returns {{isActive: boolean, failureReason: string | null, startedAt: number | null}} With the
 *   request's own properties. `failureReason` is that of the last request that has ended.
 */
export function selectRequest(state, name, id) {
  return state.requests[`${name}/${id}`] ?? NO_REQUEST;
}

/**
 * Runs a request, makes its progress available to `selectRequest`, and logs a new failure.
 * @param {{name: string, id: string}} request Its other properties are kept with it.
 * @param {() => Promise<unknown>} sendRequest
 * @returns {Function} A thunk that settles as `sendRequest` does.
 */
export function trackRequest({ name, id, ...properties }, sendRequest) {
  return async (dispatch, getState, { services, runtime }) => {
    const { replica } = runtime;
    function reportProgress(changes) {
      if (runtime.replica !== replica) return;
      dispatch(requestsSlice.actions.requestChanged({ key: `${name}/${id}`, ...changes }));
    }

    reportProgress({ ...properties, isActive: true, startedAt: services.clock.now() });
    try {
      const result = await sendRequest();
      reportProgress({ isActive: false, failureReason: null });
      return result;
    } catch (error) {
      const failureReason = error.reason ?? 'unknown';
      if (selectRequest(getState(), name, id).failureReason !== failureReason) {
        services.logger[error.reason ? 'warn' : 'error'](`${name}.failed`, error);
      }
      reportProgress({ isActive: false, failureReason });
      throw error;
    }
  };
}
