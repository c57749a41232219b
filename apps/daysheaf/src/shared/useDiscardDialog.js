import { Dialog } from '@daysheaf/ui';
import { useState } from 'react';

/**
 * @param {object} form The result of `useDraftForm`.
 * @returns {{requestClose: () => void, discardDialog: object | false}} `requestClose` closes an
 *   unchanged form. For a changed one it opens `discardDialog`, which the caller renders.
 */
export function useDiscardDialog({ isDirty, discardAndClose }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const resumeEditing = () => setIsConfirming(false);
  return {
    requestClose: () => (isDirty ? setIsConfirming(true) : discardAndClose()),
    discardDialog: isConfirming && (
      <Dialog
        title="Discard your changes?"
        message="What you changed here hasn’t been saved."
        actions={[
          { label: 'Keep editing', onPress: resumeEditing },
          { label: 'Discard', variant: 'destructive', onPress: discardAndClose },
        ]}
        onClose={resumeEditing}
      />
    ),
  };
}
