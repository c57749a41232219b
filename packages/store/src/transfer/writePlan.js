import { selectLiveRecord, selectRecord } from '../records/recordSelectors.js';
import { writeRecords } from '../records/recordThunks.js';
import { getReplica } from '../runtime.js';
import { selectSortedTasks } from '../tasks/sortedTasks.js';
import { selectTaskSortOrder } from '../tasks/taskSelectors.js';
import { createImageImporter } from './createImageImporter.js';
import { splitIntoSlices } from './splitIntoSlices.js';
import { createUndoStep } from './undoSteps.js';

// A deletion stores the record's content again, with its defaults and times.
const DELETION_OVERHEAD_LENGTH = 500;
// For the progress bar, an image takes about as long as this many records.
const IMAGE_WEIGHT = 50;

const isRestoredImage = (image) => 'readContent' in image;

function* listRequests({ records, deletions = [] }, nowMs) {
  for (const record of records) {
    const fields = { deleted: false, ...record.fields };
    const length = JSON.stringify(fields).length;
    yield { ...record, fields, createdAt: record.createdAt ?? nowMs, length };
  }
  for (const deletion of deletions) yield { ...deletion, fields: { deleted: true }, length: 0 };
}

/**
 * Writes an `ImportPlan` in slices. A slice's undo steps and images are stored before its records.
 * @param {object} plan
 * @param {object} options
 * @param {(steps: object[], reserveLength: number) => Promise<void>} options.saveUndoSteps
 * @param {Function} options.pause
 * @param {(fraction: number) => void} options.onProgress
 * @returns {Function} A thunk that resolves to `{omissions, failedImageCount}`.
 */
export function writePlan(plan, { saveUndoSteps, pause, onProgress }) {
  return async (dispatch, getState, context) => {
    const { services, runtime } = context;
    const replica = getReplica(runtime);
    const plannedState = getState();
    const { records, deletions = [], images } = plan;
    const imageModule = images.length > 0 ? await import('../notes/images/index.js') : null;
    const imageWriter = imageModule?.createImageWriter(dispatch, getState, context);
    const totalWeight = records.length + deletions.length + IMAGE_WEIGHT * images.length;
    let doneWeight = 0;
    const addProgress = (weight) => onProgress((doneWeight += weight) / totalWeight);
    const onImage = () => addProgress(IMAGE_WEIGHT);
    const { addImages, omissions, failures } = createImageImporter(
      images.filter((image) => !isRestoredImage(image)),
      { imageWriter, services, pause, onImage },
    );

    // A record that appears after planning, such as by a pull, has content that the plan never saw.
    const isStillPlanned = ({ collection, id }) =>
      !selectLiveRecord(getState(), collection, id) ||
      selectLiveRecord(plannedState, collection, id);

    const allRequests = listRequests(plan, services.clock.now());
    for (const { items, length } of splitIntoSlices(allRequests, (request) => request.length)) {
      const requests = [];
      for (const request of items) requests.push(await addImages(request));
      await imageWriter?.flush();
      await pause();
      const steps = [];
      for (const request of requests.filter(isStillPlanned)) {
        const record = selectRecord(getState(), request.collection, request.id);
        const [wholeRecord] =
          record && 'body' in request.fields ? await replica.readWholeRecords([request]) : [record];
        const step = createUndoStep(wholeRecord, request);
        if (step) steps.push(step);
      }
      await saveUndoSteps(steps, length + DELETION_OVERHEAD_LENGTH * steps.length);
      await pause();
      await dispatch(writeRecords(requests.filter(isStillPlanned)));
      addProgress(requests.length);
      // The selector is incremental, so opening Tasks will not sort all new tasks in one long task.
      if (requests.some(({ collection }) => collection === 'tasks')) {
        await pause();
        selectSortedTasks(getState(), selectTaskSortOrder(getState()));
      }
    }

    for (const image of images.filter(isRestoredImage)) {
      await pause();
      await imageWriter.addRestored(image);
      onImage();
    }
    await imageWriter?.flush();
    return { omissions, failedImageCount: failures.size };
  };
}
