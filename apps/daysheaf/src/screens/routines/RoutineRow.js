import { SPACING } from '@daysheaf/config';
import { startRoutine } from '@daysheaf/store';
import { Stack, Text, Touchable, useFormatter } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import CardButton from '../../shared/CardButton.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import { describePosition, describeSteps } from './routineTexts.js';

const BUTTONS = {
  start: { label: 'Start', icon: 'play', tone: 'accent' },
  resume: { label: 'Resume', icon: 'play', tone: 'accent' },
  done: { label: 'Done', icon: 'checkmark-circle', tone: 'success' },
};

const StartButton = ({ status: { routine, openRun, doneRun } }) => {
  const dispatch = useReportingDispatch();
  const { openRecordEditor } = useAppNavigation();
  const run = openRun ?? doneRun;
  if (!run && routine.steps.length === 0) return null;

  const { label, icon, tone } = BUTTONS[openRun ? 'resume' : doneRun ? 'done' : 'start'];
  const openRunScreen = async (storeDispatch) => {
    const id = run?.id ?? (await storeDispatch(startRoutine(routine)));
    openRecordEditor({ collection: 'routineRuns', id });
  };
  return (
    <CardButton
      {...{ label, icon, tone }}
      accessibleName={label === 'Done' ? `Done today: ${routine.name}` : `${label} ${routine.name}`}
      onPress={() => dispatch(openRunScreen)}
    />
  );
};

/** A routine that opens its editor, with Start, Resume or Done. `status` is a `RoutineStatus`. */
const RoutineRow = ({ status }) => {
  const formatter = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const { routine, openRun } = status;
  const description = openRun
    ? `${describePosition(openRun)} · ${openRun.steps[openRun.stepIndex].title}`
    : describeSteps(routine.steps, formatter);
  return (
    <Stack direction="row" gap="xs" style={styles.row}>
      <Touchable
        aria-label={`Open ${routine.name}, ${description}`}
        onPress={() => openRecordEditor({ collection: 'routines', id: routine.id })}
        style={styles.texts}
      >
        <Text variant="label">{routine.name}</Text>
        <Text variant="small" tone="textMuted" numberOfLines={2}>
          {description}
        </Text>
      </Touchable>
      <StartButton status={status} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.ms },
  texts: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.ms },
});

export default RoutineRow;
