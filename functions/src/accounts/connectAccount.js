import { randomUUID } from 'node:crypto';
import { LIMITS } from '@daysheaf/config';
import { accountCollection, ServiceError } from '@daysheaf/core';
import { truncateText } from '@daysheaf/formats/truncateText';
import { removeCalendarData } from '../calendar/removeCalendarData.js';
import { runUserTransaction } from '../database/runUserTransaction.js';
import { writeRecord } from '../database/serverRecords.js';
import { getAccountFields, getAccountReference } from './accountRecords.js';
import {
  createCredentialDocument,
  createCredentialQuery,
  getCredentialReference,
  getIdentityId,
} from './credentialStore.js';
import { verifyCalendars } from './verifyServices.js';

/**
 * @typedef {object} AccountRequest
 * @property {string} uid
 * @property {string} provider
 * @property {string} subject Identifies the account at the provider.
 * @property {string} address
 * @property {object} credentials
 * @property {string} [accountId] The account that the user asked to reconnect.
 * @property {string[]} [aliasAccountIds] Accounts of the same identity under another `subject`.
 * @property {object} [serverFields] The record's fields that prefill the form for reconnecting.
 */

function chooseAccountId(connections, identityId, { accountId, aliasAccountIds = [] }) {
  const isSameIdentity = (connection) =>
    connection.identityId === identityId || aliasAccountIds.includes(connection.accountId);
  const requested = connections.find((connection) => connection.accountId === accountId);
  if (requested && !isSameIdentity(requested)) {
    throw new ServiceError('differentAccount', 'accountId belongs to another identity.');
  }
  const existing = requested ?? connections.find(isSameIdentity);
  if (existing) return existing.accountId;
  if (connections.length >= LIMITS.accountCount) {
    throw new ServiceError('tooManyAccounts', `The limit is ${LIMITS.accountCount} accounts.`);
  }
  // A disconnected account's id is never reused, so a sync that still runs for it writes nothing.
  return randomUUID();
}

/**
 * Stores verified credentials with the account's record. An identity that the user has already
 * connected keeps its id, its label and, while it has calendars, their cached events.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {AccountRequest} request
 * @param {{calendars?: object[] | null, hasMail?: boolean}} services What was verified.
 * @returns {Promise<{accountId: string, kind: string}>}
 */
export async function saveAccount(dependencies, request, { calendars, hasMail }) {
  const { firestore } = dependencies;
  const { uid, provider, address, credentials } = request;
  const identityId = getIdentityId(request);
  const kindWithCalendars = hasMail ? 'both' : 'calendar';
  const kind = calendars ? kindWithCalendars : 'mail';
  const label = provider === 'subscription' ? calendars[0].name : address;
  const initialFields = {
    ...accountCollection.defaults,
    provider,
    label: truncateText(label, LIMITS.accountLabelLength),
  };

  const accountKey = await runUserTransaction(firestore, uid, async (transaction) => {
    const { docs } = await transaction.get(createCredentialQuery(firestore, 'uid', uid));
    const connections = docs.map((document) => document.data());
    const key = { uid, accountId: chooseAccountId(connections, identityId, request) };
    const snapshot = await transaction.get(getAccountReference(firestore, key));
    const fields = {
      ...(snapshot.exists ? getAccountFields(snapshot) : initialFields),
      ...request.serverFields,
      ...(!calendars && { lastSyncAt: null, eventIndexHash: null }),
      kind,
      address,
      status: 'ok',
      failureReason: null,
    };
    await writeRecord(dependencies, transaction, { uid, snapshot, fields });
    transaction.set(
      getCredentialReference(firestore, key),
      createCredentialDocument(dependencies, { ...key, identityId, credentials }),
    );
    return key;
  });
  if (!calendars) await removeCalendarData(dependencies, accountKey);
  return { accountId: accountKey.accountId, kind };
}

/** Verifies and saves the AccountRequest of an account that has only calendars. */
export async function connectAccount(dependencies, request) {
  const calendars = await verifyCalendars(dependencies, request);
  return saveAccount(dependencies, request, { calendars });
}
