import { createFunctions } from '@daysheaf/functions';
import { createDevelopmentDependencies } from './createDevelopmentDependencies.js';

const realAccountSettings = JSON.parse(process.env.DAYSHEAF_REAL_ACCOUNT_SETTINGS ?? 'null');

export const {
  requestSignInCode,
  verifySignInCode,
  startProviderSignIn,
  handleProviderCallback,
  finishProviderSignIn,
  initializeAccount,
  verifyPurchase,
  refreshEntitlement,
} = createFunctions(createDevelopmentDependencies(realAccountSettings));
