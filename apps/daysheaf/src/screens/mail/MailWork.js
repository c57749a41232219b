import { selectOutbox, startMailWork } from '@daysheaf/store/mail';
import { showToast } from '@daysheaf/ui';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { describeSendFailure } from './compose/sendTexts.js';

/** Keeps mail current, and announces a failed send on whichever screen is open. */
const MailWork = () => {
  const dispatch = useDispatch();
  const { openTool } = useAppNavigation();
  useEffect(() => dispatch(startMailWork()), [dispatch]);

  const outbox = useSelector(selectOutbox);
  const announcedIdsRef = useRef(new Set());
  useEffect(() => {
    for (const { commandId, failure } of outbox) {
      if (!failure || announcedIdsRef.current.has(commandId)) continue;
      announcedIdsRef.current.add(commandId);
      const action = { label: 'Outbox', onPress: () => openTool('mail', { folder: 'outbox' }) };
      showToast({ message: describeSendFailure(failure), isError: true, action });
    }
  }, [outbox, openTool]);
  return null;
};

export default MailWork;
