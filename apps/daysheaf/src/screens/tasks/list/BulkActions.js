import { useState } from 'react';
import { SelectionToolbar } from '../../../shared/selectionBars.js';
import { useTaskActions } from '../useTaskActions.js';
import { MoveSheet, RescheduleSheet } from './bulkSheets.js';

/** The changes to the selected `tasks`. Each of them, and Escape, calls `onEnd`. */
const BulkActions = ({ tasks, onEnd }) => {
  const actions = useTaskActions();
  const [sheetName, setSheetName] = useState(null);

  const openTasks = tasks.filter(({ done }) => !done);
  const isEmpty = tasks.length === 0;
  const closeSheet = () => setSheetName(null);
  const createHandler = (changeTasks, changedTasks) => (choice) => {
    onEnd();
    changeTasks(changedTasks, choice);
  };
  const buttons = [
    isEmpty || openTasks.length > 0
      ? {
          icon: 'checkmark-circle-outline',
          label: 'Complete',
          onPress: createHandler(actions.completeTasks, openTasks),
        }
      : {
          icon: 'arrow-undo-outline',
          label: 'Reopen',
          onPress: createHandler(actions.reopenTasks, tasks),
        },
    {
      icon: 'calendar-outline',
      label: 'Reschedule',
      isDisabled: openTasks.length === 0,
      onPress: () => setSheetName('reschedule'),
    },
    { icon: 'folder-outline', label: 'Move', onPress: () => setSheetName('move') },
    { icon: 'trash-outline', label: 'Delete', onPress: createHandler(actions.deleteTasks, tasks) },
  ].map((button) => ({ isDisabled: isEmpty, ...button }));

  return (
    <>
      <SelectionToolbar label="Selected tasks" actions={buttons} onEnd={onEnd} />
      {sheetName === 'reschedule' && (
        <RescheduleSheet
          tasks={openTasks}
          onChoose={createHandler(actions.rescheduleTasks, openTasks)}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'move' && (
        <MoveSheet onChoose={createHandler(actions.moveTasks, tasks)} onClose={closeSheet} />
      )}
    </>
  );
};

export default BulkActions;
