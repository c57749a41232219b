import { MINUTE_MS } from '@daysheaf/config';
import isEqual from 'fast-deep-equal';
import { selectMailAccounts } from '../../accounts/accountSelectors.js';
import { selectClock } from '../../clock/clockSlice.js';
import { selectUserPreference } from '../../preferences/preferencesSlice.js';
import { setUserPreference } from '../../preferences/preferenceThunks.js';
import { selectAccountSnoozes, selectSnoozedMessages } from '../selectors/snoozeSelectors.js';
import { describeMessage } from './describeMessage.js';
import { SNOOZE_TEXTS_KEY } from './notificationOptions.js';

// Preferences are read before Today.
const MAX_TEXT_COUNT = 64;

/**
 * Stores the senders and subjects of the snoozes that end soonest, which the planner reads without
 * loading the mail cache.
 * @param {import('../MailSession.js').MailSession} session
 * @returns {Promise<void>} Never rejects.
 */
export async function saveSnoozeTexts(session) {
  const state = session.getState();
  const storedTexts = selectUserPreference(state, SNOOZE_TEXTS_KEY) ?? {};
  const entries = selectMailAccounts(state)
    .flatMap(({ id }) => selectAccountSnoozes(state, id))
    .filter(({ until }) => until + MINUTE_MS > selectClock(state).nowMs)
    .sort((left, right) => left.until - right.until)
    .slice(0, MAX_TEXT_COUNT)
    .flatMap(({ id, accountId, reference }) => {
      const messages = selectSnoozedMessages(state, accountId);
      const message = messages.find((other) => other.reference === reference);
      const text = message ? describeMessage(message) : storedTexts[id];
      return text ? [[id, text]] : [];
    });
  const texts = Object.fromEntries(entries);
  if (isEqual(texts, storedTexts)) return;
  await session
    .dispatch(setUserPreference(SNOOZE_TEXTS_KEY, entries.length > 0 ? texts : undefined))
    ?.catch((error) => session.logFailure('mail.saveFailed', error));
}
