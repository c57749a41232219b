import { onRequest } from 'firebase-functions/https';
import { disconnectAccount } from './accounts/disconnectAccount.js';
import { handleAccountCallback } from './accounts/handleAccountCallback.js';
import {
  finishAccountConnection,
  getAdminConsentUrl,
  startAccountConnection,
} from './accounts/oauthAccounts.js';
import { CONNECTION_SECRET_NAMES } from './accounts/openConnection.js';
import { renameAccount } from './accounts/renameAccount.js';
import {
  connectMailAccount,
  connectPasswordAccount,
  subscribeToCalendar,
} from './accounts/serverAccounts.js';
import {
  finishProviderSignIn,
  handleProviderCallback,
  startProviderSignIn,
} from './auth/providerSignIn.js';
import { requestSignInCode } from './auth/requestSignInCode.js';
import { linkEmailAddress, listSignInMethods, unlinkSignInMethod } from './auth/signInMethods.js';
import { verifySignInCode } from './auth/verifySignInCode.js';
import { refreshEntitlement } from './billing/refreshEntitlement.js';
import { verifyPurchase } from './billing/verifyPurchase.js';
import {
  createScheduledSync,
  runCalendarCommand,
  syncCalendarAccount,
} from './calendar/calendarFunctions.js';
import { createCallable } from './callables/createCallable.js';
import { FUNCTION_OPTIONS, getFunctionOptions } from './callables/functionOptions.js';
import { getHolidays, listHolidayCountries } from './holidays/holidayCallables.js';
import { readMail, runMailCommand, sendMail } from './mail/mailCallables.js';
import { lockNoteImages } from './notes/lockNoteImages.js';
import { createScheduledPurge, emptyTrash } from './trash/trashFunctions.js';
import {
  createScheduledDeletion,
  deleteAccount,
  getAccountStatus,
} from './user/deletion/deletionFunctions.js';
import { initializeAccount } from './user/initializeAccount.js';
import { getLatestVersion } from './version/latestVersions.js';

/** Every callable's definition by function name. */
export const CALLABLES = {
  requestSignInCode,
  verifySignInCode,
  startProviderSignIn,
  finishProviderSignIn,
  listSignInMethods,
  linkEmailAddress,
  unlinkSignInMethod,
  initializeAccount,
  deleteAccount,
  getAccountStatus,
  verifyPurchase,
  refreshEntitlement,
  startAccountConnection,
  finishAccountConnection,
  getAdminConsentUrl,
  connectPasswordAccount,
  connectMailAccount,
  subscribeToCalendar,
  renameAccount,
  disconnectAccount,
  listHolidayCountries,
  getHolidays,
  syncCalendarAccount,
  runCalendarCommand,
  readMail,
  runMailCommand,
  sendMail,
  emptyTrash,
  lockNoteImages,
  getLatestVersion,
};

/**
 * @typedef {object} VerifiedPurchase
 * @property {string} purchaseId The store's id of the subscription, constant across renewals.
 * @property {'monthly' | 'yearly'} plan
 * @property {'trial' | 'active' | 'grace' | 'expired'} status
 * @property {number} expiresAt
 */

/**
 * @typedef {object} Dependencies
 * @property {import('firebase-admin/auth').Auth} auth
 * @property {import('firebase-admin/firestore').Firestore} firestore
 * @property {{now: () => number}} clock
 * @property {{send: (message: {to: string, subject: string, text: string}) => Promise<void>}} mailTransport
 * @property {{verify: (purchaseToken: string) => Promise<VerifiedPurchase>}} purchaseVerifier
 *   Rejects with a ServiceError whose reason is `purchaseRefused` or `purchasesUnavailable`.
 * @property {{enqueue: (functionName: string, data: object) => Promise<void>}} taskQueue
 * @property {import('./network/createHostPolicy.js').HostPolicy} hostPolicy
 * @property {() => string} getSignInKey Key of the hashes of codes and addresses.
 * @property {() => string} getCredentialKey Key of the accounts' credentials: 32 bytes in Base64.
 * @property {() => object} getConnectionSettings `callbackUrl`, `webOrigins`, and the entries of
 *   `PROVIDER_ENDPOINTS` with `clientId` and `clientSecret` under `google` and `microsoft`.
 * @property {() => object} getProviderSettings `callbackUrl`, and `{clientId,
 *   authorizationEndpoint}` under `apple` and `google`.
 * @property {() => import('./user/deletion/appleTokens.js').AppleSettings} getAppleSettings
 * @property {Record<string, object>} secrets Secret parameters by the names in `secretNames`.
 */

/**
 * Creates every Cloud Function. Settings are getters because Firebase parameters have no value
 * until a function runs.
 * @param {Dependencies} dependencies
 * @returns {Record<string, Function>} The functions by name.
 */
export function createFunctions(dependencies) {
  const callables = Object.entries(CALLABLES).map(([name, definition]) => [
    name,
    createCallable(definition, dependencies),
  ]);
  return {
    ...Object.fromEntries(callables),
    ...createScheduledSync(dependencies),
    ...createScheduledPurge(dependencies),
    ...createScheduledDeletion(dependencies),
    handleProviderCallback: onRequest(FUNCTION_OPTIONS, (request, response) =>
      handleProviderCallback(dependencies, request, response),
    ),
    handleAccountCallback: onRequest(
      getFunctionOptions(dependencies, { secretNames: CONNECTION_SECRET_NAMES }),
      (request, response) => handleAccountCallback(dependencies, request, response),
    ),
  };
}
