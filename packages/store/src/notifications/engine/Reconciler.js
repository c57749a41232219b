import { getOrCompute } from '@daysheaf/core';
import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';

const reconcilers = new WeakMap();

/** Applies changes to a notifier's pending requests, and remembers which it holds. */
export class Reconciler {
  #services;
  #requestsById = null;
  // After a failed call, the notifier can list a request that will not fire, or a former version.
  #unconfirmedIds = new Set();
  #isFirstPlan = true;

  /** The permission at the last plan. */
  permission = null;

  /** Held while a plan is made and applied, so that an older plan never finishes last. */
  mutex = new Mutex();

  /** @type {(context: {services: object, runtime: object}) => Reconciler} One per store. */
  static get({ services, runtime }) {
    return getOrCompute(reconcilers, runtime, () => new Reconciler(services));
  }

  /** @param {{notifier: object, logger: object}} services */
  constructor(services) {
    this.#services = services;
  }

  /** Makes the next change start from the notifier's own list. The caller holds `mutex`. */
  forgetRequests() {
    this.#requestsById = null;
  }

  /** @returns {Promise<object[]>} The pending requests. */
  async listRequests() {
    if (!this.#requestsById) {
      const requests = await this.#services.notifier.listPending();
      this.#requestsById = new Map(requests.map((request) => [request.id, request]));
    }
    return [...this.#requestsById.values()];
  }

  /**
   * Makes `requests` the pending ones.
   * @param {object[]} requests
   * @param {(request: object) => boolean} shouldKeep Protects a request that is not in `requests`.
   * @returns {Promise<boolean>} Whether every call succeeded. The next plan repeats a failed one.
   */
  async applyPlan(requests, shouldKeep) {
    const pendingRequests = await this.listRequests();
    const ids = new Set(requests.map(({ id }) => id));
    const mustScheduleAll = this.#isFirstPlan && this.#services.notifier.listsLostRequests;
    this.#isFirstPlan = false;
    const isPending = (request) =>
      !this.#unconfirmedIds.has(request.id) && isEqual(request, this.#requestsById.get(request.id));
    return this.change({
      cancelled: pendingRequests.filter((request) => !ids.has(request.id) && !shouldKeep(request)),
      scheduled: requests.filter((request) => mustScheduleAll || !isPending(request)),
    });
  }

  /**
   * Cancels before it schedules, so that the platform's limit is never passed. It needs an earlier
   * call of `listRequests`.
   * @param {{cancelled: object[], scheduled: object[]}} changes
   * @returns {Promise<boolean>} Whether every call succeeded.
   */
  async change({ cancelled, scheduled }) {
    const { notifier, logger } = this.#services;
    const errors = [];
    const addError = (error) => errors.push(error);
    for (const { id } of cancelled) {
      await notifier.cancel(id).then(() => this.#requestsById.delete(id), addError);
    }
    for (const request of scheduled) {
      this.#requestsById.set(request.id, request);
      this.#unconfirmedIds.add(request.id);
      await notifier
        .schedule(request)
        .then(() => this.#unconfirmedIds.delete(request.id), addError);
    }
    if (errors.length > 0) {
      logger.warn('notifications.changeFailed', errors[0], { errorCount: errors.length });
    }
    return errors.length === 0;
  }
}
