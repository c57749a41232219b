import iconv from 'iconv-lite';
import { formatValue, ImapError } from './syntax.js';

// iCloud's names; only two of them have an attribute.
const STANDARD_PATHS = new Map(
  Object.entries({
    inbox: 'INBOX',
    archive: 'Archive',
    sent: 'Sent Messages',
    drafts: 'Drafts',
    junk: 'Junk',
    trash: 'Deleted Messages',
  }),
);
const ATTRIBUTES = new Map(Object.entries({ sent: ' \\Sent', trash: ' \\Trash' }));

const getPath = (folder) =>
  STANDARD_PATHS.get(folder) ?? iconv.encode(folder, 'utf-7-imap').toString();

/** Returns the folder that an IMAP path names, whether or not it exists. */
export function parsePath(path) {
  const [standardFolder] =
    [...STANDARD_PATHS].find(([, name]) => name === path.replace(/^inbox$/i, 'INBOX')) ?? [];
  return standardFolder ?? iconv.decode(Buffer.from(path, 'latin1'), 'utf-7-imap');
}

/** Returns the folder at `path`, or throws an `ImapError` with `responseCode`. */
export function getFolder(mailbox, path, responseCode = 'NONEXISTENT') {
  const folder = parsePath(path);
  if (!mailbox.state.folders.includes(folder))
    throw new ImapError(`NO [${responseCode}] Mailbox does not exist`);
  return folder;
}

/** Returns the data of each reply to LIST or LSUB. */
export function listFolders({ state: { folders } }, pattern) {
  if (!pattern) return ['(\\Noselect) "/" ""'];
  const source = pattern.replace(
    /\W/g,
    (character) => ({ '*': '.*', '%': '[^/]*' })[character] ?? `\\${character}`,
  );
  return folders
    .filter((folder) => new RegExp(`^${source}$`).test(getPath(folder)))
    .map((folder) => {
      const hasChildren = folders.some((other) => other.startsWith(`${folder}/`));
      const attributes = `\\Has${hasChildren ? '' : 'No'}Children${ATTRIBUTES.get(folder) ?? ''}`;
      return `(${attributes}) "/" ${formatValue(getPath(folder))}`;
    });
}

/** Returns the values that STATUS can ask for. */
export function getFolderStatus(mailbox, folder) {
  const messages = mailbox.listMessages(folder);
  return {
    MESSAGES: messages.length,
    RECENT: 0,
    UNSEEN: messages.filter(({ unread }) => unread).length,
    UIDNEXT: (mailbox.state.lastUids[folder] ?? 0) + 1,
    UIDVALIDITY: mailbox.state.uidValidity,
  };
}
