import { SPACING } from '@daysheaf/config';
import { getLocalDate } from '@daysheaf/core';
import { selectSnooze } from '@daysheaf/store';
import { CheckRow, Icon, IconButton, Text, Touchable, useFormatter } from '@daysheaf/ui';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { AWAITING_PHONE_TEXT, useIsAwaitingPhone } from '../../shared/usePhoneStatus.js';
import { describeReminderRule } from './describeReminderRule.js';
import { useReminderActions } from './useReminderActions.js';

function listDetails({ reminder, dueAt, nextAt }, { snoozedUntil, isAwaitingPhone }, formatter) {
  const { timeZone, formatInstant, formatRelativeDate, formatTime } = formatter;
  const { fireAt, repeat, active } = reminder;
  const isDue = dueAt !== null;
  const dueDetail = snoozedUntil
    ? { icon: 'time-outline', tone: 'warning', label: `Snoozed until ${formatTime(snoozedUntil)}` }
    : isDue && {
        icon: 'alert-circle-outline',
        tone: 'error',
        label: `Due ${formatInstant(dueAt)}`,
      };
  const describeNext = () =>
    isDue ? `Next: ${formatRelativeDate(getLocalDate(nextAt, timeZone))}` : formatInstant(nextAt);
  const timeLabel = repeat ? active && nextAt && describeNext() : !isDue && formatInstant(fireAt);
  return [
    dueDetail,
    !active && { icon: 'pause-circle-outline', label: 'Paused' },
    timeLabel && { icon: 'calendar-clear-outline', label: timeLabel },
    repeat && { icon: 'repeat', label: describeReminderRule(repeat, formatter) },
    isAwaitingPhone && { icon: 'phone-portrait-outline', label: AWAITING_PHONE_TEXT },
  ].filter(Boolean);
}

const RowAction = ({ status: { reminder, dueAt, nextAt }, actions }) => {
  const { title, active } = reminder;
  if (dueAt !== null) {
    return (
      <Touchable
        aria-label={`Snooze ${title}`}
        onPress={actions.snoozeReminder}
        style={styles.snooze}
      >
        <Icon name="time-outline" tone="accent" />
        <Text variant="captionLabel" tone="accent" maxFontSizeMultiplier={1.4}>
          Snooze
        </Text>
      </Touchable>
    );
  }
  if (nextAt === null) return null;
  return active ? (
    <IconButton icon="pause-outline" label={`Pause ${title}`} onPress={actions.pauseReminder} />
  ) : (
    <IconButton icon="play-outline" label={`Resume ${title}`} onPress={actions.resumeReminder} />
  );
};

/** A `ReminderStatus` that can be ticked and opened, and snoozed, paused or resumed. */
const ReminderRow = ({ status }) => {
  const formatter = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const actions = useReminderActions(status);
  const { reminder, dueAt, nextAt } = status;
  const { id, title, fireAt, repeat, active, doneUntil } = reminder;
  const isDone = !repeat && doneUntil >= fireAt;
  const isAwaitingPhone = useIsAwaitingPhone('reminders', reminder) && active && nextAt !== null;
  const snoozedUntil = useSelector((state) => {
    const snooze = selectSnooze(state, 'reminders', reminder);
    return snooze?.occurrenceAt === dueAt && snooze.fireAt;
  });

  return (
    <CheckRow
      title={title}
      isChecked={isDone}
      details={listDetails(status, { snoozedUntil, isAwaitingPhone }, formatter)}
      onToggle={isDone ? actions.reopenReminder : actions.completeReminder}
      onOpen={() => openRecordEditor({ collection: 'reminders', id })}
    >
      <RowAction status={status} actions={actions} />
    </CheckRow>
  );
};

const styles = StyleSheet.create({
  snooze: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});

export default memo(ReminderRow);
