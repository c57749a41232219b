import fs from 'node:fs';
import path from 'node:path';

const MAILDIR_SUBDIRECTORIES = ['cur', 'new', 'tmp'];

const formatFlags = ({ unread, flagged }) => `:2,${flagged ? 'F' : ''}${unread ? '' : 'S'}`;
const getBaseName = (filePath) => path.basename(filePath).split(':')[0];

const listFiles = (folderPath) =>
  ['cur', 'new'].flatMap((name) =>
    fs.readdirSync(path.join(folderPath, name)).map((file) => path.join(folderPath, name, file)),
  );

function listFolderPaths(folderPath) {
  const childPaths = fs
    .readdirSync(folderPath, { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !MAILDIR_SUBDIRECTORIES.includes(entry.name))
    .flatMap(({ name }) => listFolderPaths(path.join(folderPath, name)));
  return fs.existsSync(path.join(folderPath, 'cur')) ? [folderPath, ...childPaths] : childPaths;
}

/**
 * Creates the `MailStore` of `createMailDriver` on the Maildir files that Dovecot serves.
 * @param {object} options
 * @param {string} options.directory Holds each account's home directory.
 * @param {{uid: number, gid: number}} options.owner
 * @param {Record<string, string[]>} options.mailboxes As in `PROFILES`.
 */
export function createMaildirStore({ directory, owner, mailboxes }) {
  const standardNames = [
    ['inbox', ''],
    ...Object.entries(mailboxes).map(([id, [name]]) => [id, name]),
  ];
  const namesByFolder = new Map(standardNames);
  const foldersByName = new Map(standardNames.map((entry) => entry.toReversed()));
  const getFolderPath = (email, folder = 'inbox') =>
    path.join(directory, email, 'Maildir', namesByFolder.get(folder) ?? folder);
  const setOwner = (ownedPath) => fs.chownSync(ownedPath, owner.uid, owner.gid);
  let fileCount = 0;
  let uidValidity = 0;

  function ensureFolder(email, folder) {
    const folderPath = getFolderPath(email, folder);
    if (fs.existsSync(path.join(folderPath, 'cur'))) return folderPath;
    for (const name of MAILDIR_SUBDIRECTORIES) {
      let createdPath = path.join(folderPath, name);
      fs.mkdirSync(createdPath, { recursive: true });
      for (; createdPath !== directory; createdPath = path.dirname(createdPath))
        setOwner(createdPath);
    }
    return folderPath;
  }

  function moveFile(email, message) {
    const name = getBaseName(message.filePath) + formatFlags(message);
    fs.renameSync(message.filePath, path.join(ensureFolder(email, message.folder), 'cur', name));
  }

  function readMessage(email, filePath) {
    const name = path.relative(getFolderPath(email), path.join(filePath, '../..'));
    const [, flags = ''] = filePath.split(':2,');
    if (flags.includes('T')) return [];
    return {
      filePath,
      folder: foldersByName.get(name) ?? name,
      raw: Buffer.from(fs.readFileSync(filePath, 'latin1').replace(/\r?\n/g, '\r\n'), 'latin1'),
      receivedAt: fs.statSync(filePath).mtimeMs,
      unread: !flags.includes('S'),
      flagged: flags.includes('F'),
    };
  }

  return {
    ensureFolder,
    has: (email) => fs.existsSync(getFolderPath(email)),
    /** Leaves out messages that are flagged \Deleted. */
    list: (email) =>
      listFolderPaths(getFolderPath(email))
        .flatMap(listFiles)
        .flatMap((filePath) => readMessage(email, filePath)),
    add(email, messages) {
      for (const message of messages) {
        // Dovecot assigns UIDs in the order of the leading number.
        const name = `${++fileCount}.seed,S=${message.raw.length}`;
        const filePath = path.join(ensureFolder(email, message.folder), 'tmp', name);
        fs.writeFileSync(filePath, message.raw);
        fs.utimesSync(filePath, new Date(message.receivedAt), new Date(message.receivedAt));
        setOwner(filePath);
        moveFile(email, { ...message, filePath });
      }
    },
    change: (email, message, changes) => moveFile(email, { ...message, ...changes }),
    remove: (email, { filePath }) => fs.rmSync(filePath),
    /** Gives every folder a new UIDVALIDITY, and its messages the reverse order of UIDs. */
    renumber(email) {
      for (const folderPath of listFolderPaths(getFolderPath(email))) {
        const lines = listFiles(folderPath)
          .map(getBaseName)
          .sort((first, second) => parseInt(second, 10) - parseInt(first, 10))
          .map((name, index) => `${index + 1} :${name}\n`);
        const listPath = path.join(folderPath, 'dovecot-uidlist');
        fs.writeFileSync(
          `${listPath}.new`,
          `3 V${++uidValidity} N${lines.length + 1}\n${lines.join('')}`,
        );
        setOwner(`${listPath}.new`);
        fs.renameSync(`${listPath}.new`, listPath);
        for (const name of fs.readdirSync(folderPath)) {
          if (/^dovecot\.(list\.)?index/.test(name)) fs.rmSync(path.join(folderPath, name));
        }
      }
    },
  };
}
