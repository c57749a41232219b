import { loadMessage, selectIsMailOffline, selectMessageBody } from '@daysheaf/store/mail';
import { useEffect, useEffectEvent } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useIsAccountLoaded } from '../../../shared/loadingState.js';

/**
 * Loads a message's body, and again when the connection returns.
 * @param {{accountId: string, reference: string, folderId: string}} link
 * @param {boolean} [isPainted] While false, a body that is in memory is not loaded again.
 * @returns {{body: object | null, failureReason: string | null, onRetry: () => void}}
 */
export function useMessageBody(link, isPainted = true) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsMailOffline);
  const bodyState = useSelector((state) => selectMessageBody(state, link), shallowEqual);
  const isDue = useIsAccountLoaded() && (isPainted || !bodyState.body);
  const loadBody = () => dispatch(loadMessage(link));
  const handleChange = useEffectEvent(loadBody);
  useEffect(() => {
    if (isDue) handleChange();
  }, [link.reference, isOffline, isDue]);
  return { ...bodyState, onRetry: loadBody };
}
