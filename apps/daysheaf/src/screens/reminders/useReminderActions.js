import { createResumeChanges, findReminderTime } from '@daysheaf/core';
import { answerNotification, writeRecordsWithUndo } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useServices } from '../../context/ServicesContext.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import { useUndoableActions } from '../../shared/useUndoableActions.js';

const collection = 'reminders';

/**
 * @param {{reminder: object, dueAt: number | null, nextAt: number | null}} status
 * @returns {object} Its actions. Each that changes the record is confirmed by a message with Undo.
 */
export function useReminderActions({ reminder, dueAt, nextAt }) {
  const dispatch = useReportingDispatch();
  const { clock, notifier, logger } = useServices();
  const { timeZone, formatInstant } = useFormatter();
  const { dispatchWithUndo } = useUndoableActions();
  const { id, title } = reminder;
  const scheduleId = `${collection}/${id}`;

  const changeReminder = (fields, message) =>
    dispatchWithUndo(writeRecordsWithUndo([{ collection, id, fields, mustExist: true }]), message);

  async function completeReminder() {
    const doneUntil = dueAt ?? nextAt ?? reminder.fireAt;
    const followingAt = findReminderTime(reminder, doneUntil, timeZone);
    const nextText = followingAt === null ? '' : `. Next: ${formatInstant(followingAt)}`;
    if (!(await changeReminder({ doneUntil }, `Completed “${title}”${nextText}`))) return;
    notifier.dismiss(scheduleId).catch((error) => logger.warn('reminders.dismissFailed', error));
  }

  return {
    completeReminder,
    reopenReminder: () => changeReminder({ doneUntil: null }, `Reopened “${title}”`),
    pauseReminder: () => changeReminder({ active: false }, `Paused “${title}”`),
    resumeReminder: () =>
      changeReminder(createResumeChanges(reminder, clock.now()), `Resumed “${title}”`),
    snoozeReminder: () =>
      dispatch(
        answerNotification({
          action: 'snooze',
          request: { kind: 'reminder', scheduleId, data: { occurrenceAt: dueAt } },
        }),
      ),
  };
}
