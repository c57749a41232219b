import { SPACING } from '@daysheaf/config';
import { FormField, GrowingField, IconButton, Stack } from '@daysheaf/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../context/ServicesContext.js';
import { useListReordering } from '../../../shared/useListReordering.js';
import StepRow from './StepRow.js';
import { findStepTextError, listStepValues } from './stepValues.js';

/** The steps of a routine and the input that adds more. `inputRef` receives that input. */
const StepsField = ({ form: { values, errors, setValues }, inputRef }) => {
  const { idGenerator } = useServices();
  const { steps, stepText } = values;
  const setSteps = (changedSteps) => setValues({ steps: changedSteps });
  const { reorderer, getRowProps } = useListReordering({
    items: steps,
    itemLabel: 'Step',
    gap: SPACING.sm,
    onChange: setSteps,
  });
  const [expandedId, setExpandedId] = useState(null);

  const addTypedSteps = () => {
    if (findStepTextError(values)) return;
    setValues({ steps: listStepValues(values, () => idGenerator.createId()), stepText: '' });
  };
  const changeStep = (id, changes) =>
    setSteps(steps.map((step) => (step.id === id ? { ...step, ...changes } : step)));
  const endStepEdit = () => {
    setExpandedId(null);
    inputRef.current.focus();
  };

  return (
    <FormField label="Steps" error={errors.stepText}>
      {steps.map((step, index) => (
        <View key={step.id} {...getRowProps(step.id)}>
          <StepRow
            step={step}
            number={index + 1}
            reorderer={reorderer}
            isExpanded={step.id === expandedId}
            onToggle={() => setExpandedId(step.id === expandedId ? null : step.id)}
            onChange={(changes) => changeStep(step.id, changes)}
            onRemove={() => setSteps(steps.filter(({ id }) => id !== step.id))}
            onSubmit={endStepEdit}
          />
        </View>
      ))}
      <Stack direction="row">
        <GrowingField
          ref={inputRef}
          label="Add a step"
          placeholder="Add a step"
          value={stepText}
          isInvalid={Boolean(errors.stepText)}
          enterKeyHint="next"
          onChangeText={(text) => setValues({ stepText: text })}
          onSubmit={addTypedSteps}
        />
        {stepText.trim() !== '' && (
          <IconButton icon="add" label="Add step" onPress={addTypedSteps} />
        )}
      </Stack>
    </FormField>
  );
};

export default StepsField;
