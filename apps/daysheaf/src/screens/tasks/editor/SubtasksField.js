import {
  Card,
  FormField,
  GrowingField,
  IconButton,
  ListRow,
  ProgressMeter,
  Stack,
  useFormatter,
} from '@daysheaf/ui';
import TaskRow from '../TaskRow.js';
import { getSubtaskProgress } from '../taskTexts.js';
import { useTaskActions } from '../useTaskActions.js';
import { listSubtaskTitles } from './useTaskForm.js';

/** A task's stored `subtasks`, which change at once, and the new ones that Save adds. */
const SubtasksField = ({ form: { values, errors, setValues }, subtasks }) => {
  const formatter = useFormatter();
  const { deleteTasks } = useTaskActions();
  const { subtaskTitles, subtaskText } = values;
  const addTypedTitles = () => {
    if (errors.subtaskText) return;
    setValues({ subtaskTitles: listSubtaskTitles(values), subtaskText: '' });
  };
  const removeTitle = (removedIndex) =>
    setValues({ subtaskTitles: subtaskTitles.filter((_, index) => index !== removedIndex) });

  return (
    <FormField label="Subtasks" error={errors.subtaskText}>
      {subtasks.length > 0 && <ProgressMeter {...getSubtaskProgress(subtasks, formatter)} />}
      {subtasks.map((subtask) => (
        <TaskRow key={subtask.id} task={subtask} isNested isInEditor>
          <IconButton
            icon="close"
            label={`Delete ${subtask.title}`}
            onPress={() => deleteTasks([subtask])}
          />
        </TaskRow>
      ))}
      {subtaskTitles.map((title, index) => (
        <Card key={index}>
          <ListRow
            icon="add"
            title={title}
            accessory={
              <IconButton
                icon="close"
                label={`Delete ${title}`}
                onPress={() => removeTitle(index)}
              />
            }
          />
        </Card>
      ))}
      <Stack direction="row">
        <GrowingField
          label="Add a subtask"
          placeholder="Add a subtask"
          value={subtaskText}
          isInvalid={Boolean(errors.subtaskText)}
          onChangeText={(text) => setValues({ subtaskText: text })}
          onSubmit={addTypedTitles}
        />
        {subtaskText.trim() !== '' && (
          <IconButton icon="add" label="Add subtask" onPress={addTypedTitles} />
        )}
      </Stack>
    </FormField>
  );
};

export default SubtasksField;
