import {
  selectClock,
  selectIsFullyLoaded,
  selectMailAccounts,
  selectMailSummary,
} from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { createLazyComponent } from '../../shared/createLazyComponent.js';
import { describeUnreadCount } from './mailTexts.js';
import UnreadCard from './UnreadCard.js';
import { MAIL_MESSAGES } from './useOpenMessage.js';

// One chunk holds every screen, because Metro loads what two chunks share before the first paint.
const importMail = () => import('./lazyComponents.js');
const createMailComponent = (exportName, options) =>
  createLazyComponent(importMail, { exportName, ...options });

const MailWork = createMailComponent('MailWork', { hasFallback: false });

const selectUnreadCount = (state) => selectMailSummary(state)?.unreadCount;
const selectHasMailWork = (state) =>
  selectIsFullyLoaded(state) &&
  (selectMailAccounts(state).length > 0 || selectMailSummary(state) !== null);

const MailBackground = () => {
  const { nowMs } = useSelector(selectClock);
  return useSelector(selectHasMailWork) && <MailWork retryKey={nowMs} />;
};

function useUnreadText() {
  return describeUnreadCount(useSelector(selectUnreadCount), useFormatter());
}

/** @type {import('../../context/ToolsContext.js').ToolManifest} */
export const mailManifest = {
  id: 'mail',
  title: 'Mail',
  description: 'All your mail in one inbox',
  icon: 'mail',
  Screen: createMailComponent('MailScreen'),
  Background: MailBackground,
  loadBackgroundThunk: async () => (await importMail()).refreshMailInBackground(),
  useSummary: useUnreadText,
  selectUnreadCount,
  recordTypes: [
    {
      collection: MAIL_MESSAGES,
      noun: 'message',
      Editor: createMailComponent('MessageScreen'),
      isExternal: true,
    },
    {
      collection: 'mailDrafts',
      noun: 'draft',
      Editor: createMailComponent('ComposeScreen'),
      isExternal: true,
    },
  ],
  notificationSettingsRows: [
    { id: 'mail', Row: createMailComponent('NotificationRows', { hasFallback: false }) },
  ],
  todayCards: [
    {
      id: 'unreadMail',
      Card: UnreadCard,
      column: 'schedule',
      orderByFocus: { work: 40, personal: 40, both: 40 },
    },
  ],
};
