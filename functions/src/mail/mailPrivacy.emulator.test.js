import { readFile } from 'node:fs/promises';
import { getPortOffset } from '../../../dev/stack/environment.js';
import { createRawSeed, createSeed } from '../providers/testSupport/mail/seedMessages.js';
import { getTarget } from '../providers/testSupport/mail/testMailbox.js';
import { firestore, getOutcome } from '../testSupport/backendClient.js';
import { connectTestMailbox } from './testSupport/connectTestMailbox.js';
import { createFile, createRecipients } from './testSupport/createOutgoingMessage.js';

const LOG_PATH = `.cache/stack-${getPortOffset()}/backend/emulators.log`;
const MARKER = 'confidentialmarker';
const CONTENT = { subject: MARKER, text: MARKER, attachments: [createFile(MARKER, MARKER)] };

/** Returns the path and data of every server document, and of every document of one user. */
async function readStoredText(uid) {
  const parents = [firestore, firestore.doc(`users/${uid}`)];
  const collections = await Promise.all(parents.map((parent) => parent.listCollections()));
  const snapshots = await Promise.all(collections.flat().map((collection) => collection.get()));
  const documents = snapshots.flatMap(({ docs }) => docs);
  return JSON.stringify(documents.map((document) => [document.ref.path, document.data()]));
}

test.each(['google', 'microsoft', 'imap'])(
  'stores and logs no content from %s',
  async (provider) => {
    const seeds = [
      createSeed(MARKER, 2, { ...CONTENT, from: `${MARKER}@example.org` }),
      createRawSeed([`From: <<${MARKER}`, `Content-Type: multipart/${MARKER}`, '', MARKER], 1),
    ];
    const { read, ...mailbox } = await connectTestMailbox(provider, seeds, { folders: [MARKER] });
    const { headers, cursor } = await mailbox.listPage();
    const targets = headers.map(getTarget);
    const results = await Promise.all([
      read('folders'),
      read('messages', { targets, timeZone: 'UTC' }),
      read('search', { query: MARKER, folderId: null, isUnreadOnly: false }),
      read('thread', { threadId: headers[0].threadId, subject: MARKER }),
    ]);
    for (const result of results) expect(JSON.stringify(result)).toContain(MARKER);
    await read('attachment', { target: targets[0], index: 0, offset: 0 });
    await mailbox.runCommand({ type: 'move', targets, folderId: results[0].folders[0].id });
    await read('changes', { folderId: 'inbox', cursor, since: 0 });

    const to = createRecipients(`${MARKER}@example.org`, `unknown${MARKER}@example.org`);
    const send = (fields) => getOutcome(mailbox.send({ ...CONTENT, to, ...fields }));
    expect(['accepted', 'partlyRejected']).toContain(await send());
    expect(await send({ to: createRecipients(MARKER) })).toBe('invalidArgument');
    await mailbox.callDriver('setFault', { service: 'send', fault: 'lostResponse' });
    expect(await send()).toBe('outcomeUnknown');

    const storedText = await readStoredText(mailbox.user.uid);
    const logText = await readFile(LOG_PATH, 'utf8');
    expect(storedText).toContain(`mailSends/${mailbox.user.uid}`);
    expect(logText).toMatch(/Finished "us-central1-sendMail"/);
    expect((storedText + logText).match(new RegExp(`${MARKER}|${btoa(MARKER)}`, 'gi'))).toBeNull();
  },
);
