import { ServiceError } from '@daysheaf/core';
import { createMemoryServices } from '../../../../dev/fakes/memoryServices.js';
import {
  createStore,
  restoreSession,
  startBackgroundWork,
  stopBackgroundWork,
} from '../../index.js';

const STORAGE_LATENCY_MS = 1;
const TAB_LATENCY_MS = 100;
const LATE_COMMIT_DELAY_MS = 700;

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/**
 * One run of the app in one tab, whose service calls take time and can be interrupted. While it is
 * frozen, and for ever after it has crashed, no call starts or ends and no callback is delivered.
 */
export class SimulatedTab {
  #options;
  #coordinator;
  #resumed = null;
  #resolveResumed;
  #hasCrashed = false;

  /** The tab crashes once this many more storage writes have been applied. */
  remainingWriteCount = Infinity;
  /** What happens to the next push: `droppedResponse`, `lateCommit` or null. */
  nextPushFault = null;

  /**
   * @param {object} options
   * @param {object} options.persistentOptions What the tabs and runs of one device share.
   * @param {number} options.networkLatencyMs In each direction.
   * @param {() => void} options.onCrash
   * @param {(tab: SimulatedTab, request: object) => void} [options.onPush] Called as a push starts.
   */
  constructor(options) {
    const { tabGroup, ...serviceOptions } = options.persistentOptions;
    const services = createMemoryServices(serviceOptions);
    this.#options = options;
    this.#coordinator = tabGroup.createCoordinator();
    this.store = createStore({
      ...services,
      storage: { openScope: (name) => this.#wrapScope(services.storage.openScope(name)) },
      recordBackend: this.#wrapRecordBackend(services.recordBackend),
      functionsClient: {
        call: this.#wrapCall(options.networkLatencyMs, services.functionsClient.call),
      },
      tabCoordinator: this.#wrapCoordinator(this.#coordinator),
    });
    this.store.dispatch(restoreSession()).then(() => this.store.dispatch(startBackgroundWork()));
  }

  get isFrozen() {
    return this.#resumed !== null;
  }

  freeze() {
    this.#resumed ??= new Promise((resolve) => (this.#resolveResumed = resolve));
  }

  resume() {
    this.#resolveResumed?.();
    this.#resumed = null;
  }

  focus() {
    this.#coordinator.focus();
  }

  crash() {
    this.#hasCrashed = true;
    this.store.dispatch(stopBackgroundWork());
    this.#options.onCrash();
  }

  async #waitUntilRunning() {
    await this.#resumed;
    if (this.#hasCrashed) await new Promise(() => {});
  }

  #wrapCallback(callback) {
    return (value) => this.#waitUntilRunning().then(() => callback(value));
  }

  #wrapCall(latencyMs, call) {
    const wait = () => sleep(latencyMs).then(() => this.#waitUntilRunning());
    return async (...parameters) => {
      await wait();
      return call(...parameters).finally(wait);
    };
  }

  #wrapScope({ getMany, getKeys, update }) {
    return {
      getMany: this.#wrapCall(STORAGE_LATENCY_MS, getMany),
      getKeys: this.#wrapCall(STORAGE_LATENCY_MS, getKeys),
      update: this.#wrapCall(STORAGE_LATENCY_MS, async (keys, transform) => {
        await update(keys, transform);
        this.remainingWriteCount -= 1;
        if (this.remainingWriteCount === 0) this.crash();
      }),
    };
  }

  #wrapRecordBackend({ readHead, pullPage, push, readCacheDocument, subscribeToHead }) {
    const { networkLatencyMs, onPush } = this.#options;
    const sendPush = this.#wrapCall(networkLatencyMs, async (request) => {
      const fault = this.nextPushFault;
      this.nextPushFault = null;
      if (!fault) return push(request);
      if (fault === 'droppedResponse') await push(request);
      else setTimeout(() => push(request).catch(() => {}), LATE_COMMIT_DELAY_MS);
      throw new ServiceError('unavailable', 'The push timed out.');
    });
    return {
      readHead: this.#wrapCall(networkLatencyMs, readHead),
      readCacheDocument: this.#wrapCall(networkLatencyMs, readCacheDocument),
      pullPage: this.#wrapCall(networkLatencyMs, (request) => pullPage({ ...request, limit: 3 })),
      push: (request) => {
        onPush?.(this, request);
        return sendPush(request);
      },
      subscribeToHead: (uid, onHead) => subscribeToHead(uid, this.#wrapCallback(onHead)),
    };
  }

  // The latency lets a resumed tab act for a while as the leader that it no longer is.
  #wrapCoordinator({ broadcast, subscribe, requestLeadership }) {
    const delayCallback = (callback) =>
      this.#wrapCallback(this.#wrapCall(TAB_LATENCY_MS, async (value) => callback(value)));
    return {
      broadcast,
      subscribe: (onMessage) => subscribe(delayCallback(onMessage)),
      requestLeadership: ({ onAcquire, onLose }) =>
        requestLeadership({ onAcquire: delayCallback(onAcquire), onLose: delayCallback(onLose) }),
    };
  }
}
