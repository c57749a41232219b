import { selectGoalSummaries } from '@daysheaf/store';
import { Section, useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import TodayRows from '../../shared/TodayRows.js';
import GoalCard, { LoadingGoalCard } from './GoalCard.js';
import { useAreEntriesLoaded } from './useAreEntriesLoaded.js';

const MAX_ROW_COUNT = 3;

/** @returns {string | null} For example "2 active · 1 achieved". */
export function useGoalsSummary() {
  const { formatNumber, formatCount } = useFormatter();
  const { active, achieved } = useSelector(selectGoalSummaries);
  const isLoaded = useAreEntriesLoaded();
  const goalCount = active.length + achieved.length;
  if (goalCount === 0) return null;
  if (!isLoaded) return formatCount(goalCount, 'goal');
  return Object.entries({ active, achieved })
    .filter(([, { length }]) => length > 0)
    .map(([status, { length }]) => `${formatNumber(length)} ${status}`)
    .join(' · ');
}

/** Its height depends on no entry, so it does not change when they have loaded. */
export const TodayGoalsCard = () => {
  const { active, achieved } = useSelector(selectGoalSummaries);
  const Row = useAreEntriesLoaded() ? GoalCard : LoadingGoalCard;
  const summaries = [...active, ...achieved];
  if (summaries.length === 0) return null;
  return (
    <Section title="Goals">
      <TodayRows
        toolId="goals"
        items={summaries}
        maxRowCount={MAX_ROW_COUNT}
        renderItem={(summary) => <Row key={summary.goal.id} summary={summary} lineCount={1} />}
      />
    </Section>
  );
};
