import { taskCollection, validateFields } from '@daysheaf/core';
import { createRecord } from '@daysheaf/store';
import { IconButton, showToast, Stack, TextField } from '@daysheaf/ui';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { useDraft } from '../../shared/useDraft.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

/** Adds a task from its title alone and keeps the focus for the next one. */
const QuickAddField = ({ draftId, placeholder, dueAt = null }) => {
  const dispatch = useReportingDispatch();
  const { openRecordEditor } = useAppNavigation();
  const [text = '', setText] = useDraft(draftId);
  const title = text.trim();
  const error = title === '' ? undefined : validateFields(taskCollection, { title }).title;

  const createTask = async (storeDispatch) => {
    const id = await storeDispatch(createRecord({ collection: 'tasks', fields: { title, dueAt } }));
    const action = { label: 'Edit', onPress: () => openRecordEditor({ collection: 'tasks', id }) };
    showToast({ message: `Added “${title}”`, action });
  };

  const addTask = async () => {
    if (title === '' || error) return;
    setText(undefined);
    if (!(await dispatch(createTask))) setText(text);
  };

  return (
    <Stack direction="row" style={styles.row}>
      <TextField
        label="Add a task"
        isLabelHidden
        placeholder={placeholder}
        value={text}
        error={error}
        enterKeyHint="done"
        autoComplete="off"
        blurOnSubmit={false}
        onChangeText={(value) => setText(value || undefined)}
        onSubmitEditing={addTask}
        style={styles.field}
      />
      {title !== '' && <IconButton icon="arrow-up" label="Add task" isPrimary onPress={addTask} />}
    </Stack>
  );
};

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, field: { flex: 1 } });

export default QuickAddField;
