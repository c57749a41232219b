import { MINUTE_MS } from '@daysheaf/config';
import { connectMemoryMailbox } from '../../../../dev/fakes/memoryServices.js';
import { selectMailSummary } from '../../index.js';
import { selectMailList, startMailWork, watchMailView } from '../mail/index.js';
import { INBOX_VIEW } from '../mail/selectors/views.js';
import { setPlanStatus } from './connectedCalendars.js';
import { advanceTime, createServer, signInDevice, START_MS } from './testDevices.js';

export const createView = (fields) => ({ ...INBOX_VIEW, ...fields });

/** Returns the fields of `count` messages, newest first, with subjects from `<prefix> 0`. */
export function createMessages(count, { prefix = 'Mail', stepMs = MINUTE_MS, ...fields } = {}) {
  return Array.from({ length: count }, (unused, index) => ({
    subject: `${prefix} ${index}`,
    receivedAt: START_MS - (index + 1) * stepMs,
    ...fields,
  }));
}

/**
 * Creates a user with a plan and one mail account for each entry of `mailboxOptions`. `reads` logs
 * the calls of `readMail`. Replace `handleRead(request, respond)` to delay or fail them.
 */
export function createMailServer(...mailboxOptions) {
  const { backend, account } = createServer();
  setPlanStatus(account, 'active');
  const mailboxes = mailboxOptions.map((options) => connectMemoryMailbox(account, options));
  const server = {
    backend,
    account,
    mailboxes,
    mailbox: mailboxes[0],
    reads: [],
    handleRead: null,
  };
  const { readMail } = backend.callables;
  backend.callables.readMail = (request, getCaller) => {
    server.reads.push(request);
    const respond = () => JSON.parse(JSON.stringify(readMail(request, getCaller)));
    return server.handleRead ? server.handleRead(request, respond) : respond();
  };
  return server;
}

/** Answers the matching reads at once, and returns the function which delivers those answers. */
export function holdResponses(server, isHeld = () => true) {
  const resolvers = [];
  server.handleRead = async (request, respond) => {
    const response = respond();
    if (isHeld(request)) await new Promise((resolve) => resolvers.push(resolve));
    return response;
  };
  return () => {
    server.handleRead = null;
    resolvers.forEach((resolve) => resolve());
    return advanceTime();
  };
}

/** Starts mail's work on a device of `testDevices.js`, and adds methods for mail to it. */
export async function startMail(device) {
  const stopFunctions = [await device.run(startMailWork())];
  const getList = (view) => device.select(selectMailList, createView(view));
  const stop = () => stopFunctions.splice(0).forEach((stopWork) => stopWork());
  return {
    ...device,
    getList,
    stop,
    listSubjects: (view) => getList(view).messages.map(({ subject }) => subject),
    findMessage: (subject, view) => getList(view).messages.find((row) => row.subject === subject),
    getUnreadCount: () => device.select(selectMailSummary).unreadCount,
    /** Returns the user's stored values whose key contains `text`. */
    getStoredValues(text) {
      const values = Object.entries(device.services.storage.dump()['user-uid-1']);
      return Object.fromEntries(values.filter(([key]) => key.includes(text)));
    },
    async watch(view) {
      stopFunctions.push(await device.run(watchMailView(createView(view))));
      return stopFunctions.at(-1);
    },
    openTab: () => device.openTab().then(startMail),
    restart() {
      stop();
      return device.restart().then(startMail);
    },
  };
}

export const signInMailDevice = ({ backend }) => signInDevice({ backend }).then(startMail);

/** Returns the result of `createMailServer` as `server`, with its mailboxes and a `device`. */
export async function createMailDevice(...mailboxOptions) {
  const server = createMailServer(...mailboxOptions);
  const { mailbox, mailboxes } = server;
  return { server, mailbox, mailboxes, device: await signInMailDevice(server) };
}
