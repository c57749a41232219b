import {
  refreshCalendars,
  selectCalendarAccounts,
  selectRefusedCommands,
  selectSourceProblems,
  selectSyncStatus,
} from '@daysheaf/store';
import { Notice, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { createLazyComponent } from '../../shared/createLazyComponent.js';
import { useDelayedFlag } from '../../shared/useDelayedFlag.js';

const RefusedChangesDialog = createLazyComponent(() => import('./RefusedChangesDialog.js'));

const PROBLEM_TEXTS = {
  needsReauth: () => 'needs reconnecting',
  failed: () => 'isn’t updating',
  stale: ({ lastSyncAt }, { formatInstant }) =>
    lastSyncAt ? `was last updated ${formatInstant(lastSyncAt)}` : 'hasn’t been updated yet',
  loading: () => 'is loading',
  notLoaded: () => 'isn’t loaded for these days',
  skippedEvents: ({ skippedEventCount }, { formatCount }) =>
    `has ${formatCount(skippedEventCount, 'unreadable event')}`,
  devicePermission: () => 'needs calendar access',
};
// Online, these usually end within one request, and a notice would only shift the page.
const BRIEF_KINDS = ['stale', 'notLoaded', 'loading'];
const BRIEF_PROBLEM_DELAY_MS = 1_500;

const selectIsCacheOffline = (state) =>
  selectSyncStatus(state).state === 'offline' && selectCalendarAccounts(state).length > 0;

const SourceNotice = ({ range, isBanner }) => {
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const { openTool } = useAppNavigation();
  const problems = useSelector((state) => selectSourceProblems(state, range));
  const isOffline = useSelector(selectIsCacheOffline);
  const hasOnlyKinds = (kinds) => problems.every(({ kind }) => kinds.includes(kind));
  const hasPersisted = useDelayedFlag(problems.length > 0, BRIEF_PROBLEM_DELAY_MS);
  if (!isOffline && hasOnlyKinds(BRIEF_KINDS) && !hasPersisted) return null;

  const sentences = problems.map(
    (problem) => `“${problem.label}” ${PROBLEM_TEXTS[problem.kind](problem, formatter)}.`,
  );
  if (isOffline) sentences.unshift('Offline. Showing saved events.');
  const message = sentences.join(' ');
  if (hasOnlyKinds(['loading'])) {
    return <Notice message={message} isBanner={isBanner} />;
  }
  const action = hasOnlyKinds([...BRIEF_KINDS, 'failed'])
    ? { label: 'Try again', onPress: () => dispatch(refreshCalendars()) }
    : { label: 'Details', onPress: () => openTool('accounts') };
  return <Notice severity="warning" message={message} action={action} isBanner={isBanner} />;
};

const RefusedChangesNotice = ({ commands, isBanner }) => {
  const { formatCount } = useFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Notice
        severity="error"
        message={`${formatCount(commands.length, 'change')} couldn’t be saved.`}
        action={{ label: 'Review', onPress: () => setIsDialogOpen(true) }}
        isBanner={isBanner}
      />
      {isDialogOpen && (
        <RefusedChangesDialog commands={commands} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
};

/** Says why the events of `range` can be incomplete, and which changes a source has refused. */
const CalendarNotices = ({ range, isBanner = true }) => {
  const commands = useSelector(selectRefusedCommands);
  return (
    <>
      <SourceNotice range={range} isBanner={isBanner} />
      {commands.length > 0 && <RefusedChangesNotice commands={commands} isBanner={isBanner} />}
    </>
  );
};

export default CalendarNotices;
