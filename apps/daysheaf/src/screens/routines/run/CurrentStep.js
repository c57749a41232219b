import { RADII, SPACING } from '@daysheaf/config';
import { markRunShown } from '@daysheaf/store/routineThunks';
import { Button, Card, createStylesHook, ListRow, ProgressMeter, Stack, Text } from '@daysheaf/ui';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../context/ServicesContext.js';
import NotificationBanner from '../../../shared/NotificationBanner.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { describePosition, formatSeconds } from '../routineTexts.js';
import StepTimer from './StepTimer.js';

// The bars, the padding and the controls around the scrolling body.
const SURROUNDING_HEIGHT = 250;

const NextStep = ({ step }) => (
  <Card>
    {step ? (
      <ListRow
        icon="arrow-forward"
        overline={step.durationSec ? `Up next · ${formatSeconds(step.durationSec)}` : 'Up next'}
        title={step.title}
      />
    ) : (
      <ListRow icon="flag-outline" overline="Nearly there" title="This is the last step" />
    )}
  </Card>
);

/** The body of the Run screen while the run is open. It keeps the screen awake. */
const CurrentStep = ({ run, onAction }) => {
  const styles = useStyles();
  const dispatch = useReportingDispatch();
  const { screenWakeLock } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const minHeight = useWindowDimensions().height - top - 2 * bottom - SURROUNDING_HEIGHT;
  const { id, routineId, steps, stepIndex, stepStartedAt } = run;
  const isPaused = run.pausedAt !== null;
  useEffect(() => screenWakeLock.acquire(), [screenWakeLock]);
  useEffect(() => {
    dispatch(markRunShown({ id, routineId }));
  }, [dispatch, id, routineId]);

  return (
    <Stack gap="md" style={{ minHeight }}>
      <ProgressMeter label={describePosition(run)} value={stepIndex} total={steps.length} />
      <Stack gap="lg" style={styles.step}>
        <Text variant="headline" headingLevel={3} aria-live="polite" isCentred>
          {steps[stepIndex].title}
        </Text>
        <StepTimer key={stepStartedAt} run={run} />
        <View style={styles.pause}>
          <Button
            variant="secondary"
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Resume' : 'Pause'}
            onPress={() => onAction(isPaused ? 'resume' : 'pause')}
          />
        </View>
      </Stack>
      <NextStep step={steps[stepIndex + 1]} />
      {steps.some(({ durationSec }) => durationSec) && <NotificationBanner />}
    </Stack>
  );
};

const useStyles = createStylesHook((colours) => ({
  step: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.modal,
    backgroundColor: colours.accentFaintFill,
  },
  pause: { alignSelf: 'center', minWidth: 140 },
}));

export default CurrentStep;
