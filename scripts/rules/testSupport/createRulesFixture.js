import { randomUUID } from 'node:crypto';
import { advanceHead } from '@daysheaf/core';
import { createRecordVersion } from '@daysheaf/functions/administration';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

/** The head of an account that `createAccount` made. */
export const FIRST_HEAD = advanceHead(undefined, []);

/** Loads rules into a Firestore project of their own, and returns helpers that act on it. */
export async function createRulesFixture(rules) {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: 'demo-daysheaf-rules',
    firestore: { rules },
  });

  const writeDocuments = (database, documentsByPath) => {
    const batch = database.batch();
    for (const [path, data] of Object.entries(documentsByPath)) batch.set(database.doc(path), data);
    return batch.commit();
  };
  const writeAsServer = (documentsByPath) =>
    environment.withSecurityRulesDisabled((context) =>
      writeDocuments(context.firestore(), documentsByPath),
    );
  const connectAs = (uid) =>
    (uid
      ? environment.authenticatedContext(uid)
      : environment.unauthenticatedContext()
    ).firestore();

  async function createAccount({ hasHead = true } = {}) {
    const uid = randomUUID();
    const headPath = `users/${uid}/metadata/syncState`;
    const resetHead = () => hasHead && writeAsServer({ [headPath]: FIRST_HEAD });
    await resetHead();
    const database = connectAs(uid);
    const getPath = (collectionName, id) => `users/${uid}/${collectionName}/${id}`;
    return {
      uid,
      headPath,
      database,
      getPath,
      /** Returns a valid record of the account's second revision. */
      createRecord: (fields, id = 'current') =>
        createRecordVersion({ uid, id, fields, revision: 2, nowMs: 1_800_000_000_000 }),
      write: (documentsByPath) => writeDocuments(database, documentsByPath),
      /** Resets the head, then writes records and the head of the second revision as a device does. */
      async push(collectionName, records, caller = database) {
        await resetHead();
        await writeDocuments(caller, {
          [headPath]: advanceHead(FIRST_HEAD, [collectionName]),
          ...Object.fromEntries(
            records.map((record) => [getPath(collectionName, record.id), record]),
          ),
        });
      },
    };
  }

  return { createAccount, connectAs, writeAsServer, cleanUp: () => environment.cleanup() };
}
