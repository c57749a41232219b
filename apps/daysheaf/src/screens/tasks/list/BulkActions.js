import { RADII, SPACING } from '@daysheaf/config';
import { createStylesHook, Icon, Text, Touchable, useEscapeKey } from '@daysheaf/ui';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useTaskActions } from '../useTaskActions.js';
import { MoveSheet, RescheduleSheet } from './bulkSheets.js';

const ActionButton = ({ icon, label, isDisabled, onPress }) => {
  const styles = useStyles();
  const tone = isDisabled ? 'textMuted' : 'accent';
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={20} tone={tone} />
      <Text variant="captionLabel" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
};

/** The changes to the selected `tasks`. Each of them, and Escape, calls `onEnd`. */
const BulkActions = ({ tasks, onEnd }) => {
  const styles = useStyles();
  const actions = useTaskActions();
  const [sheetName, setSheetName] = useState(null);
  const toolbarRef = useRef(null);
  useEscapeKey(toolbarRef, onEnd);

  const openTasks = tasks.filter(({ done }) => !done);
  const isEmpty = tasks.length === 0;
  const closeSheet = () => setSheetName(null);
  const createHandler = (changeTasks, changedTasks) => (choice) => {
    onEnd();
    changeTasks(changedTasks, choice);
  };

  return (
    <View ref={toolbarRef} role="toolbar" aria-label="Selected tasks" style={styles.toolbar}>
      {isEmpty || openTasks.length > 0 ? (
        <ActionButton
          icon="checkmark-circle-outline"
          label="Complete"
          isDisabled={isEmpty}
          onPress={createHandler(actions.completeTasks, openTasks)}
        />
      ) : (
        <ActionButton
          icon="arrow-undo-outline"
          label="Reopen"
          onPress={createHandler(actions.reopenTasks, tasks)}
        />
      )}
      <ActionButton
        icon="calendar-outline"
        label="Reschedule"
        isDisabled={openTasks.length === 0}
        onPress={() => setSheetName('reschedule')}
      />
      <ActionButton
        icon="folder-outline"
        label="Move"
        isDisabled={isEmpty}
        onPress={() => setSheetName('move')}
      />
      <ActionButton
        icon="trash-outline"
        label="Delete"
        isDisabled={isEmpty}
        onPress={createHandler(actions.deleteTasks, tasks)}
      />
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
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.card,
    backgroundColor: colours.accentFaintFill,
  },
  button: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
  },
}));

export default BulkActions;
