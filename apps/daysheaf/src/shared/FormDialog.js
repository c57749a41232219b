import { Dialog, Notice } from '@daysheaf/ui';
import { useDiscardDialog } from './useDiscardDialog.js';

/** The frame of a small form. `form` is the result of `useDraftForm`, and `actions` precede Cancel. */
const FormDialog = ({ title, message, submitLabel = 'Save', actions = [], form, children }) => {
  const { requestClose, discardDialog } = useDiscardDialog(form);
  return (
    <Dialog
      title={title}
      message={message}
      footer={form.failure && <Notice severity="error" message={form.failure.message} />}
      actions={[
        ...actions,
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

export default FormDialog;
