import { selectGoalSummaries } from '@daysheaf/store';
import { Button, SectionHeading, StatusMessage, TitleBar, useFormatter } from '@daysheaf/ui';
import VirtualList from '@daysheaf/ui/VirtualList';
import { memo, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { describePace } from '../describePace.js';
import GoalCard from '../GoalCard.js';
import PaceStatus from '../PaceStatus.js';
import { useGoalsSummary } from '../todayCards.js';
import { useAreEntriesLoaded } from '../useAreEntriesLoaded.js';

const SECTION_TITLES = { active: 'Active', achieved: 'Achieved', archived: 'Archived' };

const GoalRow = memo(function GoalRow({ summary }) {
  return (
    <GoalCard summary={summary}>
      <PaceStatus pace={describePace(summary, useFormatter())} />
    </GoalCard>
  );
});

const renderRow = ({ summary, heading }) =>
  summary ? <GoalRow summary={summary} /> : <SectionHeading {...heading} />;

function useRows() {
  const summariesByStatus = useSelector(selectGoalSummaries);
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  return useMemo(() => {
    const archiveAction = {
      label: isArchiveShown ? 'Hide' : 'Show',
      onPress: () => setIsArchiveShown(!isArchiveShown),
    };
    return Object.entries(summariesByStatus).flatMap(([status, summaries]) => {
      if (summaries.length === 0) return [];
      const action = status === 'archived' ? archiveAction : undefined;
      const heading = { title: SECTION_TITLES[status], count: summaries.length, action };
      const shownSummaries = action && !isArchiveShown ? [] : summaries;
      return [
        { key: `section:${status}`, type: 'heading', heading },
        ...shownSummaries.map((summary) => ({ key: summary.goal.id, type: 'goal', summary })),
      ];
    });
  }, [summariesByStatus, isArchiveShown]);
}

const GoalList = ({ onCreate }) => {
  const rows = useRows();
  if (!useAreEntriesLoaded()) return <StatusMessage title="Fetching your goals" />;
  if (rows.length > 0) {
    return <VirtualList rows={rows} renderRow={renderRow} estimatedRowHeight={128} />;
  }
  return (
    <StatusMessage
      icon="flag-outline"
      title="No goals yet"
      description="Set a target, such as 24 books or 500 km, and log your progress towards it."
    >
      <Button label="Set a goal" onPress={onCreate} />
    </StatusMessage>
  );
};

const GoalsScreen = () => {
  const { openRecordEditor } = useAppNavigation();
  const openNewGoal = () => openRecordEditor({ collection: 'goals' });
  return (
    <>
      <TitleBar
        title="Goals"
        subtitle={useGoalsSummary()}
        actions={[{ icon: 'add', label: 'New goal', isPrimary: true, onPress: openNewGoal }]}
      />
      <GoalList onCreate={openNewGoal} />
    </>
  );
};

export default GoalsScreen;
