import { getCurrentRoutineKind } from '@daysheaf/core';
import { selectClock, selectRoutineStatuses } from '@daysheaf/store';
import { Card, Section } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import TodayRows from '../../shared/TodayRows.js';
import RoutineRow from './RoutineRow.js';

const MAX_ROW_COUNT = 3;

/** Open runs, then the routines for this time of day; without either, the other routines. */
function useTodayStatuses() {
  const statuses = useSelector(selectRoutineStatuses);
  const kind = useSelector((state) => getCurrentRoutineKind(selectClock(state)));
  const dueStatuses = [
    ...statuses.filter(({ openRun }) => openRun),
    ...statuses.filter(({ routine, openRun }) => !openRun && routine.kind === kind),
  ];
  return dueStatuses.length > 0 ? dueStatuses : statuses;
}

/** @returns {string | null} The status line of the tool's tile. */
export function useRoutineSummary() {
  const statuses = useTodayStatuses();
  if (statuses.length === 0) return null;
  const status = statuses.find(({ openRun, doneRun }) => openRun || !doneRun);
  if (!status) return `${statuses[0].routine.kind === 'morning' ? 'Morning' : 'Evening'} done`;
  return status.openRun ? 'In progress' : `Next: ${status.routine.name}`;
}

export const TodayRoutineCard = () => {
  const statuses = useTodayStatuses();
  if (statuses.length === 0) return null;
  return (
    <Section title={statuses.length > 1 ? 'Today’s routines' : 'Today’s routine'}>
      <TodayRows
        toolId="routines"
        items={statuses}
        maxRowCount={MAX_ROW_COUNT}
        renderItem={(status) => (
          <Card key={status.routine.id}>
            <RoutineRow status={status} />
          </Card>
        )}
      />
    </Section>
  );
};
