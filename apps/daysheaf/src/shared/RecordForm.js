import { DetailPane, Notice } from '@daysheaf/ui';
import { useDiscardDialog } from './useDiscardDialog.js';

/** The frame of an editor. `form` is the result of `useRecordForm`. */
const RecordForm = ({ title, form, children }) => {
  const { requestClose, discardDialog } = useDiscardDialog(form);
  // The field that has an error can be scrolled out of view.
  const isInvalid = form.hasSubmitted && Object.keys(form.errors).length > 0;
  const problem = isInvalid ? 'Not saved yet. Check the marked fields.' : form.failure?.message;

  return (
    <DetailPane
      title={title}
      banner={problem && <Notice severity="error" message={problem} isBanner />}
      isSaving={form.isSaving}
      onSave={form.submit}
      onClose={requestClose}
    >
      {form.isDraftRestored && <Notice message="Your unsaved changes are still here." />}
      {children}
      {discardDialog}
    </DetailPane>
  );
};

export default RecordForm;
