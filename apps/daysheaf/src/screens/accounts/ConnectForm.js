import { Button, Dialog, Notice, Stack, Text, TextField, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { useAsyncAction } from '../../shared/useAsyncAction.js';
import { describeConnectFailure } from './describeConnectFailure.js';

/**
 * The dialog of a connection form. It keeps no draft, because passwords and links are secrets.
 * An array among `form.fields` is one row. `errors` holds the caller's messages by field name, and
 * `onSubmit` runs only when every field is valid.
 */
const ConnectForm = ({ form, values, errors, onChange, onSubmit, onClose, children }) => {
  const { title, guidance, link, fields, submitLabel = 'Connect' } = form;
  const { formatCount } = useFormatter();
  const { browser } = useServices();
  const { runAction, pendingName, failure } = useAsyncAction();
  const [showsErrors, setShowsErrors] = useState(false);

  const findError = ({ name, label, limit, isOptional }) => {
    if (values[name].trim() === '') return isOptional ? undefined : `${label} is needed.`;
    return values[name].length > limit
      ? `${label} can have up to ${formatCount(limit, 'character')}.`
      : errors[name];
  };
  const invalidField = fields.flat().find(findError);
  const submit = () => {
    setShowsErrors(Boolean(invalidField));
    if (!invalidField) runAction('connect', onSubmit);
  };
  // The invalid field can be scrolled out of view.
  const problem =
    showsErrors && invalidField
      ? `Check “${invalidField.label}”.`
      : failure && describeConnectFailure(failure);

  const renderField = (field) => (
    <TextField
      key={field.name}
      label={field.label}
      value={values[field.name]}
      error={showsErrors ? findError(field) : undefined}
      placeholder={field.placeholder}
      inputMode={field.inputMode}
      secureTextEntry={field.secureTextEntry}
      autoFocus={field.autoFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      style={field.inputMode === 'numeric' ? styles.narrowField : styles.field}
      onChangeText={(text) => onChange((current) => ({ ...current, [field.name]: text }))}
      onSubmitEditing={submit}
    />
  );

  return (
    <Dialog
      title={title}
      footer={problem && <Notice severity="error" message={problem} />}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: submitLabel, isBusy: pendingName !== null, onPress: submit },
      ]}
      onClose={onClose}
    >
      <Text variant="small" tone="textMuted">
        {guidance}
      </Text>
      {link && (
        <Button variant="secondary" label={link.label} onPress={() => browser.openUrl(link.url)} />
      )}
      {fields
        .map((entry) => [entry].flat())
        .map((row) => (
          <Stack key={row[0].name} direction="row" style={styles.row}>
            {row.map(renderField)}
          </Stack>
        ))}
      {children}
    </Dialog>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flex: 1 },
  narrowField: { width: 92 },
});

export default ConnectForm;
