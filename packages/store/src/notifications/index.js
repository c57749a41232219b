export {
  selectCurrentRing,
  selectDueNotifications,
  selectHasPhone,
  selectIsOnPhone,
  selectNotificationSettings,
  selectNotificationStatus,
  selectRings,
  selectSnooze,
} from './notificationSelectors.js';
export {
  answerAlarm,
  answerNotification,
  changeNotificationSettings,
  clearPendingLink,
  clearTimerNotification,
  dismissDueNotifications,
  reconcileNotifications,
  registerNotificationHandlers,
  requestNotificationPermission,
  setTimerNotification,
  showNotification,
  startTestRing,
} from './notificationThunks.js';
