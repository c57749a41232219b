import { loadMessage, selectIsMailOffline, selectMessageBody } from '@daysheaf/store/mail';
import { useEffect, useEffectEvent } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useIsAccountLoaded } from '../../../shared/loadingState.js';

/**
 * Loads a message's body, and again when the connection returns.
 * @param {{accountId: string, reference: string, folderId: string}} link
 * @returns {{body: object | null, failureReason: string | null, onRetry: () => void}}
 */
export function useMessageBody(link) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsMailOffline);
  const isAccountLoaded = useIsAccountLoaded();
  const loadBody = () => dispatch(loadMessage(link));
  const handleChange = useEffectEvent(loadBody);
  useEffect(() => {
    if (isAccountLoaded) handleChange();
  }, [isOffline, isAccountLoaded]);
  const bodyState = useSelector((state) => selectMessageBody(state, link), shallowEqual);
  return { ...bodyState, onRetry: loadBody };
}
