import { getOrCompute } from '@daysheaf/core';
import { getReplica } from '../runtime.js';
import { subscribeToTabMessage, TAB_MESSAGE } from '../tabMessages.js';
import { createPause } from './createPause.js';
import { ImportJournal } from './ImportJournal.js';
import { createOverview, planImportContent, readImportFiles } from './importPreview.js';
import { readRemarks, runImport, undoImport } from './runImport.js';

/**
 * @typedef {object} ImportSnapshot
 * @property {'idle' | 'reading' | 'waiting' | 'preview' | 'writing' | 'undoing' | 'summary'} step
 * @property {number} progress Of the step, in whole percent.
 * @property {object | null} preview `{overview, remarks, samples, dateQuestion, dateOrder, fileNames}`.
 * @property {object | null} summary `{overview, remarks, entry}`; no entry if nothing was written.
 * @property {object | null} outcome How the last step ended, if early: `{kind: 'cancelled'}`,
 *   `{kind: 'undone', keptCount}` or `{kind: 'readFailed' | 'writeFailed' | 'undoFailed', error}`.
 * @property {import('./ImportJournal.js').ImportEntry[]} entries The recent imports.
 * @property {string | null} otherTabImportId The one that another tab is writing or undoing.
 */

// A tab that has reported no progress for this long was closed or frozen.
const OTHER_TAB_TIMEOUT_MS = 5_000;
const IDLE = { step: 'idle', progress: 0, preview: null, summary: null, outcome: null };

const sessionsByReplica = new WeakMap();

const getSourceKey = (files) =>
  [files.length, files.reduce((sum, { byteCount }) => sum + byteCount, 0)].join('/');

/** One tab's import for the signed-in user. It outlives the screen; no method rejects. */
class ImportSession {
  #dispatch;
  #getState;
  #services;
  #runtime;
  #replica;
  #journal;
  #listeners = new Set();
  #snapshot = { ...IDLE, entries: [], otherTabImportId: null };
  /** `{files, content, plan, shards}` from `start` until the import has ended. */
  #draft = null;
  /** `{isCancelled}` of the running step. */
  #task = null;
  #otherTabTimer;

  constructor(dispatch, getState, { services, runtime }) {
    this.#dispatch = dispatch;
    this.#getState = getState;
    this.#services = services;
    this.#runtime = runtime;
    this.#replica = runtime.replica;
    this.#journal = new ImportJournal(this.#replica.scope);
  }

  /** @returns {ImportSnapshot} */
  getSnapshot = () => this.#snapshot;

  /** Follows this session and the imports of other tabs, until the result is called. */
  subscribe = (listener) => {
    this.#listeners.add(listener);
    this.#loadEntries();
    const unsubscribe = subscribeToTabMessage(
      this.#services,
      TAB_MESSAGE.importChanged,
      (message) => this.#followOtherTab(message.activeId),
    );
    return () => {
      this.#listeners.delete(listener);
      unsubscribe();
    };
  };

  /** Reads `files` for a preview. Resolves to false, and releases them, while records are written. */
  async start(files) {
    if (this.#isWriting()) {
      files.forEach((file) => file.release?.());
      return false;
    }
    this.close();
    this.#draft = { files };
    await this.#read(null);
    return true;
  }

  /** Calls `start` with the files of `offerImportFiles`, if there are any. */
  async startOffered() {
    const { replica, files } = this.#runtime.offeredImport ?? {};
    this.#runtime.offeredImport = null;
    return replica !== this.#replica || this.start(files);
  }

  /** Reads the files again with `dayFirst` or `monthFirst`. */
  async answerDateQuestion(dateOrder) {
    const { preview } = this.#snapshot;
    if (!preview || this.#isWriting()) return;
    if (this.#task) this.#task.isCancelled = true;
    this.#update({ preview: { ...preview, dateOrder } });
    await this.#read(dateOrder);
  }

  /** Writes what the preview shows. */
  async confirm() {
    const { step, preview, otherTabImportId } = this.#snapshot;
    if (step !== 'preview' || otherTabImportId) return;
    if (preview.dateQuestion && !preview.dateOrder) return;
    const draft = this.#draft;
    await this.#runTask('writing', 'writeFailed', async (options) => {
      // The user can have edited or imported in another tab while the preview was open.
      const isCurrent = draft.shards === this.#getState().replica.shardsByCollection;
      const { plan } = isCurrent ? draft : await this.#plan(draft.content, options);
      const overview = createOverview(plan, draft.content);
      const sourceKey = getSourceKey(draft.files);
      const interruptedEntry = (await this.#journal.listEntries()).find(
        (entry) => entry.status === 'writing' && entry.sourceKey === sourceKey,
      );
      if (!overview.hasChanges && !interruptedEntry) {
        return { step: 'summary', summary: { overview, remarks: preview.remarks, entry: null } };
      }

      const runId = this.#services.idGenerator.createId();
      const startedAt = this.#services.clock.now();
      const newEntry = { id: runId, status: 'writing', sourceKey, startedAt, overview };
      const entry = { ...(interruptedEntry ?? newEntry), runId };
      options.announce(entry.id);
      const onRollback = () => this.#update({ step: 'undoing', progress: 0 });
      const summary = await this.#dispatch(runImport(plan, entry, { ...options, onRollback }));
      return { step: 'summary', summary: { ...summary, overview: summary.entry.overview } };
    });
  }

