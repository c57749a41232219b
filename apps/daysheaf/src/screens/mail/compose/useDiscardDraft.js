import { discardDraft } from '@daysheaf/store/mail';
import { showToast } from '@daysheaf/ui';
import { useDispatch } from 'react-redux';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';

/** @returns {(id: string) => Promise<void>} Discards a draft and offers Undo. */
export function useDiscardDraft() {
  const dispatch = useDispatch();
  const dispatchReporting = useReportingDispatch();
  return async (id) => {
    const { undoThunk } = await dispatch(discardDraft(id));
    const restoreDraft = async () =>
      (await dispatchReporting(undoThunk)) && showToast({ message: 'Saved to Drafts' });
    showToast({ message: 'Draft discarded', action: { label: 'Undo', onPress: restoreDraft } });
  };
}
