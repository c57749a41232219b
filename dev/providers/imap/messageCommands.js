import { hasFlag, listFlags, parseFlags } from './flags.js';
import { getFolder } from './folders.js';
import { formatFetchItem } from './formatFetchItem.js';
import { parseSearch } from './parseSearch.js';
import { ImapError } from './syntax.js';

function searchEntries({ mailbox, selection: { folder, uids } }, keys) {
  const messagesByUid = new Map(
    mailbox.listMessages(folder).map((message) => [message.uid, message]),
  );
  return uids
    .flatMap((uid, index) => {
      const message = messagesByUid.get(uid);
      return message
        ? { message, content: mailbox.readContent(message), sequenceNumber: index + 1 }
        : [];
    })
    .filter(parseSearch(keys, uids));
}

const listEntries = (session, set, usesUids) =>
  searchEntries(session, usesUids ? ['UID', set] : [set]);

function assertWritable({ selection }) {
  if (selection.isReadOnly) throw new ImapError('NO [READ-ONLY] Mailbox is read-only');
}

/** Calls `transfer(entry, folder)`, which returns the new UID, and returns the COPYUID code. */
function transferEntries({ mailbox }, entries, path, transfer) {
  const folder = getFolder(mailbox, path, 'TRYCREATE');
  const oldUids = entries.map(({ message }) => message.uid);
  const newUids = entries.map((entry) => transfer(entry, folder));
  return entries.length > 0 && `COPYUID ${mailbox.state.uidValidity} ${oldUids} ${newUids}`;
}

/** The commands that need a selected folder. The third argument is whether `UID` precedes the name. */
export const MESSAGE_COMMANDS = {
  SEARCH(session, keys, usesUids) {
    const numbers = searchEntries(session, keys).map(({ message, sequenceNumber }) =>
      usesUids ? message.uid : sequenceNumber,
    );
    session.send(['* SEARCH', ...numbers].join(' '));
  },
  FETCH(session, [set, names], usesUids) {
    const items = [
      ...new Set([usesUids ? 'UID' : [], names].flat().map((name) => name.toUpperCase())),
    ];
    const marksRead =
      !session.selection.isReadOnly && items.some((item) => item.startsWith('BODY['));
    for (const { message, content, sequenceNumber } of listEntries(session, set, usesUids)) {
      if (marksRead) session.mailbox.updateMessage(message, { unread: false });
      const values = items.map((item) => formatFetchItem(item, message, content));
      session.send(`* ${sequenceNumber} FETCH (${values.join(' ')})`);
    }
  },
  STORE(session, [set, operation, ...values], usesUids) {
    assertWritable(session);
    const flags = values.flat();
    for (const { message, sequenceNumber } of listEntries(session, set, usesUids)) {
      const otherFlags = listFlags(message).filter((flag) => !flags.includes(flag));
      const newFlags = { '+': [...otherFlags, ...flags], '-': otherFlags }[operation[0]] ?? flags;
      session.mailbox.updateMessage(message, parseFlags(newFlags));
      if (!/SILENT$/i.test(operation)) {
        session.send(
          `* ${sequenceNumber} FETCH (UID ${message.uid} FLAGS (${newFlags.join(' ')}))`,
        );
      }
    }
  },
  COPY: (session, [set, path], usesUids) =>
    transferEntries(
      session,
      listEntries(session, set, usesUids),
      path,
      ({ message, content: { raw } }, folder) => {
        const { receivedAt } = message;
        return session.mailbox.addMessage({
          raw,
          folder,
          receivedAt,
          ...parseFlags(listFlags(message)),
        }).uid;
      },
    ),
  MOVE(session, [set, path], usesUids) {
    assertWritable(session);
    const entries = listEntries(session, set, usesUids);
    const responseCode = transferEntries(session, entries, path, ({ message }, folder) => {
      session.mailbox.updateMessage(message, { folder });
      return message.uid;
    });
    if (responseCode) session.send(`* OK [${responseCode}] Moved`);
  },
  EXPUNGE(session, [set = '1:*']) {
    assertWritable(session);
    for (const { message } of listEntries(session, set, true)) {
      if (hasFlag(message, '\\Deleted')) session.mailbox.removeMessage(message);
    }
  },
  CLOSE(session) {
    if (!session.selection.isReadOnly) MESSAGE_COMMANDS.EXPUNGE(session, []);
    session.selection = null;
  },
  UNSELECT(session) {
    session.selection = null;
  },
};
