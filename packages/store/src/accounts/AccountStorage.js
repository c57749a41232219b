import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { parseCachedValue, readEventChunks } from '../calendar/provider/eventCache.js';
import { COMMANDS_KEY, EVENT_INDEXES_KEY } from '../persistence/storageFormat.js';

const KEYS = [COMMANDS_KEY, EVENT_INDEXES_KEY];

const parseValues = ([commands, eventIndexes]) => ({
  commands: JSON.parse(commands) ?? [],
  eventIndexes: parseCachedValue(eventIndexes) ?? {},
});

/**
 * The command queue and the event cache of one user. They are read, written and published
 * together, so that no tab sees a command's effect twice or not at all.
 */
export class AccountStorage {
  #mutex = new Mutex();
  #getState;
  #onChange;
  #onWrite;
  #unsavedCommands = [];

  /**
   * @param {object} options
   * @param {object} options.scope The result of `openUserScope`.
   * @param {() => object} options.getState
   * @param {(accountData: object) => void} options.onChange
   * @param {() => void} options.onWrite Called after each write that other tabs need to read.
   */
  constructor({ scope, getState, onChange, onWrite }) {
    this.scope = scope;
    this.#getState = getState;
    this.#onChange = onChange;
    this.#onWrite = onWrite;
  }

  /** Stops calls of `onChange`. */
  close() {
    this.#onChange = () => {};
  }

  /** Resolves to the stored `{commands, eventIndexes}`. */
  async read() {
    return parseValues(await this.scope.getMany(KEYS));
  }

  /** Publishes the stored data with the events of the months in use. */
  load() {
    return this.#mutex.runExclusive(async () => {
      let data;
      let events;
      // A chunk is also missing when a write replaced it after its index was read.
      do {
        data = await this.read();
        events = await readEventChunks(this.scope, data, this.#getState());
      } while (
        events.eventChunks.some((chunk) => !chunk.events) &&
        !isEqual(data, await this.read())
      );
      this.#onChange({ ...data, ...events });
    });
  }

  /**
   * Changes the stored data in one transaction, and publishes it.
   * @param {(data: object, otherValues: (string | null)[]) =>
   *   {commands?: object[], eventIndexes?: object, values?: object}} transform
   *   `values` are written under their own keys.
   * @param {string[]} [otherKeys] The keys of `otherValues`.
   */
  async update(transform, otherKeys = []) {
    await this.scope.update([...KEYS, ...otherKeys], (storedValues) => {
      const otherValues = storedValues.slice(KEYS.length);
      const { commands, eventIndexes, values } = transform(parseValues(storedValues), otherValues);
      return {
        ...values,
        ...(commands && { [COMMANDS_KEY]: JSON.stringify(commands) }),
        ...(eventIndexes && { [EVENT_INDEXES_KEY]: JSON.stringify(eventIndexes) }),
      };
    });
    this.#onWrite();
    await this.load();
  }

  /** Shows `command` at once and appends it to the queue. A failure takes it back. */
  async appendCommand(command) {
    this.#setUnsavedCommands([...this.#unsavedCommands, command]);
    try {
      await this.update(({ commands }) => ({ commands: [...commands, command] }));
    } finally {
      this.#setUnsavedCommands(this.#unsavedCommands.filter((other) => other !== command));
    }
  }

  #setUnsavedCommands(unsavedCommands) {
    this.#unsavedCommands = unsavedCommands;
    this.#onChange({ unsavedCommands });
  }
}
