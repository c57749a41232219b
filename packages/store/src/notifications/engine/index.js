export { answerAlarm, answerNotification, silenceTimer } from './answerNotification.js';
export { reconcileNotifications, showNotification } from './reconcileNotifications.js';
export { refreshInBackground } from './refreshInBackground.js';
export { watchNotifications } from './watchNotifications.js';
