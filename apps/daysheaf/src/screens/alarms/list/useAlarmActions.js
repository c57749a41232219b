import { findAlarmTime } from '@daysheaf/core';
import { createSkipChanges } from '@daysheaf/core/alarmEdits';
import { answerAlarm, selectClock, updateRecord, writeRecordsWithUndo } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';
import { saveAlarm } from '../alarmThunks.js';

/**
 * @param {object} alarm
 * @returns {{setIsOn: (isOn: boolean) => void, skipNextRing: () => void,
 *   restoreRing: (date: string) => void, stopRing: (ring: object) => void}}
 */
export function useAlarmActions(alarm) {
  const dispatch = useReportingDispatch();
  const { dispatchWithUndo } = useUndoableActions();
  const formatter = useFormatter();
  const clock = useSelector(selectClock);
  const { id } = alarm;
  const updateAlarm = (changes) => dispatch(updateRecord({ collection: 'alarms', id, changes }));

  return {
    setIsOn: (isOn) =>
      isOn ? dispatch(saveAlarm({ id, edits: {}, formatter })) : updateAlarm({ enabled: false }),
    skipNextRing() {
      const { date, instantMs } = findAlarmTime(alarm, clock.nowMs, clock.timeZone);
      const fields = createSkipChanges(alarm, date, { isSkipped: true, clock });
      dispatchWithUndo(
        writeRecordsWithUndo([{ collection: 'alarms', id, fields }]),
        `Skipped: ${formatter.formatInstant(instantMs)}`,
      );
    },
    restoreRing: (date) => updateAlarm(createSkipChanges(alarm, date, { isSkipped: false, clock })),
    stopRing: (ring) => dispatch(answerAlarm(ring, 'stop')),
  };
}
