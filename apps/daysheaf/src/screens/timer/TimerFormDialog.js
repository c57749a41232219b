import { Dialog, Notice } from '@daysheaf/ui';
import { useDiscardDialog } from '../../shared/useDiscardDialog.js';

/** The frame of the timer's forms. `form` is the result of `useDraftForm`. */
const TimerFormDialog = ({ title, submitLabel, form, children }) => {
  const { requestClose, discardDialog } = useDiscardDialog(form);
  return (
    <Dialog
      title={title}
      footer={form.failure && <Notice severity="error" message={form.failure.message} />}
      actions={[
        { label: 'Cancel', onPress: requestClose },
        { label: submitLabel, variant: 'primary', onPress: form.submit },
      ]}
      onClose={requestClose}
    >
      {children}
      {discardDialog}
    </Dialog>
  );
};

/** @type {(form: object, name: string) => object} The props that bind a `TextField` to a value. */
export const getFieldProps = (form, name) => ({
  value: form.values[name],
  autoComplete: 'off',
  submitBehavior: 'submit',
  blurOnSubmit: false,
  onChangeText: (text) => form.setValues({ [name]: text }),
  onSubmitEditing: form.submit,
});

export default TimerFormDialog;
