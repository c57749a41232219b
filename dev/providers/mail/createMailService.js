import { createMailDriver } from './createMailDriver.js';
import { Mailbox } from './Mailbox.js';
import { openContentStore } from './openContentStore.js';

// Gmail keeps the other labels of a message in Trash or Spam, but does not list it under them.
function listVisibleFolders({ folders }) {
  const exclusiveFolder = ['trash', 'junk'].find((folder) => folders.includes(folder));
  return exclusiveFolder ? [exclusiveFolder] : folders;
}

/**
 * Gives each account of a stand-in a mailbox, and creates the mail methods of its driver.
 * @param {object} accounts The result of `openAccountStore`.
 * @param {{stateDirectory?: string, mailStores?: Set<object>}} options See `createMailDriver`.
 */
export function createMailService(accounts, { stateDirectory, mailStores }) {
  const contents = openContentStore(stateDirectory);
  const openMailbox = (email) => new Mailbox(accounts.get(email), contents);

  const store = {
    has: (email) => Boolean(accounts.find(email)),
    list: (email) =>
      openMailbox(email).state.messages.flatMap((message) =>
        listVisibleFolders(message).map((folder) => ({
          ...message,
          message,
          folder,
          raw: contents.read(message).raw,
        })),
      ),
    add(email, messages) {
      const mailbox = openMailbox(email);
      for (const message of messages) mailbox.addMessage(message);
      if (messages.length > 0) accounts.save();
    },
    change: (email, { message }, changes) => openMailbox(email).updateMessage(message, changes),
    remove: (email, { message }) => openMailbox(email).removeMessage(message),
  };
  const { methods, acceptSend } = createMailDriver(store, mailStores);

  return {
    openMailbox,
    acceptSend,
    async seedMailbox({ email, folders = [], messages = [] }) {
      for (const folder of folders) openMailbox(email).addFolder(folder);
      await methods.addMessages({ email, messages });
    },
    methods: { ...methods, expireMailCursors: ({ email }) => openMailbox(email).expireCursors() },
  };
}
