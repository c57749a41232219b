import { RetryingRunner } from '../../background/RetryingRunner.js';
import { combineStopFunctions, subscribeToState } from '../../background/subscriptions.js';
import { selectIsFullyLoaded } from '../../records/recordSelectors.js';
import { selectIsInStep, selectNoteShards } from './imageSelectors.js';
import { ImageBatch, ImageStorage } from './imageStorage.js';
import { lockServerImages, reconcileDevice, uploadImages } from './imageTasks.js';
import { selectImageEntries } from './noteImageState.js';

const TASKS = { reconcileDevice, uploadImages, lockServerImages };

/**
 * Keeps the images on the device and the server in step with the notes that name them.
 * @returns {Function} A thunk that returns the function which stops this.
 */
export function startImageWorker() {
  return (dispatch, getState, context) => {
    const { services } = context;
    const storage = new ImageStorage(dispatch, context);
    const batch = new ImageBatch(dispatch, context);
    const runner = new RetryingRunner((taskName, signal) =>
      TASKS[taskName]({ storage, batch, getState, services, signal }).catch((error) => {
        services.logger.warn(`noteImages.${taskName}Failed`, error);
        throw error;
      }),
    );
    const requestRuns = (options) =>
      Object.keys(TASKS).forEach((taskName) => runner.requestRun(taskName, options));

    return combineStopFunctions([
      dispatch(
        subscribeToState([selectNoteShards, selectImageEntries, selectIsFullyLoaded], requestRuns),
      ),
      dispatch(subscribeToState([selectIsInStep], () => requestRuns({ skipsBackoff: true }))),
      () => runner.stop(),
    ]);
  };
}
