import { SPACING } from '@daysheaf/config';
import { Button, Notice, ProgressMeter, Stack, Text, TextField } from '@daysheaf/ui';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeFailure } from '../../../shared/describeFailure.js';
import { useAsyncAction } from '../../../shared/useAsyncAction.js';
import { useDelayedFlag } from '../../../shared/useDelayedFlag.js';
import { usePasscodeDelay } from './usePasscodeDelay.js';

const DOUBLE_PRESS_GUARD_MS = 600;
const INITIAL_STATE = { values: {}, issue: null, percentage: null, isFinished: false };

/**
 * Shows a `Step` in `Frame`. One instance serves all steps of a flow, since iOS may not present a
 * modal while it dismisses another.
 */
const StepForm = ({ Frame, step, onDone, onCancel }) => {
  const { title, message, notice, content, fields = [], links = [] } = step;
  const { submitLabel, cancelLabel = 'Cancel', findIssue, onSubmit } = step;
  const { runAction, pendingName, failure, clearFailure } = useAsyncAction();
  const [state, setState] = useState({ ...INITIAL_STATE, step });
  if (state.step !== step) {
    setState({ ...INITIAL_STATE, step });
    clearFailure();
  }
  const updateState = (changes) =>
    setState((current) => (current.step === step ? { ...current, ...changes } : current));
  const isBusy = pendingName !== null || state.isFinished;
  const delayMs = usePasscodeDelay(Boolean(step.isDelayed) && !isBusy);
  const values = Object.fromEntries(fields.map(({ name }) => [name, state.values[name] ?? '']));
  // A double press on the previous step's button must not confirm `content` unseen.
  const isContentSeen = useDelayedFlag(Boolean(content), DOUBLE_PRESS_GUARD_MS) || !content;
  const inputsRef = useRef([]);

  const finishStep = (result) => {
    updateState({ isFinished: true });
    onDone(result);
  };

  const submitStep = () => {
    if (isBusy || delayMs > 0) return;
    const issue = findIssue?.(values);
    updateState({ issue, percentage: null });
    if (issue) return;
    const onProgress = (fraction) => updateState({ percentage: Math.round(fraction * 100) });
    runAction('submit', async () => {
      try {
        finishStep(await onSubmit?.({ ...values, onProgress }));
      } catch (error) {
        // Masked text cannot be corrected.
        if (error.reason === 'wrongPasscode') updateState({ values: {} });
        throw error;
      }
    });
  };

  const changeValue = (name, text) => {
    if (isBusy) return;
    setState((current) => ({
      ...current,
      values: { ...current.values, [name]: text },
      issue: null,
    }));
    clearFailure();
  };

  const failureMessage = failure?.reason === 'rateLimited' ? undefined : failure?.message;
  const getError = (name, index) =>
    (state.issue?.name === name && state.issue.message) ||
    (index === 0 && failureMessage) ||
    undefined;
  const cancelStep = () => !isBusy && onCancel();
  const actions = [
    cancelLabel && { label: cancelLabel, isDisabled: isBusy, onPress: cancelStep },
    submitLabel && {
      label: submitLabel,
      isBusy,
      isDisabled: delayMs > 0 || !isContentSeen,
      onPress: submitStep,
    },
  ].filter(Boolean);

  return (
    <Frame title={title} message={message} actions={actions} onClose={cancelStep}>
      <Stack gap="ms">
        {notice && <Notice {...notice} />}
        {content}
        {fields.map(({ name, ...inputProps }, index) => (
          <TextField
            key={`${title}/${name}`}
            ref={(input) => void (inputsRef.current[index] = input)}
            value={values[name]}
            error={getError(name, index)}
            autoFocus={index === 0}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            blurOnSubmit={false}
            onChangeText={(text) => changeValue(name, text)}
            onSubmitEditing={() =>
              index < fields.length - 1 ? inputsRef.current[index + 1].focus() : submitStep()
            }
            {...inputProps}
          />
        ))}
        {fields.length === 0 && failureMessage && (
          <Notice severity="error" message={failureMessage} />
        )}
        {delayMs > 0 && (
          <Text role="timer" variant="small" tone="warning">
            {describeFailure({ reason: 'rateLimited', details: { retryAfterMs: delayMs } })}
          </Text>
        )}
        {isBusy && state.percentage !== null && (
          <ProgressMeter label="One moment…" value={state.percentage} total={100} />
        )}
        {links.length > 0 && (
          <Stack direction="wrap" gap="xs" style={styles.links}>
            {links.map(({ label, run }) => (
              <Button
                key={label}
                variant="plain"
                label={label}
                isDisabled={isBusy}
                onPress={() => finishStep(run())}
              />
            ))}
          </Stack>
        )}
      </Stack>
    </Frame>
  );
};

// Aligns the labels of plain buttons with the fields.
const styles = StyleSheet.create({ links: { marginHorizontal: -SPACING.ms } });

export default StepForm;
