import {
  clearPendingLink,
  requestNotificationPermission,
  selectClock,
  selectDevicePreference,
  selectDueNotifications,
  selectNotificationStatus,
  setDevicePreference,
} from '@daysheaf/store';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { createLazyComponent } from '../../shared/createLazyComponent.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

const DueNotifications = createLazyComponent(() => import('./DueNotifications.js'), {
  hasFallback: false,
});

const selectRetryKey = (state) =>
  selectDueNotifications(state).length > 0 ? selectClock(state).nowMs : null;

function selectNeedsPrompt(state) {
  const { permission, hasRequests } = selectNotificationStatus(state);
  const hasPrompted = selectDevicePreference(state, HAS_PROMPTED_KEY);
  return hasRequests && permission === 'undetermined' && !hasPrompted;
}

/**
 * Shows due notifications and opens a pressed one's link. A phone asks for permission once, when
 * there first is something to notify of; a browser may ask only after a press.
 */
const NotificationHost = ({ navigation }) => {
  const dispatch = useReportingDispatch();
  const { isInPage } = useServices().notifier;
  const link = useSelector((state) => selectNotificationStatus(state).pendingLink);
  const shouldPrompt = useSelector(selectNeedsPrompt) && !isInPage;
  const retryKey = useSelector(selectRetryKey);

  useEffect(() => {
    if (!link) return;
    const { toolId, noun, id, params } = link;
    const recordRoute = { screen: 'Record', params: { ...params, noun, id }, initial: false };
    navigation.navigate(toolId, noun ? recordRoute : { screen: 'Main', params, pop: true });
    dispatch(clearPendingLink());
  }, [dispatch, link, navigation]);

  useEffect(() => {
    if (!shouldPrompt) return;
    dispatch(requestNotificationPermission()).then(() =>
      dispatch(setDevicePreference(HAS_PROMPTED_KEY, true)),
    );
  }, [dispatch, shouldPrompt]);

  return retryKey !== null && <DueNotifications retryKey={retryKey} />;
};

export default NotificationHost;
