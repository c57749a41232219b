/** Milliseconds in one second. */
export const SECOND_MS = 1_000;
/** Milliseconds in one minute. */
export const MINUTE_MS = 60_000;
/** Milliseconds in one hour. */
export const HOUR_MS = 60 * MINUTE_MS;
/** Milliseconds in 24 hours. A calendar day can be shorter or longer. */
export const DAY_MS = 24 * HOUR_MS;

/** Input limits shared by forms, security rules and functions. Lengths count code points. */
export const LIMITS = Object.freeze({
  taskTitleLength: 200,
  taskNotesLength: 20_000,
  taskTagLength: 60,
  taskTagCount: 20,
  taskDurationMinutes: 1_440,
  taskListNameLength: 100,
  taskQueryLength: 200,
  quickAddLength: 1_000,
  pastedTaskCount: 200,
  repeatInterval: 999,
  taskReminderMinutes: 40_320,
  reminderTitleLength: 200,
  alarmLabelLength: 100,
  alarmSnoozeMinutes: 30,
  alarmSnoozeCount: 10,
  alarmExceptionCount: 60,
  routineNameLength: 100,
  routineStepCount: 50,
  routineStepTitleLength: 200,
  routineStepMinutes: 180,
  goalTitleLength: 200,
  goalUnitLength: 20,
  goalAmount: 1e12,
  shoppingListNameLength: 100,
  shoppingItemTextLength: 200,
  shoppingQuantityLength: 50,
  pastedShoppingItemCount: 200,
  pastedShoppingTextLength: 20_000,
  stopwatchLapCount: 1_000,
  calculatorDigitCount: 15,
  calculatorTokenCount: 200,
  calculatorNestingDepth: 20,
  calculatorPasteLength: 2_000,
  calculatorHistoryCount: 50,
  noteTitleLength: 200,
  noteFolderNameLength: 100,
  notePreviewLength: 160,
  noteBodyBytes: 700_000,
  noteRecordBytes: 1_000_000,
  noteImageCount: 200,
  noteImageBytes: 500_000,
  noteImageSourceBytes: 50_000_000,
  cachedNoteImageCount: 500,
  cachedNoteImageBytes: 100_000_000,
  noteQueryLength: 200,
  calendarNameLength: 100,
  eventTitleLength: 1_000,
  eventLocationLength: 1_000,
  eventNotesLength: 100_000,
  eventAlertCount: 5,
  eventAlertMinutes: 40_320,
  eventAttendeeCount: 200,
  accountCount: 20,
  accountLabelLength: 100,
  urlLength: 2_000,
  passwordLength: 1_000,
  pinnedToolCount: 30,
  orderedToolCount: 100,
  numberLength: 100,
  unitQueryLength: 100,
  emailLength: 254,
  recordBytes: 900_000,
  pushRecordCount: 100,
  pushBytes: 4_000_000,
  purgeRecordCount: 250,
  importFileBytes: 100_000_000,
  importUnpackedBytes: 500_000_000,
  importRecordCount: 100_000,
  seriesOccurrenceCount: 5_000,
  seriesRuleCount: 10,
  externalIdLength: 1_000,
  mailAttachmentBytes: 20_000_000,
  mailAttachmentCount: 100,
  mailRecipientCount: 500,
  mailSubjectLength: 998,
  mailTextLength: 200_000,
  mailSenderNameLength: 100,
  mailSignatureLength: 2_000,
  mailQueryLength: 200,
  mailSelectionCount: 500,
});

/** Parameters of sign-in by e-mailed code. */
export const SIGN_IN_CODE = Object.freeze({
  digitCount: 6,
  lifetimeMs: 10 * MINUTE_MS,
  maxAttemptCount: 5,
  resendIntervalMs: 30_000,
  maxHourlySendsPerAddress: 5,
  maxHourlySendsPerClient: 30,
});

/** How long an entitlement stays usable after `expiresAt` while the server has not re-verified it. */
export const OFFLINE_TOLERANCE_MS = 3 * DAY_MS;
/** How long the app can be in the background before the app lock engages. */
export const LOCK_TIMEOUT_MS = MINUTE_MS;
/** A passcode's length in code points, and the delay that doubles from the fifth wrong one on. */
export const PASSCODE = Object.freeze({
  minLength: 8,
  maxLength: 128,
  undelayedAttemptCount: 5,
  firstDelayMs: 30 * SECOND_MS,
  maxDelayMs: 15 * MINUTE_MS,
});
/** How long Undo is offered. */
export const UNDO_TIMEOUT_MS = 6_000;
/** How long a deleted record keeps its content after the server has received the deletion. */
export const TRASH_RETENTION_MS = 30 * DAY_MS;
/** How often the server looks for deleted records that are past `TRASH_RETENTION_MS`. */
export const TRASH_PURGE_INTERVAL_MS = DAY_MS;

/** Timing of an account's deletion. */
export const ACCOUNT_DELETION = Object.freeze({
  // Covers two provider requests that time out.
  callTimeoutMs: 90 * SECOND_MS,
  sweepIntervalMs: 15 * MINUTE_MS,
  // After this, the tokens of a provider that is still down are deleted without revocation.
  revocationTimeoutMs: DAY_MS,
  // The shortest time between two of a refused device's `getAccountStatus` calls.
  statusIntervalMs: 30 * SECOND_MS,
});

/** After these failures a device sends a command again with the same id. Any other refuses it. */
export const TRANSIENT_COMMAND_REASONS = Object.freeze([
  'offline',
  'unavailable',
  'providerUnavailable',
  'hostUnreachable',
  'invalidCertificate',
  'rateLimited',
  'needsReauth',
  'entitlementRequired',
  'unauthenticated',
]);

/** Parameters of the sync of connected calendars. */
export const CALENDAR_SYNC = Object.freeze({
  pastMonthCount: 3,
  futureMonthCount: 12,
  maxRequestMonthCount: 3,
  maxExtraMonthCount: 6,
  extraMonthLifetimeMs: DAY_MS,
  maxCalendarCount: 200,
  timeoutMs: 5 * MINUTE_MS,
  scheduleIntervalMs: 15 * MINUTE_MS,
  staleAfterMs: HOUR_MS,
});

/** Parameters of mail. */
export const MAIL = Object.freeze({
  snippetLength: 160,
  pageSize: 50,
  maxPageSize: 1_000,
  maxTargetCount: 100,
  maxBodyBatchSize: 10,
  maxThreadSize: 50,
  maxMessageBytes: 60_000_000,
  maxCachedHeaderCount: 20_000,
  refreshIntervalMs: MINUTE_MS,
  staleAfterMs: 15 * MINUTE_MS,
  undoSendMs: 10_000,
  timeoutMs: 2 * MINUTE_MS,
  sendTimeoutMs: 5 * MINUTE_MS,
});

/** Where a phone's browser returns after the user has answered a provider's consent page. */
export const ACCOUNT_RETURN_URL = 'daysheaf://account-callback';

/** Parameters of Apple and Google sign-in through a phone's browser. */
export const PROVIDER_SIGN_IN = Object.freeze({
  returnUrl: 'daysheaf://sign-in-callback',
  authorizationLifetimeMs: 15 * MINUTE_MS,
  codeLifetimeMs: 2 * MINUTE_MS,
});
