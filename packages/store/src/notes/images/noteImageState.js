import { createAction } from '@reduxjs/toolkit';
import { startLazyWork } from '../../background/startLazyWork.js';
import { combineStopFunctions, subscribeToForeground } from '../../background/subscriptions.js';
import { EMPTY_SHARDS } from '../../records/recordShards.js';
import { subscribeToTabMessage, TAB_MESSAGE } from '../../tabMessages.js';

/** Key of the `ImageEntry` of each variant on the device, by variant id. */
export const IMAGE_INDEX_KEY = 'noteImageIndex';

const INITIAL_STATE = { entries: [], pendingCount: 0 };

const imageIndexLoaded = createAction('noteImages/indexLoaded');

/** Holds the index of the images on the device, and the number that are not uploaded. */
export function reduceNoteImages(state = INITIAL_STATE, action) {
  if (!imageIndexLoaded.match(action)) return state;
  const entries = Object.values(action.payload);
  return { entries, pendingCount: entries.filter(({ isUploaded }) => !isUploaded).length };
}

/** @type {(state: object) => import('./imageStorage.js').ImageEntry[]} */
export const selectImageEntries = (state) => state.noteImages.entries;

/** Returns a thunk that reads the index into the state. */
export function loadImageIndex() {
  return async (dispatch, getState, { runtime }) => {
    const { replica } = runtime;
    const [value] = (await replica?.scope.getMany([IMAGE_INDEX_KEY])) ?? [];
    if (value && replica === runtime.replica) dispatch(imageIndexLoaded(JSON.parse(value)));
  };
}

/** Returns a thunk that follows other tabs' changes to the index, and returns its stop function. */
export function followNoteImages() {
  return (dispatch, getState, { services }) => {
    const reloadIndex = () =>
      dispatch(loadImageIndex()).catch((error) =>
        services.logger.error('noteImages.loadFailed', error),
      );
    reloadIndex();
    return combineStopFunctions([
      subscribeToTabMessage(services, TAB_MESSAGE.noteImagesChanged, reloadIndex),
      subscribeToForeground(services, reloadIndex),
    ]);
  };
}

/** Returns a thunk that starts the leading tab's work on images. Its code loads with the first note. */
export function leadNoteImages() {
  return startLazyWork({
    loadThunk: async () => (await import('./index.js')).startImageWorker(),
    failureEventName: 'noteImages.workerFailed',
    selectIsNeeded: (state) =>
      state.replica.shardsByCollection.notes !== EMPTY_SHARDS ||
      selectImageEntries(state).length > 0,
  });
}
