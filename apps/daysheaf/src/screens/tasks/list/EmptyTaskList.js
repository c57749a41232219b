import { changeTaskFilter, selectTaskFilter } from '@daysheaf/store';
import { Button, StatusMessage } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import ImportButton from '../../../shared/ImportButton.js';
import { useIsFirstSyncRunning } from '../../../shared/loadingState.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';

const NO_FILTER = { listId: null, tag: null, priority: null };

function getMessage(query, isFiltered) {
  if (query) {
    const description = 'Search looks in titles, notes and tags. Try other words.';
    return { icon: 'search-outline', title: 'No tasks match', description };
  }
  return {
    icon: 'checkmark-circle-outline',
    title: isFiltered ? 'No tasks here' : 'No tasks yet',
    description: 'Type one above, such as “Pay rent every month on the 1st !high #home”.',
  };
}

const EmptyTaskList = ({ query }) => {
  const dispatch = useReportingDispatch();
  const isFiltered = Object.values(useSelector(selectTaskFilter)).some((value) => value !== null);
  if (useIsFirstSyncRunning()) return <StatusMessage title="Fetching your tasks" />;
  return (
    <StatusMessage {...getMessage(query, isFiltered)}>
      {isFiltered && (
        <Button
          variant="secondary"
          label={query ? 'Search all tasks' : 'Show all tasks'}
          onPress={() => dispatch(changeTaskFilter(NO_FILTER))}
        />
      )}
      {!isFiltered && !query && <ImportButton />}
    </StatusMessage>
  );
};

export default EmptyTaskList;
