import { discardCommand, selectMailAccounts } from '@daysheaf/store';
import {
  selectIsMailOffline,
  selectMailProblems,
  selectOutbox,
  selectRefusedMailCommands,
} from '@daysheaf/store/mail';
import { Notice, useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { useDelayedFlag } from '../../../shared/useDelayedFlag.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';

// Staleness and a queued message usually end within one request.
const BRIEF_PROBLEM_DELAY_MS = 3_000;

function describeProblem({ reason, syncedAt }, { formatInstant }) {
  if (reason === 'needsReauth') return 'needs reconnecting';
  const age = syncedAt ? `was last updated ${formatInstant(syncedAt)}` : 'hasn’t been updated yet';
  if (reason === 'stale') return age;
  return reason === 'rateLimited' ? 'is busy for a minute' : 'isn’t updating';
}

const AccountNotice = ({ view, onRefresh }) => {
  const formatter = useFormatter();
  const { openTool } = useAppNavigation();
  const accounts = useSelector(selectMailAccounts);
  const isOffline = useSelector(selectIsMailOffline);
  const problems = useSelector((state) => selectMailProblems(state, view));
  const hasPersisted = useDelayedFlag(problems.length > 0, BRIEF_PROBLEM_DELAY_MS);
  if (!isOffline && !hasPersisted && problems.every(({ reason }) => reason === 'stale'))
    return null;

  const sentences = problems.map((problem) => {
    const { label } = accounts.find(({ id }) => id === problem.accountId);
    return `“${label}” ${describeProblem(problem, formatter)}.`;
  });
  if (isOffline) sentences.unshift('Offline. Showing saved mail.');
  const action = problems.some(({ reason }) => reason === 'needsReauth')
    ? { label: 'Reconnect', onPress: () => openTool('accounts') }
    : { label: 'Try again', onPress: onRefresh };
  return <Notice severity="warning" message={sentences.join(' ')} action={action} isBanner />;
};

const OutboxNotice = ({ onOpenOutbox }) => {
  const { formatCount } = useFormatter();
  const outbox = useSelector(selectOutbox);
  const unsentCount = outbox.filter(({ failure }) => failure).length;
  const queuedCount = outbox.filter(({ status }) => status === 'queued').length;
  const isWaiting = useDelayedFlag(queuedCount > 0, BRIEF_PROBLEM_DELAY_MS);
  if (unsentCount === 0 && !isWaiting) return null;
  return (
    <Notice
      severity={unsentCount > 0 ? 'error' : 'info'}
      message={
        unsentCount > 0
          ? `There was a problem sending ${formatCount(unsentCount, 'message')}.`
          : `${formatCount(queuedCount, 'message')} waiting to be sent.`
      }
      action={{ label: 'Review', onPress: onOpenOutbox }}
      isBanner
    />
  );
};

const RefusedChangesNotice = () => {
  const dispatch = useReportingDispatch();
  const { formatCount } = useFormatter();
  const commands = useSelector(selectRefusedMailCommands);
  if (commands.length === 0) return null;

  const messageCount = commands.reduce((sum, { summary }) => sum + summary.messageCount, 0);
  const verb = commands.every(({ summary }) => summary.type === 'move') ? 'moved' : 'changed';
  const cause = commands.every(({ reason }) => reason === 'folderNotFound')
    ? 'the folder no longer exists'
    : 'the mail server refused it';
  const discardAll = () => commands.forEach(({ id }) => dispatch(discardCommand(id)));
  return (
    <Notice
      severity="error"
      message={`${formatCount(messageCount, 'message')} couldn’t be ${verb}: ${cause}.`}
      action={{ label: 'Dismiss', onPress: discardAll }}
      isBanner
    />
  );
};

/** Says why the list can be incomplete, and which sends and changes have not succeeded. */
const MailNotices = ({ view, onRefresh, onOpenOutbox }) => (
  <>
    <AccountNotice view={view} onRefresh={onRefresh} />
    <OutboxNotice onOpenOutbox={onOpenOutbox} />
    <RefusedChangesNotice />
  </>
);

export default MailNotices;
