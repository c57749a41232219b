import { startMailWork } from '@daysheaf/store/mail';
import { showToast } from '@daysheaf/ui';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { selectUnsentCount } from './list/selectUnsentCount.js';

/** Keeps mail current, and announces a failed send on whichever screen is open. */
const MailWork = () => {
  const dispatch = useDispatch();
  const { openTool } = useAppNavigation();
  useEffect(() => dispatch(startMailWork()), [dispatch]);

  const unsentCount = useSelector(selectUnsentCount);
  const announcedCountRef = useRef(0);
  const announceFailure = useEffectEvent(() =>
    showToast({
      message: 'There was a problem sending a message.',
      isError: true,
      action: { label: 'Outbox', onPress: () => openTool('mail', { folder: 'outbox' }) },
    }),
  );
  useEffect(() => {
    if (unsentCount > announcedCountRef.current) announceFailure();
    announcedCountRef.current = unsentCount;
  }, [unsentCount]);
  return null;
};

export default MailWork;
