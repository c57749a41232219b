import { LAYOUT, SPACING } from '@daysheaf/config';
import { getStopwatchStatus } from '@daysheaf/core/stopwatch';
import { createStylesHook, TitleBar, useFormatter, useIsWideLayout } from '@daysheaf/ui';
import { useEffect } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { useIsScreenVisible } from '../../shared/useIsScreenVisible.js';
import LapList from './LapList.js';
import StopwatchControls from './StopwatchControls.js';
import StopwatchDigits from './StopwatchDigits.js';
import { storedStopwatch } from './storedStopwatch.js';
import { useStopwatchActions } from './useStopwatchActions.js';

const SPLIT_MIN_WIDTH = 680;
const STATUS_LABELS = { idle: 'Ready', running: 'Running', stopped: 'Stopped' };

function useScreenLayout() {
  const width = useWindowDimensions().width - (useIsWideLayout() ? LAYOUT.sidebarWidth : 0);
  const isSplit = width >= SPLIT_MIN_WIDTH;
  const columnWidth = Math.min(isSplit ? width / 2 : width, LAYOUT.formMaxWidth);
  return { isSplit, digitsWidth: columnWidth - 2 * SPACING.lg };
}

/** The digits and controls, above the laps or beside them. It keeps the screen awake while running. */
const StopwatchScreen = () => {
  const styles = useStyles();
  const { formatCount } = useFormatter();
  const { screenWakeLock } = useServices();
  const { isSplit, digitsWidth } = useScreenLayout();
  const stopwatch = useSelector(storedStopwatch.select);
  const actions = useStopwatchActions();
  const { laps } = stopwatch;
  const status = getStopwatchStatus(stopwatch);
  const keepsAwake = useIsScreenVisible() && status === 'running';
  useEffect(
    () => (keepsAwake ? screenWakeLock.acquire() : undefined),
    [keepsAwake, screenWakeLock],
  );

  const copyAction = { icon: 'copy-outline', label: 'Copy time', onPress: actions.onCopyTime };
  const lapText = laps.length > 0 ? ` · ${formatCount(laps.length, 'lap')}` : '';
  return (
    <>
      <TitleBar
        title="Stopwatch"
        subtitle={STATUS_LABELS[status] + lapText}
        actions={status === 'idle' ? [] : [copyAction]}
      />
      <View style={[styles.body, isSplit && styles.splitBody]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={isSplit ? styles.sideFace : styles.topFace}
          contentContainerStyle={styles.faceContent}
        >
          <StopwatchDigits stopwatch={stopwatch} width={digitsWidth} />
          <StopwatchControls status={status} actions={actions} />
        </ScrollView>
        <View role="region" aria-label="Laps" style={styles.laps}>
          <LapList laps={laps} onCopy={actions.onCopyLaps} />
        </View>
      </View>
    </>
  );
};

const useStyles = createStylesHook((colours) => ({
  body: { flex: 1 },
  splitBody: { flexDirection: 'row' },
  topFace: { flexGrow: 0 },
  sideFace: { flex: 1, borderRightWidth: 1, borderRightColor: colours.border },
  faceContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.ms,
    padding: SPACING.md,
  },
  laps: { flex: 1, minHeight: 2 * LAYOUT.touchTarget },
}));

export default StopwatchScreen;
