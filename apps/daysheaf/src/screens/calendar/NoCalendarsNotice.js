import { selectCalendarAccounts, selectCalendars } from '@daysheaf/store';
import { Notice } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { useIsAccountLoaded } from '../../shared/loadingState.js';

/** Tells whether the user has a calendar, or an account that is about to give one. */
export const selectHasCalendars = (state) =>
  selectCalendars(state).length > 0 || selectCalendarAccounts(state).length > 0;

/** Invites a user without any calendar to connect one; otherwise renders nothing. */
const NoCalendarsNotice = () => {
  const { openTool } = useAppNavigation();
  const isAccountLoaded = useIsAccountLoaded();
  if (useSelector(selectHasCalendars) || !isAccountLoaded) return null;
  return (
    <Notice
      message="No calendars yet. Connect Google, Outlook or iCloud, or add an event."
      action={{ label: 'Connect', onPress: () => openTool('accounts') }}
      isBanner
    />
  );
};

export default NoCalendarsNotice;
