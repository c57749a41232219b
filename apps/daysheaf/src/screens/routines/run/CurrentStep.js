import { RADII, SPACING } from '@daysheaf/config';
import { formatSeconds } from '@daysheaf/core';
import { markRunShown } from '@daysheaf/store/routineThunks';
import {
  Card,
  createStylesHook,
  ListRow,
  ProgressMeter,
  Stack,
  Text,
  useIsWideLayout,
} from '@daysheaf/ui';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../context/ServicesContext.js';
import NotificationBanner from '../../../shared/NotificationBanner.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { describePosition } from '../routineTexts.js';
import RunButton from './RunButton.js';
import StepTimer from './StepTimer.js';

// The bars, the padding and the controls around the scrolling body.
const SURROUNDING_HEIGHTS = { narrow: 176, wide: 240 };
const LONG_TITLE_LENGTH = 60;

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
const CurrentStep = ({ run, onAction, onStop }) => {
  const styles = useStyles();
  const dispatch = useReportingDispatch();
  const { screenWakeLock } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const surroundingHeight = SURROUNDING_HEIGHTS[useIsWideLayout() ? 'wide' : 'narrow'];
  const minHeight = useWindowDimensions().height - top - 2 * bottom - surroundingHeight;
  const { id, routineId, steps, stepIndex } = run;
  const { title } = steps[stepIndex];
  const isPaused = run.pausedAt !== null;
  useEffect(() => screenWakeLock.acquire(), [screenWakeLock]);
  useEffect(() => {
    dispatch(markRunShown({ id, routineId }));
  }, [dispatch, id, routineId]);

  return (
    <Stack gap="md" style={{ minHeight }}>
      <ProgressMeter label={describePosition(run)} value={stepIndex} total={steps.length} />
      <Stack gap="lg" style={styles.step}>
        <Text
          variant={title.length > LONG_TITLE_LENGTH ? 'subtitle' : 'display'}
          headingLevel={3}
          aria-live="polite"
          isCentred
        >
          {title}
        </Text>
        <StepTimer run={run} />
        <Stack direction="wrap" style={styles.actions}>
          <RunButton
            variant="outlined"
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Resume' : 'Pause'}
            onPress={() => onAction(isPaused ? 'resume' : 'pause')}
          />
          <RunButton variant="outlined" icon="stop" label="Stop early" onPress={onStop} />
        </Stack>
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
    paddingHorizontal: SPACING.ms,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.modal,
    backgroundColor: colours.accentFaintFill,
  },
  actions: { justifyContent: 'center' },
}));

export default CurrentStep;
