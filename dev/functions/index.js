import { createFunctions } from '@daysheaf/functions';
import { loadRealAccountSettings } from '../stack/realAccountFile.js';
import { createDevelopmentDependencies } from './createDevelopmentDependencies.js';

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
  scheduleAccountSyncs,
  syncAccountTask,
} = createFunctions(createDevelopmentDependencies(loadRealAccountSettings()));
