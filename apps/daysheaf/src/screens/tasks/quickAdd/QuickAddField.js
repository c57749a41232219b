import { Button, FormField, GrowingField, IconButton, Stack, useFormatter } from '@daysheaf/ui';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import RecognisedParts from './RecognisedParts.js';
import { useQuickAdd } from './useQuickAdd.js';

/** Adds a task for each line of its text, and keeps the focus for the next one. */
const QuickAddField = ({ draftId, placeholder, defaultFields }) => {
  const { formatCount } = useFormatter();
  const inputRef = useRef(null);
  const { text, result, error, setText, submitText, ignoreTexts } = useQuickAdd(
    draftId,
    defaultFields,
  );
  const { lines = [], parts = [], tasks } = result ?? {};
  const focusAfter = (action) => (value) => {
    action(value);
    inputRef.current.focus();
  };

  return (
    <Stack>
      <FormField error={error}>
        <Stack direction="row" style={styles.row}>
          <GrowingField
            ref={inputRef}
            label="Add a task"
            placeholder={placeholder}
            value={text}
            isInvalid={Boolean(error)}
            onChangeText={setText}
            onSubmit={submitText}
          />
          {text.trim() !== '' && lines.length <= 1 && (
            <IconButton
              icon="arrow-up"
              label="Add task"
              isPrimary
              onPress={focusAfter(submitText)}
            />
          )}
        </Stack>
      </FormField>
      {parts.length > 0 && (
        <RecognisedParts task={tasks[0]} parts={parts} onIgnore={focusAfter(ignoreTexts)} />
      )}
      {lines.length > 1 && (
        <Stack direction="wrap">
          <Button
            label={`Add ${formatCount(lines.length, 'task')}`}
            onPress={focusAfter(submitText)}
          />
          <Button
            variant="plain"
            label="Join into one"
            onPress={focusAfter(() => setText(lines.join(' ')))}
          />
        </Stack>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });

export default QuickAddField;
