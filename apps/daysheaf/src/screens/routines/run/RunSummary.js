import { SECOND_MS } from '@daysheaf/config';
import { countStreaks, formatSeconds } from '@daysheaf/core';
import { summariseRun } from '@daysheaf/core/runProgress';
import { selectRoutineStatus, startRoutine } from '@daysheaf/store';
import { Button, Icon, ListGroup, ListRow, Stack, Text, useFormatter } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { useIsAccountLoaded } from '../../../shared/loadingState.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { RUN_OUTCOMES } from '../runOutcomes.js';
import StatisticRow from '../StatisticRow.js';
import { useDeleteRun } from '../useDeleteRun.js';

const STEP_STATES = {
  done: { icon: 'checkmark-circle', tone: 'success', label: 'Done' },
  skipped: { icon: 'play-skip-forward-outline', tone: 'textMuted', label: 'Skipped' },
  remaining: { icon: 'ellipse-outline', tone: 'textMuted', label: 'Not done' },
};

const StepResult = ({ step }) => {
  const { icon, tone, label } = STEP_STATES[step.state];
  return (
    <ListRow leading={<Icon name={icon} tone={tone} />} title={step.title} description={label} />
  );
};

const RunAgainButton = ({ routine }) => {
  const dispatch = useReportingDispatch();
  const { openRecordEditor } = useAppNavigation();
  const runAgain = async (storeDispatch) =>
    openRecordEditor({ collection: 'routineRuns', id: await storeDispatch(startRoutine(routine)) });
  return (
    <Button
      variant="secondary"
      icon="refresh"
      label="Run again"
      onPress={() => dispatch(runAgain)}
    />
  );
};

/** The result of a run that is no longer open, with the streak as it was on the run's date. */
const RunSummary = ({ run, onClose }) => {
  const { formatCount, formatNumber, formatInstant } = useFormatter();
  const deleteRun = useDeleteRun();
  const status = useSelector((state) => selectRoutineStatus(state, run.routineId));
  const hasStreak = useIsAccountLoaded() && status;
  const earlierRuns = status?.runs.filter(({ date }) => date <= run.date) ?? [];
  const { outcome, doneCount, skippedCount, steps } = summariseRun(run);
  const { title, icon, tone = 'textMuted' } = RUN_OUTCOMES[outcome];
  const statistics = {
    Done: `${formatNumber(doneCount)} of ${formatNumber(steps.length)}`,
    Skipped: formatNumber(skippedCount),
    Time: formatSeconds(Math.floor(run.elapsedMs / SECOND_MS)),
    ...(hasStreak && { Streak: formatCount(countStreaks(earlierRuns, run.date).current, 'day') }),
  };
  const handleDelete = () => {
    onClose();
    deleteRun(run);
  };

  return (
    <>
      <Stack gap="xs" style={styles.heading}>
        <Icon name={icon} size={64} tone={tone} />
        <Text variant="headline" headingLevel={3} isCentred>
          {title}
        </Text>
        <Text tone="textMuted">{formatInstant(run.startedAt)}</Text>
      </Stack>
      <StatisticRow statistics={statistics} />
      <ListGroup>
        {steps.map((step) => (
          <StepResult key={step.id} step={step} />
        ))}
      </ListGroup>
      <Stack>
        {status?.routine.steps.length > 0 && <RunAgainButton routine={status.routine} />}
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Delete run"
          onPress={handleDelete}
        />
      </Stack>
    </>
  );
};

const styles = StyleSheet.create({ heading: { alignItems: 'center' } });

export default RunSummary;
