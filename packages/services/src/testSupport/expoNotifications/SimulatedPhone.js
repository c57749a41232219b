import { NotificationCentre } from './NotificationCentre.js';
import { serialiseRequest } from './triggers.js';

/** The action of a press on a notification's body. */
export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

const TASK_TIMEOUT_MS = 30_000;
const TASK_STEP_MS = 100;
const RUNNING_STEP_MS = 1_000;

let currentPhone;

/** Returns the phone that the module doubles act on: the one created last. */
export const getPhone = () => currentPhone;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/**
 * What a phone keeps outside the app's JavaScript, behind the doubles of expo-notifications,
 * expo-task-manager and expo-background-task in this directory. It follows their sources and has
 * never been compared with a device. It needs Jest's fake timers, which run only while the app is
 * in the foreground or in a task.
 */
export class SimulatedPhone {
  /** The app's JavaScript instance, or null. */
  process = null;
  /** `{request, at, actions, channel}` for each notification that was ever shown. */
  deliveries = [];
  /** The deliveries in the notification list, by identifier. */
  presented = new Map();
  /** `{method, identifier}` for each call that schedules or cancels. */
  calls = [];
  channels = new Map();
  categories = new Map();
  /** `{type: 'notification' | 'background', options}` by task name. */
  registeredTasks = new Map();
  /** How late the system delivers, as Android does without the exact-alarm permission. */
  deliveryDelayMs = 0;
  /** What the user answers to the permission prompt. */
  promptAnswer = 'granted';
  #app;
  #isForceStopped = false;
  #launchResponse = null;

  /**
   * @param {object} options
   * @param {'ios' | 'android'} options.platform
   * @param {string} [options.timeZone]
   * @param {'granted' | 'denied' | 'undetermined'} [options.permission]
   * @param {() => void} [options.onLaunch] Does what the entry file does, in each new process.
   * @param {(state: 'active' | 'background' | 'terminated') => void} [options.onStateChange]
   */
  constructor({ platform, timeZone = 'Europe/Berlin', permission = 'granted', ...app }) {
    this.platform = platform;
    this.permission = permission;
    this.centre = new NotificationCentre(platform, timeZone);
    this.#app = app;
    currentPhone = this;
  }

  get isInForeground() {
    return this.process?.isInForeground ?? false;
  }

  /** When the next request is delivered, or `Infinity`. */
  getNextDeliveryTime() {
    return (this.centre.findNext()?.nextAt ?? Infinity) + this.deliveryDelayMs;
  }

  /** Moves the clock to `timeMs`, delivering what falls due. */
  async advanceTo(timeMs) {
    for (;;) {
      if (this.getNextDeliveryTime() <= Date.now()) {
        const request = this.centre.findNext();
        this.centre.arm(request);
        await this.deliver(request);
      } else if (Date.now() < timeMs) {
        await this.#moveClock(Math.min(this.getNextDeliveryTime(), timeMs));
      } else return;
    }
  }

  /** Shows a request. In the foreground, that needs the consent of the app's handler. */
  async deliver(request) {
    if (this.permission !== 'granted') return;
    const delivery = {
      request,
      at: Date.now(),
      actions: this.categories.get(request.content.categoryIdentifier) ?? [],
      channel: this.channels.get(request.trigger.channelId) ?? null,
    };
    if (this.isInForeground) {
      const { receivedListeners, handler } = this.process;
      const notification = this.serialiseDelivery(delivery);
      receivedListeners.forEach((listener) => listener(notification));
      const behaviour = await handler?.handleNotification(notification);
      if (!behaviour?.shouldShowBanner && !behaviour?.shouldShowList) return;
      delivery.isSilent = !behaviour.shouldPlaySound;
    }
    this.deliveries.push(delivery);
    this.presented.set(request.identifier, delivery);
  }

  serialiseDelivery({ request, at }, options) {
    const date = this.platform === 'ios' ? at / 1000 : at;
    return { date, request: serialiseRequest(this.platform, request, options) };
  }

  /** Opens the app. With `replaysResponse`, a launch repeats the response of an earlier one. */
  async open({ replaysResponse = false } = {}) {
    this.#isForceStopped = false;
    this.#launch(replaysResponse ? this.#launchResponse : null);
    this.#setForeground(true);
    await flushPromises();
  }

  async sendToBackground() {
    this.#setForeground(false);
    await flushPromises();
  }

  /** Ends the process without warning, as the system does to reclaim memory. */
  terminate() {
    if (!this.process) return;
    this.process = null;
    this.#app.onStateChange?.('terminated');
  }

