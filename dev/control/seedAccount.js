import {
  advanceHead,
  COLLECTIONS,
  emailSchema,
  profileCollection,
  ServiceError,
} from '@daysheaf/core';
import {
  createAccountRecords,
  createRecordVersion,
  getHeadReference,
  getOrCreateUser,
  getRecordReference,
  savePurchase,
} from '@daysheaf/functions/administration';
import * as v from 'valibot';
import { connectToEmulators } from './connectToEmulators.js';
import { requestControl } from './requestControl.js';

const BATCH_RECORD_COUNT = 500;
const PARALLEL_BATCH_COUNT = 4;

function parseFields({ collection, fields }) {
  const definition = COLLECTIONS[collection];
  if (!definition) throw new ServiceError('invalidArgument', `Unknown collection "${collection}".`);
  return v.parse(v.strictObject(definition.fields), { ...definition.defaults, ...fields });
}

function createDeletionMetadata(deletedAt) {
  if (deletedAt === undefined) return {};
  const times = { createdAt: deletedAt, updatedAt: deletedAt };
  return { ...times, deleted: true, fieldUpdatedAt: { deleted: deletedAt } };
}

/** Writes the head last, so that a device pulls all of the records or none. */
async function writeRecords({ firestore, clock }, uid, records) {
  const headReference = getHeadReference(firestore, uid);
  const headSnapshot = await headReference.get();
  const collectionNames = [...new Set(records.map(({ collection }) => collection))];
  const head = advanceHead(headSnapshot.data(), collectionNames);
  const version = { uid, revision: head.revision, nowMs: clock.now() };

  const unwrittenRecords = [...records];
  const writeBatches = async () => {
    while (unwrittenRecords.length > 0) {
      const batch = firestore.batch();
      for (const { collection, id, fields, deletedAt } of unwrittenRecords.splice(
        -BATCH_RECORD_COUNT,
      )) {
        batch.set(getRecordReference(firestore, uid, collection, id), {
          ...createRecordVersion({ ...version, id, fields }),
          ...createDeletionMetadata(deletedAt),
        });
      }
      await batch.commit();
    }
  };
  await Promise.all(Array.from({ length: PARALLEL_BATCH_COUNT }, writeBatches));
  await headReference.update(head, { lastUpdateTime: headSnapshot.updateTime });
}

/**
 * Creates an account in the emulators, or adds records to one that no device is editing.
 * @param {object} options
 * @param {Record<string, number>} options.ports
 * @param {string} options.email
 * @param {{collection: string, id: string, fields: object, deletedAt?: number}[]} [options.records]
 * @param {object} [options.profile] Content fields of a new account's profile.
 * @param {{plan: string, status: string, expiresAt: number} | null} [options.plan] Becomes a
 *   purchase in the billing stand-in. A trial or an active plan renews.
 * @returns {Promise<{uid: string}>}
 */
export async function seedAccount({ ports, email, records = [], profile, plan }) {
  const backend = { ...connectToEmulators(ports), clock: { now: Date.now } };
  const address = v.parse(emailSchema, email);
  const profileFields = parseFields({ collection: profileCollection.name, fields: profile });
  const validRecords = records.map((record) => ({ ...record, fields: parseFields(record) }));

  const { uid } = await getOrCreateUser(backend.auth, address);
  await createAccountRecords(backend, uid, profileFields);
  if (validRecords.length > 0) await writeRecords(backend, uid, validRecords);
  if (plan) {
    const path = `/billing/${encodeURIComponent(address)}/purchase`;
    await savePurchase(backend, uid, await requestControl(ports, 'PUT', path, plan));
  }
  return { uid };
}
