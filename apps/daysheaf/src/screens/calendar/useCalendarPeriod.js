import { getAdjacentDate, getPeriod, isShowableDate, VIEWS } from '@daysheaf/core/calendarLayout';
import { selectDevicePreference, setDevicePreference } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

const PREFERENCE_KEY = 'calendarView';
// Setting route parameters renders every navigator, and Safari limits history updates.
const URL_UPDATE_DELAY_MS = 100;

/** A null `date` means today, also after midnight. */
function readSelection(params, lastView) {
  const monthStart = `${params?.month}-01`;
  const views = [params?.view, isShowableDate(monthStart) && 'agenda', lastView, 'week'];
  return {
    params,
    view: views.find((view) => VIEWS.includes(view)),
    date: [params?.date, monthStart].find(isShowableDate) ?? null,
    isInUrl: true,
  };
}

/**
 * Holds the period on screen. It follows the `view`, `date` and `month` route parameters, and the
 * user's changes reach the route after they are shown.
 * @returns {{period: object, showPeriod: (changes: {view?: string, date?: string}) => void,
 *   stepPeriod: (direction: 1 | -1) => void}}
 */
export function useCalendarPeriod({ params }, navigation) {
  const dispatch = useReportingDispatch();
  const { today, firstWeekday, timeZone } = useFormatter();
  const lastView = useSelector((state) => selectDevicePreference(state, PREFERENCE_KEY));
  const [selection, setSelection] = useState(() => readSelection(params, lastView));
  if (selection.params !== params) setSelection(readSelection(params, lastView));
  const { view } = selection;
  const date = selection.date ?? today;

  const saveSelection = useEffectEvent(() => {
    navigation.setParams({ view, date, month: undefined });
    if (view !== lastView) dispatch(setDevicePreference(PREFERENCE_KEY, view));
  });
  useEffect(() => {
    if (selection.isInUrl) return undefined;
    const timer = setTimeout(() => saveSelection(), URL_UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [selection]);

  const period = useMemo(
    () => getPeriod({ view, date, firstWeekday, timeZone }),
    [view, date, firstWeekday, timeZone],
  );
  const actions = useMemo(
    () => ({
      showPeriod: (changes) =>
        setSelection((current) => ({ ...current, ...changes, isInUrl: false })),
      stepPeriod: (direction) =>
        setSelection((current) => ({
          ...current,
          date: getAdjacentDate({ view: current.view, date: current.date ?? today }, direction),
          isInUrl: false,
        })),
    }),
    [today],
  );
  return { period, ...actions };
}
