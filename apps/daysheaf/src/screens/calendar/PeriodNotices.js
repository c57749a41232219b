import { loadCalendarRange, selectOccurrenceReader } from '@daysheaf/store';
import { Notice } from '@daysheaf/ui';
import { memo, useLayoutEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsFirstSyncRunning } from '../../shared/loadingState.js';
import CalendarNotices from './CalendarNotices.js';
import IncompleteSeriesNotice from './IncompleteSeriesNotice.js';
import NoCalendarsNotice from './NoCalendarsNotice.js';

/** Loads the events of `range` from every source, and says why any are missing. */
const PeriodNotices = ({ range }) => {
  const dispatch = useDispatch();
  const { incompleteEventIds } = useSelector(selectOccurrenceReader)(range);
  const isFirstSyncRunning = useIsFirstSyncRunning();
  // Until it is requested, a range counts as not loaded, and that warning must not be painted.
  useLayoutEffect(() => {
    dispatch(loadCalendarRange(range));
  }, [dispatch, range]);

  if (isFirstSyncRunning) return <Notice isBanner message="Fetching your events" />;
  return (
    <>
      <CalendarNotices range={range} />
      <NoCalendarsNotice />
      <IncompleteSeriesNotice eventIds={incompleteEventIds} />
    </>
  );
};

export default memo(PeriodNotices);
