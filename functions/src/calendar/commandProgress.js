import { promisify } from 'node:util';
import { brotliCompress, brotliDecompressSync, constants } from 'node:zlib';
import { DAY_MS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { runUserTransaction } from '../database/runUserTransaction.js';

const LIFETIME_MS = 30 * DAY_MS;
// A Firestore document holds 1 MiB.
const MAX_CHECKPOINT_BYTES = 1_000_000;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } };

/**
 * Opens the stored progress of a command: its checkpoint, which can hold event content, until the
 * command has its result.
 * @param {import('./runWithLease.js').Lease} lease
 * @param {import('firebase-admin/firestore').DocumentSnapshot} snapshot
 * @param {number} nowMs
 */
export function openCommandProgress({ uid, account, runTransaction }, snapshot, nowMs) {
  const fields = { uid, deleteAt: new Date(nowMs + LIFETIME_MS) };
  const { result, checkpoint: storedBytes } = snapshot.data() ?? {};
  return {
    result,
    checkpoint: storedBytes && JSON.parse(brotliDecompressSync(storedBytes)),
    saveResult: (newResult) =>
      runUserTransaction(snapshot.ref.firestore, uid, (transaction) =>
        transaction.set(snapshot.ref, { ...fields, result: newResult }),
      ),
    async saveCheckpoint(checkpoint) {
      const bytes = await promisify(brotliCompress)(JSON.stringify(checkpoint), BROTLI_OPTIONS);
      if (bytes.length > MAX_CHECKPOINT_BYTES) {
        throw new ServiceError('responseTooLarge', `The checkpoint has ${bytes.length} bytes.`);
      }
      await runTransaction((transaction) =>
        transaction.set(snapshot.ref, { ...fields, accountId: account.id, checkpoint: bytes }),
      );
    },
  };
}
