import { renameTimer, validateTimerName } from '@daysheaf/core/timer';
import { TextField } from '@daysheaf/ui';
import { useDispatch } from 'react-redux';
import FormDialog from '../../shared/FormDialog.js';
import { useDraftForm } from '../../shared/useDraftForm.js';
import { getFieldProps } from './getFieldProps.js';
import { getTimerTitle } from './timerTexts.js';
import { changeTimers } from './timerThunks.js';

function validateEdit({ fields }) {
  const name = validateTimerName(fields.name);
  return name ? { name } : {};
}

const RenameTimerDialog = ({ timer, onClose }) => {
  const dispatch = useDispatch();
  const form = useDraftForm({
    draftId: `countdowns:${timer.id}`,
    record: timer,
    convertToValues: ({ name }) => ({ name }),
    convertToFields: ({ name }) => ({ name: name.trim() }),
    validate: validateEdit,
    onSave: ({ fields }) =>
      dispatch(changeTimers((state) => renameTimer(state, timer.id, fields.name))),
    onClose,
  });
  return (
    <FormDialog title="Rename timer" form={form}>
      <TextField
        label="Name"
        placeholder={getTimerTitle({ ...timer, name: '' })}
        autoFocus
        selectTextOnFocus
        error={form.errors.name}
        {...getFieldProps(form, 'name')}
      />
    </FormDialog>
  );
};

export default RenameTimerDialog;
