export {
  selectAccounts,
  selectCalendarAccounts,
  selectMailAccounts,
} from './src/accounts/accountSelectors.js';
export * from './src/accounts/accountThunks.js';
export { countUnsentMail } from './src/accounts/countUnsentMail.js';
export { startBackgroundWork, stopBackgroundWork } from './src/background/backgroundWork.js';
export { selectAccess, selectEntitlement } from './src/billing/billingSlice.js';
export { purchasePlan, restorePurchase } from './src/billing/billingThunks.js';
export { readClock, selectClock } from './src/clock/clockSlice.js';
export { createLockTimer } from './src/clock/createLockTimer.js';
export {
  selectRefusedCommands,
  selectUnsentChangeCount,
  selectUnsentCommandCount,
} from './src/commands/commandSelectors.js';
export { discardCommand, retryCommand } from './src/commands/commandThunks.js';
export { createStore } from './src/createStore.js';
export { selectActiveNoteKeys } from './src/lock/noteKeySelectors.js';
export { selectMailSummary } from './src/mail/mailState.js';
export { defineStoredValue } from './src/preferences/defineStoredValue.js';
export {
  selectDevicePreference,
  selectUserPreference,
} from './src/preferences/preferencesSlice.js';
export { setDevicePreference, setUserPreference } from './src/preferences/preferenceThunks.js';
export * from './src/records/recordSelectors.js';
export * from './src/records/recordThunks.js';
export { restoreSession } from './src/session/restoreSession.js';
export { selectSession } from './src/session/sessionSlice.js';
export * from './src/session/signIn.js';
export {
  checkAppleSignIn,
  deleteAccount,
  selectWasAccountDeleted,
} from './src/session/deleteAccount.js';
export { signOut } from './src/session/signOut.js';
export { selectSyncProblems, selectSyncStatus } from './src/sync/syncSelectors.js';
export { dismissSyncProblem, saveRejectedEditAsRecord, syncNow } from './src/sync/syncThunks.js';
export { offerImportFiles } from './src/transfer/offerImportFiles.js';
export * from './src/calendar/index.js';
export * from './src/goals/goalSelectors.js';
export * from './src/tasks/index.js';
export * from './src/notifications/index.js';
export * from './src/routines/index.js';
export {
  checkForUpdate,
  markVersionAnnounced,
  selectAnnouncedVersion,
  selectUpdate,
} from './src/updates/updates.js';
