import { DetailPane, Dialog, Notice } from '@daysheaf/ui';
import { useState } from 'react';

/** The frame of an editor. `form` is the result of `useRecordForm`. */
const RecordForm = ({ title, form, children }) => {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const resumeEditing = () => setIsConfirmingDiscard(false);
  const handleClose = () => (form.isDirty ? setIsConfirmingDiscard(true) : form.discardAndClose());
  // The field that has an error can be scrolled out of view.
  const isInvalid = form.hasSubmitted && Object.keys(form.errors).length > 0;
  const problem = isInvalid ? 'Not saved yet. Check the marked fields.' : form.failure?.message;

  return (
    <DetailPane
      title={title}
      banner={problem && <Notice severity="error" message={problem} isBanner />}
      isSaving={form.isSaving}
      onSave={form.submit}
      onClose={handleClose}
    >
      {form.isDraftRestored && <Notice message="Your unsaved changes are still here." />}
      {children}
      {isConfirmingDiscard && (
        <Dialog
          title="Discard your changes?"
          message="What you changed here hasn’t been saved."
          actions={[
            { label: 'Keep editing', onPress: resumeEditing },
            { label: 'Discard', variant: 'destructive', onPress: form.discardAndClose },
          ]}
          onClose={resumeEditing}
        />
      )}
    </DetailPane>
  );
};

export default RecordForm;
