import { selectUserPreference, setUserPreference } from '@daysheaf/store';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useReportingDispatch } from './useReportingDispatch.js';

/**
 * Like `useState`, for unsaved input that must survive a reload, the lock and the paywall.
 * @param {string} draftId Only its first value counts.
 * @returns {[unknown, (draft: unknown) => void]} Setting `undefined` discards the draft.
 */
export function useDraft(draftId) {
  const store = useStore();
  const dispatch = useReportingDispatch();
  const [key] = useState(`draft:${draftId}`);
  const [draft, setDraft] = useState(() => selectUserPreference(store.getState(), key));
  const saveDraft = (value) => {
    setDraft(value);
    dispatch(setUserPreference(key, value));
  };
  return [draft, saveDraft];
}