  /** Stops reading, or stops writing and takes back what was written. */
  cancel() {
    if (this.#snapshot.step === 'writing') this.#task.isCancelled = true;
    else this.close();
  }

  /** Returns to the first step, unless records are being written. */
  close() {
    if (this.#isWriting()) return;
    if (this.#task) this.#task.isCancelled = true;
    this.#task = null;
    this.#releaseDraft();
    this.#update(IDLE);
  }

  /** Shows the summary of one of `entries`. */
  async openSummary(entry) {
    if (this.#snapshot.step !== 'idle') return;
    await this.#runTask('idle', 'readFailed', async () => {
      const remarks = await readRemarks(this.#journal, entry.id);
      return { step: 'summary', summary: { entry, overview: entry.overview, remarks } };
    });
  }

  /** Takes back one of `entries`. */
  async undo(entry) {
    if (this.#task) return;
    await this.#runTask('undoing', 'undoFailed', async (options) => {
      options.announce(entry.id);
      const { keptCount } = await this.#dispatch(undoImport(entry, options));
      return { outcome: { kind: 'undone', keptCount } };
    });
  }

  /** Keeps the records of one of `entries`, and forgets how to undo it. */
  async forget(entry) {
    if (this.#task) return;
    await this.#runTask('idle', 'readFailed', async (options) => {
      options.announce(null);
      await this.#journal.removeEntry(entry.id);
    });
  }

  #isWriting() {
    return ['writing', 'undoing'].includes(this.#snapshot.step);
  }

  #update(changes) {
    this.#snapshot = { ...this.#snapshot, ...changes };
    this.#listeners.forEach((listener) => listener());
  }

  #releaseDraft() {
    this.#draft?.files.forEach((file) => file.release?.());
    this.#draft = null;
  }

  async #loadEntries() {
    try {
      this.#update({ entries: await this.#journal.listEntries() });
    } catch (error) {
      this.#services.logger.warn('import.loadFailed', error);
    }
  }

  #followOtherTab(activeId) {
    clearTimeout(this.#otherTabTimer);
    if (activeId) {
      this.#otherTabTimer = setTimeout(() => this.#followOtherTab(null), OTHER_TAB_TIMEOUT_MS);
      if (activeId === this.#snapshot.otherTabImportId) return;
    }
    this.#update({ otherTabImportId: activeId });
    this.#loadEntries();
  }

  #plan(content, { pause }) {
    const onWait = () => this.#update({ step: 'waiting' });
    return this.#dispatch(planImportContent(content, { pause, onWait }));
  }

  #read(dateOrder) {
    const draft = this.#draft;
    const earlierQuestion = this.#snapshot.preview?.dateQuestion;
    return this.#runTask('reading', 'readFailed', async (options) => {
      const { pause, onProgress } = options;
      const { files } = draft;
      const content = await this.#dispatch(
        readImportFiles(files, { dateOrder, pause, onProgress }),
      );
      await pause();
      const { plan, shards } = await this.#plan(content, options);
      await pause();
      Object.assign(draft, { content, plan, shards });
      const { samples, skipped, omissions, inferences } = plan;
      const preview = {
        overview: createOverview(plan, content),
        remarks: { skipped, omissions, inferences },
        samples,
        dateQuestion: earlierQuestion ?? content.dateQuestion ?? null,
        dateOrder,
        fileNames: files.map(({ name }) => name),
      };
      return { step: 'preview', preview };
    });
  }

  // Shows `step` while `run` is pending, and then the changes to which it resolves.
  async #runTask(step, failureKind, run) {
    const { appLifecycle, logger, tabCoordinator } = this.#services;
    const task = { isCancelled: false };
    const broadcast = (activeId) =>
      tabCoordinator.broadcast({ type: TAB_MESSAGE.importChanged, activeId });
    this.#task = task;
    this.#update({ step, progress: 0, outcome: null });
    const allowExit = this.#isWriting() ? appLifecycle.preventExit() : null;

    let changes;
    try {
      changes = await run({
        pause: createPause({
          isCancelled: () => task.isCancelled || this.#runtime.replica !== this.#replica,
        }),
        announce: (activeId) => broadcast((task.activeId = activeId)),
        onProgress: (fraction) => {
          if (task.activeId) broadcast(task.activeId);
          const progress = Math.floor(100 * fraction);
          if (this.#task === task && progress !== this.#snapshot.progress)
            this.#update({ progress });
        },
      });
    } catch (error) {
      const isCancellation = error.reason === 'cancelled';
      if (!isCancellation) logger[error.reason ? 'warn' : 'error'](`import.${failureKind}`, error);
      changes = { outcome: isCancellation ? { kind: 'cancelled' } : { kind: failureKind, error } };
    }
    allowExit?.();
    if ('activeId' in task) {
      broadcast(null);
      await this.#loadEntries();
    }
    if (this.#task !== task) return;
    this.#task = null;
    if (changes?.step !== 'preview') this.#releaseDraft();
    this.#update({ ...IDLE, ...changes });
  }
}

/**
 * @returns {Function} A thunk that returns the signed-in user's `ImportSession`.
 */
export function getImportSession() {
  return (dispatch, getState, context) =>
    getOrCompute(
      sessionsByReplica,
      getReplica(context.runtime),
      () => new ImportSession(dispatch, getState, context),
    );
}
