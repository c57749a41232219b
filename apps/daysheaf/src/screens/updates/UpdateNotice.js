import { HOUR_MS, SECOND_MS } from '@daysheaf/config';
import {
  checkForUpdate,
  markVersionAnnounced,
  selectAnnouncedVersion,
  selectClock,
} from '@daysheaf/store';
import { showToast, useIsToastHostIdle } from '@daysheaf/ui';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { runAfterFirstPaint } from '../../shared/runAfterFirstPaint.js';
import { useIsOnline } from '../../shared/useIsOnline.js';
import { useIsScreenVisible } from '../../shared/useIsScreenVisible.js';
import { useUpdate } from './useUpdate.js';

const CHECK_INTERVAL_MS = 6 * HOUR_MS;
const TOAST_DURATION_MS = 15 * SECOND_MS;

const selectIntervalIndex = (state) => Math.floor(selectClock(state).nowMs / CHECK_INTERVAL_MS);

/** Mounted while a version's toast is due. It waits until the toast is seen and replaces no Undo. */
const PendingToast = ({ version, onUpdate }) => {
  const dispatch = useDispatch();
  const { logger } = useServices();
  const isVisible = useIsScreenVisible();
  const canShowToast = useIsToastHostIdle() && isVisible;

  const announceVersion = useEffectEvent(() => {
    showToast({
      message: `Daysheaf ${version} is available.`,
      action: { label: 'Update', onPress: onUpdate },
      isDismissible: true,
      durationMs: TOAST_DURATION_MS,
    });
    dispatch(markVersionAnnounced(version)).catch((error) =>
      logger.warn('announcedVersionNotStored', error),
    );
  });
  useEffect(() => {
    if (canShowToast) announceVersion();
  }, [canShowToast]);
  return null;
};

/** Checks for a newer version at the start, on reconnection and at intervals, and announces it once. */
const UpdateNotice = () => {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const intervalIndex = useSelector(selectIntervalIndex);
  const announcedVersion = useSelector(selectAnnouncedVersion);
  const { version, startUpdate } = useUpdate();

  useEffect(() => {
    if (!isOnline) return undefined;
    return runAfterFirstPaint(() => dispatch(checkForUpdate()));
  }, [dispatch, isOnline, intervalIndex]);

  const isToastDue = version !== undefined && version !== announcedVersion;
  return isToastDue && <PendingToast version={version} onUpdate={startUpdate} />;
};

export default UpdateNotice;
