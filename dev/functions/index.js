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
  startAccountConnection,
  handleAccountCallback,
  finishAccountConnection,
  getAdminConsentUrl,
  connectPasswordAccount,
  subscribeToCalendar,
  renameAccount,
  disconnectAccount,
  listHolidayCountries,
  getHolidays,
  syncCalendarAccount,
  runCalendarCommand,
  scheduleAccountSyncs,
  syncAccountTask,
} = createFunctions(createDevelopmentDependencies(realAccountSettings));
