export { createSampleAccounts } from './createSampleAccounts.js';
export { createSampleAlarms } from './createSampleAlarms.js';
export { createSampleGoals } from './createSampleGoals.js';
export { createSampleLists } from './createSampleLists.js';
export { createSampleNotes } from './createSampleNotes.js';
export { createSampleReminders } from './createSampleReminders.js';
export { createSampleRoutines } from './createSampleRoutines.js';
export { createSampleShopping } from './createSampleShopping.js';
export { createSampleWeek } from './createSampleWeek.js';
export { ACCOUNT_SIZES, generateAccount } from './generateAccount.js';
export { generateNotes, NOTE_WORDS } from './generateNotes.js';
export { SAMPLE_EMAILS, SAMPLE_FEED_EMAIL } from './sampleEmails.js';

/** The address of the development account that holds the sample week. */
export const TEST_LOGIN_EMAIL = 'sample@daysheaf.test';
