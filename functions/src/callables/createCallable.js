import { ServiceError } from '@daysheaf/core';
import { onCall } from 'firebase-functions/https';
import * as v from 'valibot';
import { getDeletionMarkerReference } from '../database/references.js';
import { assertAccountNotDeleted } from '../database/runUserTransaction.js';
import { convertToHttpsError } from './convertToHttpsError.js';
import { getFunctionOptions } from './functionOptions.js';
import { getClientAddress } from './getClientAddress.js';
import { hasEntitlement } from './hasEntitlement.js';

/**
 * @typedef {object} CallableDefinition
 * @property {object} schema Valibot schema of the argument.
 * @property {boolean} [allowsSignedOut] Without it, the caller needs an account that is not deleted.
 * @property {boolean} [requiresEntitlement] Whether the caller needs a current plan.
 * @property {object} [options] Deployment options, such as `timeoutSeconds` and `memory`.
 * @property {string[]} [secretNames] Keys of `dependencies.secrets` that the function may read.
 * @property {(dependencies: object, call: {data: object, uid?: string, authTimeMs: number,
 *   clientAddress: string | null}) => Promise<object>} handle
 *   Reports expected failures as ServiceError. `authTimeMs` is when the caller signed in.
 */

async function authenticateCaller(firestore, auth) {
  if (!auth?.uid) throw new ServiceError('unauthenticated', 'The request has no ID token.');
  // An ID token stays valid for up to an hour after its account is deleted.
  assertAccountNotDeleted(await getDeletionMarkerReference(firestore, auth.uid).get());
  return auth.uid;
}

function parseArgument(schema, data) {
  const result = v.safeParse(schema, data ?? {}, { abortEarly: true });
  if (result.success) return result.output;
  const fieldPath = v.getDotPath(result.issues[0]) ?? 'data';
  throw new ServiceError('invalidArgument', `Argument "${fieldPath}" is invalid.`);
}

/**
 * Creates a callable function that checks its caller and its argument before `handle` runs.
 * @param {CallableDefinition} definition
 * @param {import('../createFunctions.js').Dependencies} dependencies
 * @returns {Function}
 */
export function createCallable(definition, dependencies) {
  const { schema, allowsSignedOut = false, requiresEntitlement = false, handle } = definition;
  const options = getFunctionOptions(dependencies, definition);
  return onCall(options, async ({ auth, data, rawRequest }) => {
    try {
      const call = {
        uid: allowsSignedOut ? undefined : await authenticateCaller(dependencies.firestore, auth),
        authTimeMs: auth?.token.auth_time * 1_000,
        data: parseArgument(schema, data),
        clientAddress: getClientAddress(rawRequest.headers['x-forwarded-for']),
      };
      if (requiresEntitlement && !(await hasEntitlement(dependencies, call.uid))) {
        throw new ServiceError('entitlementRequired', 'The caller has no current entitlement.');
      }
      return await handle(dependencies, call);
    } catch (error) {
      throw convertToHttpsError(error);
    }
  });
}
