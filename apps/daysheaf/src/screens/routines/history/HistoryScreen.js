import { countStreaks } from '@daysheaf/core';
import { selectRoutineRuns, selectRoutineStatus } from '@daysheaf/store';
import { Button, DetailPane, ListGroup, StatusMessage, Text, useFormatter } from '@daysheaf/ui';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useIsAccountLoaded } from '../../../shared/loadingState.js';
import StatisticRow from '../StatisticRow.js';
import RunRow from './RunRow.js';

/** The route's `id` for the runs of all routines, also of deleted ones. */
export const ALL_ROUTINES_ID = 'all';
const PAGE_SIZE = 30;

const RunList = ({ runs, showsNames }) => {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  if (runs.length === 0) {
    return (
      <StatusMessage
        icon="time-outline"
        title="No runs yet"
        description="Start a routine, and each run appears here."
      />
    );
  }
  return (
    <>
      <ListGroup>
        {runs.slice(0, rowCount).map((run) => (
          <RunRow key={run.id} run={run} showsName={showsNames} />
        ))}
      </ListGroup>
      {runs.length > rowCount && (
        <Button
          variant="plain"
          label="Show earlier runs"
          onPress={() => setRowCount(2 * rowCount)}
        />
      )}
    </>
  );
};

const RoutineHistory = ({ routineId }) => {
  const { formatCount } = useFormatter();
  const status = useSelector((state) => selectRoutineStatus(state, routineId));
  if (!status) {
    return (
      <StatusMessage
        icon="trash-outline"
        title="This routine isn’t here"
        description="If it was deleted, restoring it from Trash brings its history back."
      />
    );
  }
  const { current, best } = countStreaks(status.runs, status.date);
  return (
    <>
      <Text variant="subtitle" headingLevel={3}>
        {status.routine.name}
      </Text>
      <StatisticRow
        statistics={{
          'Current streak': formatCount(current, 'day'),
          'Best streak': formatCount(best, 'day'),
        }}
      />
      <RunList runs={status.runs} />
    </>
  );
};

const AllHistory = () => <RunList runs={useSelector(selectRoutineRuns)} showsNames />;

const HistoryScreen = ({ onClose }) => {
  const { id } = useRoute().params;
  const history = id === ALL_ROUTINES_ID ? <AllHistory /> : <RoutineHistory routineId={id} />;
  return (
    <DetailPane isExpanded title="History" onClose={onClose}>
      {useIsAccountLoaded() ? history : <StatusMessage />}
    </DetailPane>
  );
};

export default HistoryScreen;
