import { RADII, SPACING } from '@daysheaf/config';
import { startRoutine } from '@daysheaf/store';
import {
  createStylesHook,
  Icon,
  ignoreDoublePress,
  Stack,
  Text,
  Touchable,
  useFormatter,
} from '@daysheaf/ui';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import { describePosition, describeSteps } from './routineTexts.js';

const BUTTONS = {
  start: { label: 'Start', icon: 'play', tone: 'accent', fill: 'accentFill' },
  resume: { label: 'Resume', icon: 'play', tone: 'accent', fill: 'accentFill' },
  done: { label: 'Done', icon: 'checkmark-circle', tone: 'success', fill: 'successFill' },
};

const StartButton = ({ status: { routine, openRun, doneRun } }) => {
  const styles = useStyles();
  const dispatch = useReportingDispatch();
  const { openRecordEditor } = useAppNavigation();
  const run = openRun ?? doneRun;
  if (!run && routine.steps.length === 0) return null;

  const { label, icon, tone, fill } = BUTTONS[openRun ? 'resume' : doneRun ? 'done' : 'start'];
  const openRunScreen = async (storeDispatch) => {
    const id = run?.id ?? (await storeDispatch(startRoutine(routine)));
    openRecordEditor({ collection: 'routineRuns', id });
  };
  return (
    <Touchable
      aria-label={label === 'Done' ? `Done today: ${routine.name}` : `${label} ${routine.name}`}
      onPress={ignoreDoublePress(() => dispatch(openRunScreen))}
      style={[styles.button, styles[fill]]}
    >
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="smallLabel" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
};

/** A routine that opens its editor, with Start, Resume or Done. `status` is a `RoutineStatus`. */
const RoutineRow = ({ status }) => {
  const styles = useStyles();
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

const useStyles = createStylesHook((colours) => ({
  row: { paddingRight: SPACING.ms },
  texts: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.ms },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.ms,
    borderRadius: RADII.card,
  },
  accentFill: { backgroundColor: colours.accentFill },
  successFill: { backgroundColor: colours.successFill },
}));

export default RoutineRow;
