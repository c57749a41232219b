import { getGoalPace } from '@daysheaf/core/goals';
import { formatAmount } from './amountTexts.js';

const UNMARKED = { tone: 'textMuted' };

/**
 * @param {object} summary A `GoalSummary`.
 * @param {object} formatter
 * @returns {{icon: string, tone: string, status: string, advice?: string}} `status` has a few words
 *   for a card, and `advice` is a sentence.
 */
export function describePace({ goal, total }, formatter) {
  const { today, formatCount, formatDate } = formatter;
  const pace = getGoalPace(goal, total, today);
  const format = (amount) => formatAmount(amount, goal.unit, formatter);
  const formatRate = ({ amount, period }) => `${format(amount)} a ${period}`;
  const formatDay = (date) => formatDate(date, 'withYear');
  const remaining = format(pace.remaining);

  if (goal.archived) {
    const status = pace.phase === 'achieved' ? 'Archived · Achieved' : 'Archived';
    return { ...UNMARKED, icon: 'archive-outline', status };
  }
  if (pace.phase === 'achieved') {
    return { icon: 'checkmark-circle', tone: 'success', status: 'Achieved' };
  }
  if (pace.phase === 'open') {
    const forecast =
      pace.forecastDate && `, which gets you there by ${formatDay(pace.forecastDate)}`;
    return {
      ...UNMARKED,
      icon: 'flag-outline',
      status: `${remaining} to go`,
      advice: pace.averageRate
        ? `You average ${formatRate(pace.averageRate)}${forecast ?? ''}.`
        : 'Add a deadline to see the pace you need.',
    };
  }
  if (pace.phase === 'overdue') {
    return {
      icon: 'alert-circle-outline',
      tone: 'error',
      status: `${formatCount(pace.dayCount, 'day')} overdue`,
      advice: `${remaining} to go. The deadline was ${formatDay(goal.deadline)}; edit the goal to set a new one.`,
    };
  }
  if (goal.deadline === today) {
    const advice = `${remaining} more today reaches the target.`;
    return { icon: 'time-outline', tone: 'warning', status: 'Due today', advice };
  }

  const advice = `You need ${formatRate(pace.neededRate)} to finish by ${formatDay(goal.deadline)}.`;
  if (pace.phase === 'notStarted') {
    const status = `Starts ${formatDay(goal.startDate)}`;
    return { ...UNMARKED, icon: 'calendar-outline', status, advice };
  }
  const describeLead = (icon, tone, text) => ({
    ...{ icon, tone, advice },
    status: `${text} · ${formatCount(pace.dayCount, 'day')} left`,
  });
  if (pace.lead > 0n) return describeLead('trending-up', 'success', `${format(pace.lead)} ahead`);
  if (pace.lead < 0n)
    return describeLead('trending-down', 'warning', `${format(-pace.lead)} behind`);
  return describeLead('checkmark', 'textMuted', 'On track');
}
