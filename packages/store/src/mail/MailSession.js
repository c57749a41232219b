import { getOrCompute } from '@daysheaf/core';
import { addListener } from '@reduxjs/toolkit';
import { selectMailAccounts } from '../accounts/accountSelectors.js';
import {
  combineStopFunctions,
  subscribeToForeground,
  subscribeToState,
} from '../background/subscriptions.js';
import { userDataCleared } from '../session/sessionSlice.js';
import { selectIsOffline } from '../sync/syncSelectors.js';
import { subscribeToTabMessage, TAB_MESSAGE } from '../tabMessages.js';
import { Mailbox } from './Mailbox.js';
import { mailChanged } from './mailState.js';
import { followCommands } from './work/followCommands.js';
import { clearConnectionFailures } from './work/syncFolder.js';

const UNLOGGED_REASONS = ['offline', 'storeClosed', 'cancelled'];

const sessionsByReplica = new WeakMap();

/** The mutable side of one user's mail in one tab. After the user changes, it changes nothing. */
export class MailSession {
  #dispatch;
  #runtime;
  #replica;
  #loggedFailures = new Set();

  mailboxes = new Map();
  /** By message key, the load in progress. */
  messageLoads = new Map();
  /** The link of the conversation that was loaded last. */
  conversationLink = null;
  isInForeground = true;

  constructor(dispatch, getState, { services, runtime }) {
    this.#dispatch = dispatch;
    this.#runtime = runtime;
    this.#replica = runtime.replica;
    this.getState = getState;
    this.services = services;
    this.scope = runtime.replica.scope;
  }

  get isOpen() {
    return this.#runtime.replica === this.#replica;
  }

  get isLeader() {
    return this.isOpen && this.#runtime.syncScheduler !== null;
  }

  get state() {
    return this.getState().mail;
  }

  /** Loads the cache, and follows the command queue and other tabs until the user changes. */
  start() {
    const reload = () => this.mailboxes.forEach((mailbox) => mailbox.reload());
    const stop = combineStopFunctions([
      followCommands(this),
      this.subscribe([selectMailAccounts], () => this.listMailboxes()),
      this.subscribe([selectIsOffline], () => clearConnectionFailures(this)),
      subscribeToTabMessage(this.services, TAB_MESSAGE.mailCacheChanged, reload),
      subscribeToForeground(this.services, reload),
      this.services.appLifecycle.subscribe((state) => (this.isInForeground = state === 'active')),
      this.dispatch(addListener({ actionCreator: userDataCleared, effect: () => stop() })),
    ]);
  }

  dispatch(action) {
    return this.isOpen ? this.#dispatch(action) : undefined;
  }

  /** As `subscribeToState`; returns the function which unsubscribes. */
  subscribe(selectors, onChange) {
    return this.#dispatch(subscribeToState(selectors, () => this.isOpen && onChange()));
  }

  /** Replaces properties of the mail state. */
  publish(changes) {
    this.dispatch(mailChanged(changes));
  }

  /** Sets an entry of one of the mail state's Maps, or deletes it if `value` is undefined. */
  setEntry(name, key, value) {
    if (this.state[name].get(key) === value) return;
    const entries = new Map(this.state[name]);
    if (value === undefined) entries.delete(key);
    else entries.set(key, value);
    this.publish({ [name]: entries });
  }

  getMailbox(accountId) {
    return getOrCompute(this.mailboxes, accountId, () => new Mailbox(this, accountId));
  }

  /** Returns the mailboxes of the connected accounts, or only that of `accountId`. */
  listMailboxes(accountId = null) {
    if (!this.isOpen) return [];
    return selectMailAccounts(this.getState())
      .filter(({ id }) => !accountId || id === accountId)
      .map(({ id }) => this.getMailbox(id));
  }

  /** Logs the first failure of each kind, and returns its reason. */
  logFailure(eventName, error) {
    const reason = error.reason ?? 'unknown';
    const kind = `${eventName}/${reason}`;
    if (!UNLOGGED_REASONS.includes(reason) && !this.#loggedFailures.has(kind)) {
      this.#loggedFailures.add(kind);
      this.services.logger[error.reason ? 'warn' : 'error'](eventName, error);
    }
    return reason;
  }
}

/**
 * @param {(session: MailSession) => unknown} run
 * @param {unknown} [signedOutResult] What the thunk returns while no user is signed in.
 * @returns {Function} A thunk that calls `run` with the signed-in user's session.
 */
export function createMailThunk(run, signedOutResult = Promise.resolve()) {
  return (dispatch, getState, context) => {
    const { replica } = context.runtime;
    if (!replica) return signedOutResult;
    if (!sessionsByReplica.has(replica)) {
      sessionsByReplica.set(replica, new MailSession(dispatch, getState, context));
      sessionsByReplica.get(replica).start();
    }
    return run(sessionsByReplica.get(replica));
  };
}
