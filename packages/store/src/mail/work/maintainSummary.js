import isEqual from 'fast-deep-equal';
import { selectMailAccounts } from '../../accounts/accountSelectors.js';
import { combineStopFunctions } from '../../background/subscriptions.js';
import { selectClock } from '../../clock/clockSlice.js';
import { selectUserPreference } from '../../preferences/preferencesSlice.js';
import { setUserPreference } from '../../preferences/preferenceThunks.js';
import { selectIsFullyLoaded } from '../../records/recordSelectors.js';
import { MAIL_SUMMARY_PREFERENCE } from '../mailState.js';
import { computeSummary } from '../selectors/computeSummary.js';
import { selectSnoozes } from '../selectors/snoozeSelectors.js';
import { removeAccountMail } from './removeAccountMail.js';

const selectAccountIds = (state) => String(selectMailAccounts(state).map(({ id }) => id));

/**
 * Keeps the summary current in memory and in storage, and removes disconnected accounts' mail. The
 * last account's summary goes only after its mail, since the app runs mail's code while it is left.
 * @param {import('../MailSession.js').MailSession} session
 * @returns {() => void} Stops this.
 */
export function maintainSummary(session) {
  const logFailure = (error) => session.logFailure('mail.saveFailed', error);

  function setSummary(summary) {
    if (!isEqual(summary, session.state.summary)) session.publish({ summary });
    const storedSummary = selectUserPreference(session.getState(), MAIL_SUMMARY_PREFERENCE);
    if ((summary && !session.isLeader) || isEqual(summary, storedSummary ?? null)) return;
    session
      .dispatch(setUserPreference(MAIL_SUMMARY_PREFERENCE, summary ?? undefined))
      ?.catch(logFailure);
  }

  function updateSummary() {
    const accounts = selectMailAccounts(session.getState());
    const isLoaded = ({ id }) => {
      const folders = session.state.folders.get(id);
      return folders && !folders.get('inbox')?.isPreview;
    };
    if (accounts.length > 0 && accounts.every(isLoaded)) {
      setSummary(computeSummary(session.getState()));
    }
  }

  async function removeMail() {
    await removeAccountMail(session);
    const state = session.getState();
    if (selectMailAccounts(state).length === 0 && selectIsFullyLoaded(state)) setSummary(null);
  }

  return combineStopFunctions([
    session.subscribe(
      [
        selectMailAccounts,
        selectSnoozes,
        selectClock,
        (state) => state.mail.folders,
        (state) => state.mail.failures,
        (state) => state.mail.commands,
      ],
      updateSummary,
    ),
    session.subscribe([selectAccountIds, selectIsFullyLoaded], () =>
      removeMail().catch(logFailure),
    ),
  ]);
}
