import { getReplica } from '../runtime.js';
import { createPause } from './createPause.js';
import { ImportJournal } from './ImportJournal.js';
import { splitIntoSlices } from './splitIntoSlices.js';
import { applyUndoSteps } from './undoSteps.js';
import { writePlan } from './writePlan.js';

/** The lists of an `ImportPlan` whose entries are `{title, explanation}`. */
const REMARK_KINDS = ['skipped', 'omissions', 'inferences'];

// Taking back cannot be cancelled, but it must never reach the records of the next user.
const createSessionPause = (runtime, replica) =>
  createPause({ isCancelled: () => runtime.replica !== replica });

async function saveRemarks(journal, id, remarks) {
  await journal.removeParts(id, 'remarks');
  let number = 0;
  for (const kind of REMARK_KINDS) {
    const getLength = ({ title, explanation }) => title.length + explanation.length;
    for (const { items } of splitIntoSlices(remarks[kind], getLength)) {
      await journal.writePart(id, 'remarks', number++, { kind, items });
    }
  }
}

/**
 * @param {ImportJournal} journal
 * @param {string} id
 * @returns {Promise<{skipped: object[], omissions: object[], inferences: object[]}>}
 */
export async function readRemarks(journal, id) {
  const parts = await journal.readParts(id, 'remarks');
  const listItems = (kind) => parts.flatMap((part) => (part.kind === kind ? part.items : []));
  return Object.fromEntries(REMARK_KINDS.map((kind) => [kind, listItems(kind)]));
}

/**
 * Writes a plan and records how to undo it. A failure or cancellation takes back what this call has
 * written; if that fails too, the entry stays as an interrupted import.
 * @param {object} plan
 * @param {import('./ImportJournal.js').ImportEntry} entry A new one, or an interrupted one with a
 *   new `runId`.
 * @param {{pause: Function, onProgress: Function, onRollback: () => void}} options
 * @returns {Function} A thunk that resolves to `{entry, remarks}`. If a part stays, its error has
 *   `isPartlyWritten`.
 */
export function runImport(plan, entry, { pause, onProgress, onRollback }) {
  return async (dispatch, getState, { services, runtime }) => {
    const replica = getReplica(runtime);
    const journal = new ImportJournal(replica.scope);
    const { id } = entry;
    const earlierPartCount = (await journal.readParts(id, 'steps')).length;
    const parts = [];

    async function saveUndoSteps(steps, reserveLength) {
      const number = earlierPartCount + parts.length;
      await journal.updateEntry(entry);
      await journal.reserveSpace(id, number, reserveLength);
      await journal.writeSteps(id, number, steps);
      parts.push(steps);
    }

    async function rollBack() {
      onRollback();
      if (parts.length > 0) {
        await journal.removeParts(id, 'reserve');
        const options = { pause: createSessionPause(runtime, replica), onProgress };
        await dispatch(applyUndoSteps(parts.flat(), options));
      }
      if (earlierPartCount > 0) return;
      await journal
        .removeEntry(id)
        .catch((error) => services.logger.warn('import.cleanupFailed', error));
    }

    try {
      await journal.claimEntry(entry);
      const result = await dispatch(writePlan(plan, { saveUndoSteps, pause, onProgress }));
      const { skipped, inferences } = plan;
      const remarks = { skipped, inferences, omissions: plan.omissions.concat(result.omissions) };
      await saveRemarks(journal, id, remarks);
      const { counts } = entry.overview;
      const images = counts.images - result.failedImageCount;
      const changes = {
        status: 'done',
        overview: { ...entry.overview, counts: { ...counts, images } },
      };
      await pause();
      await journal.updateEntry(entry, changes);
      await Promise.all([journal.removeParts(id, 'reserve'), journal.removeOldEntries()]).catch(
        (error) => services.logger.warn('import.cleanupFailed', error),
      );
      return { entry: { ...entry, ...changes }, remarks };
    } catch (error) {
      await rollBack().catch((rollbackError) => {
        throw Object.assign(rollbackError, { isPartlyWritten: true });
      });
      throw error;
    }
  };
}

/**
 * Takes back a finished or interrupted import, and forgets it.
 * @param {import('./ImportJournal.js').ImportEntry} entry
 * @param {{onProgress: Function}} options
 * @returns {Function} A thunk that resolves as `applyUndoSteps` does.
 */
export function undoImport(entry, { onProgress }) {
  return async (dispatch, getState, { services, runtime }) => {
    const replica = getReplica(runtime);
    const journal = new ImportJournal(replica.scope);
    await journal.removeParts(entry.id, 'reserve');
    const runId = services.idGenerator.createId();
    await journal.claimEntry({ ...entry, status: 'undoing', runId });
    await replica.loadAll();
    const steps = (await journal.readSteps(entry.id)).flat();
    const pause = createSessionPause(runtime, replica);
    const result = await dispatch(applyUndoSteps(steps, { pause, onProgress }));
    await journal.removeEntry(entry.id);
    return result;
  };
}
