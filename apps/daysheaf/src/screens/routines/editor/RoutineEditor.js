import { routineCollection } from '@daysheaf/core';
import { deleteRoutine } from '@daysheaf/store/routineThunks';
import { Button, FormField, SegmentedControl, TextField } from '@daysheaf/ui';
import { useRef } from 'react';
import { useServices } from '../../../context/ServicesContext.js';
import RecordForm from '../../../shared/RecordForm.js';
import { useRecordForm } from '../../../shared/useRecordForm.js';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';
import { ROUTINE_KINDS } from '../routineTexts.js';
import StepsField from './StepsField.js';
import {
  convertToStep,
  convertToStepValues,
  findStepErrors,
  findStepTextError,
  listStepValues,
} from './stepValues.js';

const convertToValues = ({ name = '', kind, steps }) => ({
  name,
  kind,
  steps: steps.map(convertToStepValues),
  stepText: '',
});

function validateValues(values) {
  const steps = values.steps.map((step) => findStepErrors(step).timer).find(Boolean);
  const stepText = findStepTextError(values);
  return { ...(steps && { steps }), ...(stepText && { stepText }) };
}

const RoutineEditor = ({ record, onClose }) => {
  const { idGenerator } = useServices();
  const { dispatchWithUndo } = useUndoableActions();
  const stepInputRef = useRef(null);
  const form = useRecordForm({
    collection: routineCollection,
    record,
    convertToValues,
    convertToFields: (values) => ({
      name: values.name.trim(),
      kind: values.kind,
      steps: listStepValues(values, () => idGenerator.createId()).map(convertToStep),
    }),
    validateValues,
    onClose,
  });

  const handleDelete = () => {
    form.discardAndClose();
    dispatchWithUndo(deleteRoutine(record.id), `Deleted “${record.name}” and its history`);
  };

  return (
    <RecordForm title={record ? 'Edit routine' : 'New routine'} form={form}>
      <TextField
        label="Name"
        value={form.values.name}
        error={form.errors.name}
        autoFocus={!record}
        autoComplete="off"
        blurOnSubmit={false}
        onChangeText={(name) => form.setValues({ name })}
        onSubmitEditing={() =>
          form.values.steps.length > 0 ? form.submit() : stepInputRef.current.focus()
        }
      />
      <FormField label="Time of day">
        <SegmentedControl
          label="Time of day"
          options={ROUTINE_KINDS}
          value={form.values.kind}
          onChange={(kind) => form.setValues({ kind })}
        />
      </FormField>
      <StepsField form={form} inputRef={stepInputRef} />
      {record && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Delete routine"
          onPress={handleDelete}
        />
      )}
    </RecordForm>
  );
};

export default RoutineEditor;
