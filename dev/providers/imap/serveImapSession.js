import { FOLDER_COMMANDS, reportChanges } from './folderCommands.js';
import { MESSAGE_COMMANDS } from './messageCommands.js';
import { ImapError, readCommands } from './syntax.js';

const CAPABILITIES = 'CAPABILITY IMAP4rev1 LITERAL+ NAMESPACE UNSELECT UIDPLUS MOVE';
const WRITE_COMMANDS = ['STORE', 'COPY', 'MOVE', 'EXPUNGE', 'APPEND'];
const FAULT_REPLIES = {
  serverError: 'NO [UNAVAILABLE] Temporary server error',
  rateLimit: 'NO [LIMIT] Too many requests',
  quota: 'NO [LIMIT] Bandwidth limit exceeded',
};

const SESSION_COMMANDS = {
  CAPABILITY: ({ send }) => send(`* ${CAPABILITIES}`),
  NOOP() {},
  LOGOUT(session) {
    session.selection = null;
    session.send('* BYE Logging out');
  },
  LOGIN(session, [email, password]) {
    if (!session.checkPassword(email, password))
      throw new ImapError('NO [AUTHENTICATIONFAILED] Authentication failed');
    Object.assign(session, { email, mailbox: session.openMailbox(email) });
    return CAPABILITIES;
  },
};

function runCommand(session, { name, parameters, usesUids }) {
  const handle =
    SESSION_COMMANDS[name] ??
    (session.mailbox && FOLDER_COMMANDS[name]) ??
    (session.selection && MESSAGE_COMMANDS[name]);
  if (!handle) return `BAD ${name} is unknown or not allowed in this state`;
  try {
    const responseCode = handle(session, parameters, usesUids);
    // Sequence numbers must not change during a command that uses them.
    const keepsNumbers = !usesUids && ['FETCH', 'STORE', 'SEARCH'].includes(name);
    if (session.selection && !keepsNumbers) reportChanges(session);
    return `OK ${responseCode ? `[${responseCode}] ` : ''}Completed`;
  } catch (error) {
    return error instanceof ImapError ? error.message : `BAD Invalid arguments: ${error.message}`;
  }
}

function parseCommand([tag, ...tokens]) {
  const usesUids = /^UID$/i.test(tokens[0]);
  const [name, ...parameters] = tokens.slice(usesUids ? 1 : 0);
  return { tag, name: String(name).toUpperCase(), parameters, usesUids };
}

const usesExpiredUids = ({ selection, mailbox }, { name }) =>
  selection &&
  selection.uidValidity !== mailbox.state.uidValidity &&
  !['SELECT', 'EXAMINE'].includes(name);

/**
 * Serves IMAP4rev1 in plain text on one connection.
 * @param {import('node:net').Socket} socket
 * @param {object} standIn
 * @param {(email: string, password: string) => boolean} standIn.checkPassword
 * @param {(email: string) => import('../mail/Mailbox.js').Mailbox} standIn.openMailbox
 * @param {object} standIn.faults The result of `createFaultInjector`.
 * @param {() => void} standIn.save
 */
export function serveImapSession(socket, { checkPassword, openMailbox, faults, save }) {
  function send(line) {
    if (socket.writable) socket.write(`${line}\r\n`, 'latin1');
  }
  const session = { send, checkPassword, openMailbox, email: null, mailbox: null, selection: null };

  function answerCommand(command) {
    const { tag, name, parameters } = command;
    const email = name === 'LOGIN' ? parameters[0] : session.email;
    const takeFault = (fault) => name !== 'LOGOUT' && faults.takeFault(email, fault, 'mail');
    if (takeFault('timeout')) return;
    const fault = Object.keys(FAULT_REPLIES).find(takeFault);
    const reply = FAULT_REPLIES[fault] ?? runCommand(session, command);
    if ([...WRITE_COMMANDS, 'CREATE', 'CLOSE'].includes(name)) save();
    if (WRITE_COMMANDS.includes(name) && takeFault('lostResponse')) socket.destroy();
    send(`${tag} ${reply}`);
    if (name === 'LOGOUT') socket.end();
  }

  socket.on('error', () => socket.destroy());
  send(`* OK [${CAPABILITIES}] Ready`);
  readCommands(socket, (tokens) => {
    const command = parseCommand(tokens);
    socket.cork();
    if (usesExpiredUids(session, command)) socket.end('* BYE UIDVALIDITY changed\r\n');
    else answerCommand(command);
    socket.uncork();
  });
}
