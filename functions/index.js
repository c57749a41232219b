import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { defineSecret, defineString, projectID } from 'firebase-functions/params';
import { refusingPurchaseVerifier } from './src/billing/refusingPurchaseVerifier.js';
import {
  createFunctions,
  createHostPolicy,
  createSmtpTransport,
  createTaskQueue,
  PROVIDER_ENDPOINTS,
  REGION,
  SYSTEM_NETWORK,
} from './src/index.js';

const smtpUrl = defineSecret('SMTP_URL');
const signInKey = defineSecret('SIGN_IN_KEY');
const credentialKey = defineSecret('CREDENTIAL_KEY');
const googleClientSecret = defineSecret('GOOGLE_OAUTH_CLIENT_SECRET');
const microsoftClientSecret = defineSecret('MICROSOFT_OAUTH_CLIENT_SECRET');
const applePrivateKey = defineSecret('APPLE_PRIVATE_KEY');
const mailFrom = defineString('MAIL_FROM', { description: 'Sender address of sign-in codes' });
const googleSignInClientId = defineString('GOOGLE_SIGN_IN_CLIENT_ID', {
  description: 'Web client id for Google sign-in on phones; empty turns it off',
  default: '',
});
const appleSignInClientId = defineString('APPLE_SIGN_IN_SERVICES_ID', {
  description:
    'Services ID for Apple sign-in on Android and the web; empty turns it off on Android',
  default: '',
});
const appleBundleId = defineString('APPLE_BUNDLE_ID', {
  description: 'Bundle identifier of the iOS app',
  default: 'com.daysheaf.app',
});
const appleTeamId = defineString('APPLE_TEAM_ID', { description: 'Apple Developer team id' });
const appleKeyId = defineString('APPLE_KEY_ID', { description: 'Id of APPLE_PRIVATE_KEY' });
const googleClientId = defineString('GOOGLE_OAUTH_CLIENT_ID', {
  description: 'Web client id for connecting Google accounts; empty turns it off',
  default: '',
});
const microsoftClientId = defineString('MICROSOFT_OAUTH_CLIENT_ID', {
  description: 'Application id for connecting Microsoft accounts; empty turns it off',
  default: '',
});
const customWebOrigins = defineString('CUSTOM_WEB_ORIGINS', {
  description: "Comma-separated origins of the web app, besides Firebase Hosting's",
  default: '',
});

const app = initializeApp();
const getFunctionUrl = (functionName) =>
  `https://${REGION}-${projectID.value()}.cloudfunctions.net/${functionName}`;

export const {
  requestSignInCode,
  verifySignInCode,
  startProviderSignIn,
  handleProviderCallback,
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
  handleAccountCallback,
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
  scheduleAccountSyncs,
  syncAccountTask,
  scheduleTrashPurges,
  purgeTrashTask,
  scheduleAccountDeletions,
  deleteAccountTask,
} = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  taskQueue: createTaskQueue(getFunctions(app)),
  clock: { now: Date.now },
  mailTransport: createSmtpTransport(() => ({
    url: smtpUrl.value(),
    from: mailFrom.value(),
    requireTLS: true,
  })),
  purchaseVerifier: refusingPurchaseVerifier,
  hostPolicy: createHostPolicy(SYSTEM_NETWORK),
  getSignInKey: () => signInKey.value(),
  getCredentialKey: () => credentialKey.value(),
  getProviderSettings: () => ({
    callbackUrl: getFunctionUrl('handleProviderCallback'),
    apple: {
      clientId: appleSignInClientId.value(),
      authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    },
    google: {
      clientId: googleSignInClientId.value(),
      authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    },
  }),
  getAppleSettings: () => ({
    origin: 'https://appleid.apple.com',
    bundleId: appleBundleId.value(),
    teamId: appleTeamId.value(),
    keyId: appleKeyId.value(),
    privateKey: applePrivateKey.value(),
  }),
  getConnectionSettings: () => ({
    ...PROVIDER_ENDPOINTS,
    callbackUrl: getFunctionUrl('handleAccountCallback'),
    webOrigins: [
      `https://${projectID.value()}.web.app`,
      `https://${projectID.value()}.firebaseapp.com`,
      ...(customWebOrigins.value().match(/[^\s,]+/g) ?? []),
    ],
    google: {
      ...PROVIDER_ENDPOINTS.google,
      clientId: googleClientId.value(),
      clientSecret: googleClientSecret.value(),
    },
    microsoft: {
      ...PROVIDER_ENDPOINTS.microsoft,
      clientId: microsoftClientId.value(),
      clientSecret: microsoftClientSecret.value(),
    },
  }),
  secrets: {
    smtpUrl,
    signInKey,
    credentialKey,
    googleClientSecret,
    microsoftClientSecret,
    applePrivateKey,
  },
});
