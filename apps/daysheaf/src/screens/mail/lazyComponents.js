export { refreshMailInBackground } from '@daysheaf/store/mail';
export { default as ComposeScreen } from './compose/ComposeScreen.js';
export { default as MailScreen } from './list/MailScreen.js';
export { default as MailWork } from './MailWork.js';
export { default as MessageScreen } from './message/MessageScreen.js';
export { default as NotificationRows } from './NotificationRows.js';
