import { SPACING } from '@daysheaf/config';
import { listUpcomingExceptions } from '@daysheaf/core/alarmEdits';
import { selectClock } from '@daysheaf/store';
import {
  Button,
  Card,
  createStylesHook,
  Icon,
  Stack,
  Text,
  Toggle,
  Touchable,
  useFormatter,
} from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { describeWeekdays } from '../../../shared/describeWeekdays.js';
import { AWAITING_PHONE_TEXT, useIsAwaitingPhone } from '../../../shared/usePhoneStatus.js';
import ClockTime from '../ClockTime.js';
import { describeRing } from '../describeRing.js';
import { useAlarmActions } from './useAlarmActions.js';

const StatusLine = ({ icon, text, tone = 'textMuted' }) => (
  <Stack direction="row">
    <Icon name={icon} size={16} tone={tone} />
    <Text variant="small" tone={tone} style={useStyles().fill}>
      {text}
    </Text>
  </Stack>
);

const ExceptionLine = ({ exception: { id, time } }) => {
  const { formatDate, formatTimeOfDay } = useFormatter();
  const dateText = formatDate(id, 'short');
  return time === null ? (
    <StatusLine icon="play-skip-forward-outline" text={`Skips ${dateText}`} tone="warning" />
  ) : (
    <StatusLine
      icon="swap-horizontal-outline"
      text={`Moved to ${formatTimeOfDay(time)} on ${dateText}`}
      tone="warning"
    />
  );
};

/** One alarm. `time` is the displayed `HH:mm`, and `ring` is undefined while it is off. */
const AlarmCard = ({ alarm, time, ring, ringsHere }) => {
  const styles = useStyles();
  const formatter = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const { setIsOn, skipNextRing, restoreRing, stopRing } = useAlarmActions(alarm);
  const clock = useSelector(selectClock);
  const ringText = useSelector((state) => ring && describeRing(state, ring, formatter));
  const isAwaitingPhone = useIsAwaitingPhone('alarms', alarm);
  const exceptions = ring ? listUpcomingExceptions(alarm, clock) : [];
  const skip = exceptions.find((exception) => exception.time === null);
  const name = [formatter.formatTimeOfDay(time), alarm.label].filter(Boolean).join(', ');
  const daysText = describeWeekdays(alarm.weekdays, formatter) || 'Once';
  const tone = ring ? 'text' : 'textMuted';

  const getAction = () => {
    if (!ring) return null;
    // The card is visible during a ring in another tab.
    if (ring.ringAt <= clock.nowMs && ringsHere)
      return { label: 'Stop', onPress: () => stopRing(ring) };
    if (ring.snoozeCount > 0) return { label: 'End snooze', onPress: () => stopRing(ring) };
    if (skip) return { label: 'Don’t skip', onPress: () => restoreRing(skip.id) };
    return alarm.weekdays.length > 0 ? { label: 'Skip next', onPress: skipNextRing } : null;
  };
  const action = getAction();

  return (
    <Card role="group" aria-label={name}>
      <Stack direction="row" gap="xs" style={styles.header}>
        <Touchable
          aria-label={`Edit ${name}, ${daysText}`}
          onPress={() => openRecordEditor({ collection: 'alarms', id: alarm.id })}
          style={styles.summary}
        >
          <ClockTime time={time} size={40} tone={tone} />
          <Text tone={tone}>{[alarm.label, daysText].filter(Boolean).join(' · ')}</Text>
        </Touchable>
        <Toggle label={name} isOn={Boolean(ring)} onChange={setIsOn} />
      </Stack>
      {(ring || isAwaitingPhone) && (
        <Stack direction="row" style={styles.footer}>
          <Stack gap="xs" style={styles.statuses}>
            {ring && <StatusLine icon="alarm-outline" text={ringText} tone="accent" />}
            {exceptions.map((exception) => (
              <ExceptionLine key={exception.id} exception={exception} />
            ))}
            {isAwaitingPhone && (
              <StatusLine icon="phone-portrait-outline" text={AWAITING_PHONE_TEXT} />
            )}
          </Stack>
          {action && <Button variant="plain" {...action} />}
        </Stack>
      )}
    </Card>
  );
};

const useStyles = createStylesHook((colours) => ({
  header: { paddingRight: SPACING.xs },
  summary: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.ms },
  footer: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
  statuses: { flex: 1, paddingVertical: SPACING.ms },
  fill: { flex: 1 },
}));

export default AlarmCard;
