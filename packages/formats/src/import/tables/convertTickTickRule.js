import { joinRule, splitRule } from '@daysheaf/core';

const WORKDAY_CODES = 'MO,TU,WE,TH,FR';

/**
 * Expresses TickTick's additions to an RRULE in standard parts.
 * @param {string} text A cell of the Repeat column.
 * @returns {{rule: string, isExact: boolean} | null} `isExact` is false if an addition, such as
 *   skipping holidays, is dropped. Null for lunar repeats, lists of dates and the forgetting curve.
 */
export function convertTickTickRule(text) {
  const ruleText = text.toUpperCase().replace(/^RRULE:/, '');
  if (ruleText.includes(':')) return null;
  const { TT_SKIP = '', TT_WORKDAY, ...otherParts } = splitRule(ruleText);
  const entries = Object.entries(otherParts);
  const parts = Object.fromEntries(entries.filter(([name]) => !name.startsWith('TT_')));
  const skippedDays = new Set(TT_SKIP.split(',').filter(Boolean));
  if (TT_WORKDAY) {
    delete parts.BYMONTHDAY;
    Object.assign(parts, { BYDAY: WORKDAY_CODES, BYSETPOS: TT_WORKDAY });
  }
  if (
    parts.FREQ === 'DAILY' &&
    Number(parts.INTERVAL ?? 1) === 1 &&
    skippedDays.delete('WEEKEND')
  ) {
    Object.assign(parts, { FREQ: 'WEEKLY', BYDAY: WORKDAY_CODES });
  }
  const hasOtherAddition = entries.some(([name]) => name.startsWith('TT_'));
  return { rule: joinRule(parts), isExact: skippedDays.size === 0 && !hasOtherAddition };
}
