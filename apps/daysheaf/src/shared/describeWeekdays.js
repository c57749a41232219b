const NAMED_SETS = { 1234567: 'Every day', 12345: 'Weekdays', 67: 'Weekends' };

/**
 * @param {{firstWeekday: number, formatDate: Function}} formatter
 * @returns {{weekday: number, name: string, shortName: string}[]} The week in the user's order.
 */
export function listWeekdays({ firstWeekday, formatDate }) {
  return Array.from({ length: 7 }, (_, index) => {
    const weekday = ((firstWeekday - 1 + index) % 7) + 1;
    // 1 January 2024 was a Monday.
    const date = `2024-01-0${weekday}`;
    return {
      weekday,
      name: formatDate(date, 'weekday'),
      shortName: formatDate(date, 'weekdayShort'),
    };
  });
}

/**
 * @param {number[]} weekdays 1 (Monday) to 7 (Sunday).
 * @param {object} formatter
 * @returns {string} For example `Weekdays` or `Mon, Wed`.
 */
export function describeWeekdays(weekdays, formatter) {
  return (
    NAMED_SETS[[...weekdays].sort().join('')] ??
    listWeekdays(formatter)
      .filter(({ weekday }) => weekdays.includes(weekday))
      .map(({ shortName }) => shortName)
      .join(', ')
  );
}
