import { parseFlags } from './flags.js';
import { getFolder, getFolderStatus, listFolders, parsePath } from './folders.js';
import { formatValue, ImapError } from './syntax.js';

const SYSTEM_FLAGS = '\\Answered \\Flagged \\Deleted \\Seen \\Draft';

const listUids = (mailbox, folder) =>
  mailbox
    .listMessages(folder)
    .map(({ uid }) => uid)
    .sort((first, second) => first - second);

/** Reports the messages that left or entered the selected folder, which renumbers the others. */
export function reportChanges({ mailbox, selection, send }) {
  const uids = listUids(mailbox, selection.folder);
  const remainingUids = new Set(uids);
  let count = 0;
  for (const uid of selection.uids) {
    if (remainingUids.has(uid)) count += 1;
    else send(`* ${count + 1} EXPUNGE`);
  }
  if (uids.length > count) send(`* ${uids.length} EXISTS`);
  selection.uids = uids;
}

const createSelectCommand =
  (isReadOnly) =>
  (session, [path]) => {
    const { mailbox, send } = session;
    session.selection = null;
    const folder = getFolder(mailbox, path);
    const status = getFolderStatus(mailbox, folder);
    session.selection = {
      folder,
      isReadOnly,
      uids: listUids(mailbox, folder),
      uidValidity: status.UIDVALIDITY,
    };
    send(`* FLAGS (${SYSTEM_FLAGS})`);
    send(`* OK [PERMANENTFLAGS (${isReadOnly ? '' : `${SYSTEM_FLAGS} \\*`})] Flags permitted`);
    send(`* ${status.MESSAGES} EXISTS`);
    send('* 0 RECENT');
    send(`* OK [UIDVALIDITY ${status.UIDVALIDITY}] UIDs valid`);
    send(`* OK [UIDNEXT ${status.UIDNEXT}] Predicted next UID`);
    return isReadOnly ? 'READ-ONLY' : 'READ-WRITE';
  };

const createListCommand =
  (name) =>
  ({ mailbox, send }, [reference, pattern]) => {
    for (const line of listFolders(mailbox, pattern && reference + pattern))
      send(`* ${name} ${line}`);
  };

/** The commands that need a login. Each takes the session and its arguments, and may return a response code. */
export const FOLDER_COMMANDS = {
  NAMESPACE: ({ send }) => send('* NAMESPACE (("" "/")) NIL NIL'),
  LIST: createListCommand('LIST'),
  LSUB: createListCommand('LSUB'),
  SELECT: createSelectCommand(false),
  EXAMINE: createSelectCommand(true),
  STATUS({ mailbox, send }, [path, names]) {
    const status = getFolderStatus(mailbox, getFolder(mailbox, path));
    send(
      `* STATUS ${formatValue(path)} (${names.map((name) => `${name} ${status[name.toUpperCase()]}`).join(' ')})`,
    );
  },
  CREATE({ mailbox }, [path]) {
    if (mailbox.state.folders.includes(parsePath(path)))
      throw new ImapError('NO [ALREADYEXISTS] Mailbox already exists');
    mailbox.addFolder(parsePath(path));
  },
  SUBSCRIBE({ mailbox }, [path]) {
    getFolder(mailbox, path);
  },
  APPEND({ mailbox }, [path, ...options]) {
    const raw = Buffer.from(options.pop(), 'latin1');
    const date = options.find((option) => !Array.isArray(option));
    const { uid } = mailbox.addMessage({
      raw,
      folder: getFolder(mailbox, path, 'TRYCREATE'),
      receivedAt: date && Date.parse(date),
      ...parseFlags(options.find(Array.isArray) ?? []),
    });
    return `APPENDUID ${mailbox.state.uidValidity} ${uid}`;
  },
};
