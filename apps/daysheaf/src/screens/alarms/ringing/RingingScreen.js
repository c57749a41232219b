import { LAYOUT, SPACING } from '@daysheaf/config';
import { canSnooze, getLocalTime } from '@daysheaf/core';
import { selectClock } from '@daysheaf/store';
import {
  createStylesHook,
  Icon,
  Notice,
  Stack,
  Text,
  useFormatter,
  usePaneFocus,
} from '@daysheaf/ui';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useServices } from '../../../context/ServicesContext.js';
import { useDelayedFlag } from '../../../shared/useDelayedFlag.js';
import ClockTime from '../ClockTime.js';
import AnswerButton from './AnswerButton.js';
import { useRingSound } from './useRingSound.js';

// A press within this time was aimed at the previous screen, or at the previous alarm.
const INPUT_DELAY_MS = 600;

function blockBackButton() {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
  return () => subscription.remove();
}

/** A sounding alarm. The focus starts on the view, where no key answers it. */
const RingingScreen = ({ ring, hasSnoozeFailed, onAnswer }) => {
  const { alarm, snoozeCount } = ring;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { today, formatCount, formatDate } = useFormatter();
  const { screenWakeLock } = useServices();
  const { nowMs, timeZone } = useSelector(selectClock);
  const { isBlocked, retryPlayback } = useRingSound(alarm);
  const isDisabled = !useDelayedFlag(true, INPUT_DELAY_MS);
  const screenRef = useRef(null);
  usePaneFocus(screenRef, true);
  useEffect(() => screenWakeLock.acquire(), [screenWakeLock]);
  useEffect(blockBackButton, []);
  const title = alarm.label || 'Alarm';

  return (
    <View
      ref={screenRef}
      role="alertdialog"
      aria-modal
      aria-label={`${title} is ringing`}
      tabIndex={-1}
      onKeyDown={retryPlayback}
      onPointerUp={retryPlayback}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Icon name="alarm-outline" size={48} tone="accent" />
        <View style={styles.clock}>
          <ClockTime time={getLocalTime(nowMs, timeZone)} size={72} />
          <Text tone="textMuted">{formatDate(today, 'long')}</Text>
        </View>
        <Text variant="headline" headingLevel={1} isCentred style={styles.fullWidth}>
          {title}
        </Text>
        {isBlocked && (
          <Notice
            severity="warning"
            message="Your browser is keeping the sound off. Press anywhere to hear it."
            style={styles.fullWidth}
          />
        )}
        {hasSnoozeFailed && (
          <Notice
            severity="error"
            message="The alarm couldn’t be snoozed. Try again, or stop it."
            style={styles.fullWidth}
          />
        )}
      </ScrollView>
      <Stack gap="md" style={styles.buttons}>
        {canSnooze(ring) && (
          <AnswerButton
            label={`Snooze ${alarm.snoozeMin} min`}
            detail={`${formatCount(alarm.maxSnoozes - snoozeCount, 'snooze')} left`}
            isDisabled={isDisabled}
            onPress={() => onAnswer('snooze')}
          />
        )}
        {!canSnooze(ring) && snoozeCount > 0 && (
          <Text tone="textMuted" isCentred>
            No snoozes left
          </Text>
        )}
        <AnswerButton
          label="Stop"
          isPrimary
          isDisabled={isDisabled}
          onPress={() => onAnswer('stop')}
        />
      </Stack>
    </View>
  );
};

const COLUMN = { width: '100%', maxWidth: LAYOUT.formMaxWidth, alignSelf: 'center' };

const useStyles = createStylesHook((colours) => ({
  screen: {
    flex: 1,
    backgroundColor: colours.accentFaintFill,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  content: {
    ...COLUMN,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  clock: { alignItems: 'center' },
  fullWidth: { width: '100%' },
  buttons: { ...COLUMN, padding: SPACING.lg },
}));

export default RingingScreen;
