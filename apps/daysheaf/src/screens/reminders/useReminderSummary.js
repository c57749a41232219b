import { useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { selectReminderGroups } from './reminderSelectors.js';

/** @returns {string | null} How many reminders are due, or else upcoming; null without either. */
export function useReminderSummary() {
  const { formatNumber } = useFormatter();
  const { due, upcoming } = useSelector(selectReminderGroups);
  if (due.length > 0) return `${formatNumber(due.length)} due`;
  return upcoming.length > 0 ? `${formatNumber(upcoming.length)} upcoming` : null;
}
