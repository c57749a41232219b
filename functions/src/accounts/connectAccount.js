import { randomUUID } from 'node:crypto';
import { LIMITS } from '@daysheaf/config';
import { accountCollection, ServiceError } from '@daysheaf/core';
import { truncateText } from '@daysheaf/formats/truncateText';
import { computeDigest } from '../database/computeDigest.js';
import { writeRecord } from '../database/serverRecords.js';
import { createCalendarAdapter } from '../providers/createCalendarAdapter.js';
import { getAccountFields, getAccountReference } from './accountRecords.js';
import {
  createCredentialDocument,
  createCredentialQuery,
  getCredentialReference,
} from './credentialStore.js';
import { createConnection } from './openConnection.js';

const ACTIONABLE_REASONS = [
  'hostUnreachable',
  'insecureUrl',
  'invalidCertificate',
  'needsReauth',
  'notCalendarServer',
  'privateHost',
  'responseTooLarge',
];

/** Lists the account's calendars. The credentials returned are newer if that refreshed a token. */
async function verifyCredentials(dependencies, { provider, address, credentials }) {
  let currentCredentials = credentials;
  const saveTokens = (tokens) => {
    currentCredentials = tokens;
  };
  const connection = createConnection(dependencies, { provider, address, credentials, saveTokens });
  try {
    const calendars = await createCalendarAdapter(connection).listCalendars();
    return { calendars, credentials: currentCredentials };
  } catch (error) {
    if (!(error instanceof ServiceError) || ACTIONABLE_REASONS.includes(error.reason)) throw error;
    throw new ServiceError('providerUnavailable', `listCalendars failed with ${error.reason}.`);
  }
}

function chooseAccountId(connections, { identityId, accountId }) {
  const requested = connections.find((connection) => connection.accountId === accountId);
  if (requested && requested.identityId !== identityId) {
    throw new ServiceError('differentAccount', 'accountId belongs to another identity.');
  }
  const existing = connections.find((connection) => connection.identityId === identityId);
  if (existing) return existing.accountId;
  if (connections.length >= LIMITS.accountCount) {
    throw new ServiceError('tooManyAccounts', `The limit is ${LIMITS.accountCount} accounts.`);
  }
  // A disconnected account's id is never reused, so a sync that still runs for it writes nothing.
  return randomUUID();
}

/**
 * Verifies credentials, then stores them with the account's record. An identity that the user has
 * already connected keeps its id, its label and its cached data.
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @param {object} request
 * @param {string} request.uid
 * @param {string} request.provider
 * @param {string} request.subject Identifies the account at the provider.
 * @param {string} request.address
 * @param {object} request.credentials
 * @param {string} [request.accountId] The account that the user asked to reconnect.
 * @returns {Promise<{accountId: string}>}
 */
export async function connectAccount(dependencies, request) {
  const { firestore } = dependencies;
  const { uid, provider, subject, address } = request;
  const { calendars, credentials } = await verifyCredentials(dependencies, request);
  const identityId = computeDigest(`${provider} ${subject}`);
  const label = provider === 'subscription' ? calendars[0].name : address;
  const initialFields = {
    ...accountCollection.defaults,
    provider,
    kind: 'calendar',
    label: truncateText(label, LIMITS.accountLabelLength),
  };

  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(createCredentialQuery(firestore, 'uid', uid));
    const connections = docs.map((document) => document.data());
    const accountId = chooseAccountId(connections, { identityId, accountId: request.accountId });
    const snapshot = await transaction.get(getAccountReference(firestore, { uid, accountId }));
    const fields = {
      ...(snapshot.exists ? getAccountFields(snapshot) : initialFields),
      address,
      serverUrl: provider === 'caldav' ? credentials.serverUrl : null,
      status: 'ok',
      failureReason: null,
    };
    await writeRecord(dependencies, transaction, { uid, snapshot, fields });
    transaction.set(
      getCredentialReference(firestore, { uid, accountId }),
      createCredentialDocument(dependencies, { uid, accountId, identityId, credentials }),
    );
    return { accountId };
  });
}
