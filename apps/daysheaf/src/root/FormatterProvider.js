import { createFormatter, getLocalDate, resolveLocaleSettings } from '@daysheaf/core';
import { selectClock, selectProfile } from '@daysheaf/store';
import { FormatterContext } from '@daysheaf/ui';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext.js';

/** Supplies a formatter that follows the profile and the device's locale, zone and date. */
const FormatterProvider = ({ children }) => {
  const { nowMs, timeZone } = useSelector(selectClock);
  const { languageTag, firstWeekday, uses24HourClock } = resolveLocaleSettings(
    useServices().locale.getSettings(),
    useSelector(selectProfile),
  );
  const today = getLocalDate(nowMs, timeZone);
  const formatter = useMemo(
    () => createFormatter({ languageTag, firstWeekday, uses24HourClock, timeZone, today }),
    [languageTag, firstWeekday, uses24HourClock, timeZone, today],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
};

export default FormatterProvider;
