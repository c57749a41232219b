import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString, projectID } from 'firebase-functions/params';
import { refusingPurchaseVerifier } from './src/billing/refusingPurchaseVerifier.js';
import { createFunctions, createSmtpTransport, REGION } from './src/index.js';

const smtpUrl = defineSecret('SMTP_URL');
const signInKey = defineSecret('SIGN_IN_KEY');
const mailFrom = defineString('MAIL_FROM', { description: 'Sender address of sign-in codes' });
const googleClientId = defineString('GOOGLE_SIGN_IN_CLIENT_ID', {
  description: 'Web client id for Google sign-in on phones; empty turns it off',
  default: '',
});
const appleClientId = defineString('APPLE_SIGN_IN_SERVICES_ID', {
  description: 'Services ID for Apple sign-in on Android; empty turns it off',
  default: '',
});

const app = initializeApp();

export const {
  requestSignInCode,
  verifySignInCode,
  startProviderSignIn,
  handleProviderCallback,
  finishProviderSignIn,
  initializeAccount,
  verifyPurchase,
  refreshEntitlement,
} = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  clock: { now: Date.now },
  mailTransport: createSmtpTransport(() => ({
    url: smtpUrl.value(),
    from: mailFrom.value(),
    requireTLS: true,
  })),
  purchaseVerifier: refusingPurchaseVerifier,
  getSignInKey: () => signInKey.value(),
  getProviderSettings: () => ({
    callbackUrl: `https://${REGION}-${projectID.value()}.cloudfunctions.net/handleProviderCallback`,
    apple: {
      clientId: appleClientId.value(),
      authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    },
    google: {
      clientId: googleClientId.value(),
      authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    },
  }),
  secrets: { smtpUrl, signInKey },
});