  /** Android's Force stop, or a swipe out of iOS's app switcher. Tasks wait for the next opening. */
  forceStop() {
    this.terminate();
    this.#isForceStopped = true;
    if (this.platform === 'ios') return;
    this.centre.disarmAll();
    this.presented.clear();
  }

  /** Keeps the phone off until `timeMs`. What falls due meanwhile is dropped. */
  powerOffUntil(timeMs) {
    this.terminate();
    jest.setSystemTime(timeMs);
    if (this.platform === 'android') this.presented.clear();
    if (this.platform === 'ios' || !this.#isForceStopped) this.centre.armAll();
  }

  /**
   * Presses a button or the body of a delivery. The response takes every route that it can: the
   * last-response getter, the listeners and Android's task.
   * @param {object} delivery An item of `deliveries`.
   * @param {string} [actionIdentifier]
   * @param {{reachesListeners?: boolean}} [options] False models an event that precedes the
   *   listeners at a cold start.
   */
  async respond(delivery, actionIdentifier = DEFAULT_ACTION_IDENTIFIER, options = {}) {
    const isDefault = actionIdentifier === DEFAULT_ACTION_IDENTIFIER;
    const action = delivery.actions.find(({ identifier }) => identifier === actionIdentifier);
    if (!isDefault && !action) throw new Error(`The delivery has no action ${actionIdentifier}.`);
    const isAndroid = this.platform === 'android';
    const opensApp = isDefault || (action.options?.opensAppToForeground ?? isAndroid);
    const createResponse = (form) => ({
      actionIdentifier,
      notification: this.serialiseDelivery(delivery, form),
    });
    if (isDefault || !isAndroid) this.presented.delete(delivery.request.identifier);

    const runsTasks = isAndroid && !isDefault && !this.isInForeground;
    const taskNames = runsTasks ? this.#listTaskNames('notification') : [];
    if (!this.process && !opensApp && taskNames.length === 0) return;
    if (!this.process) this.#launchResponse = createResponse();
    this.#launch(createResponse());
    if (options.reachesListeners ?? true) {
      this.process.responseListeners.forEach((listener) => listener(createResponse()));
    }
    if (opensApp) await this.open();
    await this.#runTasks(taskNames, createResponse({ isNativeForm: true }));
  }

  /** Runs the tasks of expo-background-task, and resolves to their results. */
  async runBackgroundTasks() {
    const names = this.#isForceStopped ? [] : this.#listTaskNames('background');
    if (names.length > 0) this.#launch(null);
    return this.#runTasks(names, null);
  }

  #listTaskNames(type) {
    return [...this.registeredTasks].filter(([, task]) => task.type === type).map(([name]) => name);
  }

  #launch(response) {
    const isColdStart = !this.process;
    this.process ??= {
      isInForeground: false,
      isInTask: false,
      handler: null,
      lastResponse: null,
      receivedListeners: new Set(),
      responseListeners: new Set(),
      taskExecutors: new Map(),
    };
    if (response) this.process.lastResponse = response;
    if (isColdStart) this.#app.onLaunch?.();
  }

  #setForeground(isInForeground) {
    if (!this.process || this.isInForeground === isInForeground) return;
    this.process.isInForeground = isInForeground;
    this.#app.onStateChange?.(isInForeground ? 'active' : 'background');
  }

  async #runTasks(names, data) {
    if (names.length === 0) return flushPromises().then(() => []);
    const { process } = this;
    const deadline = Date.now() + TASK_TIMEOUT_MS;
    const runs = names.map(async (taskName) => {
      const execute = process.taskExecutors.get(taskName);
      if (!execute) throw new Error(`The entry file did not define the task ${taskName}.`);
      return execute({ data, error: null, executionInfo: { taskName } });
    });
    process.isInTask = true;
    Promise.allSettled(runs).then(() => (process.isInTask = false));
    await flushPromises();
    while (process.isInTask) {
      if (Date.now() >= deadline) throw new Error(`A task ran for over ${TASK_TIMEOUT_MS} ms.`);
      await this.advanceTo(Date.now() + TASK_STEP_MS);
    }
    return Promise.all(runs);
  }

  // A running app can schedule an earlier request, so its clock moves in steps.
  async #moveClock(timeMs) {
    if (!this.isInForeground && !this.process?.isInTask) jest.setSystemTime(timeMs);
    else await jest.advanceTimersByTimeAsync(Math.min(timeMs - Date.now(), RUNNING_STEP_MS));
  }
}
