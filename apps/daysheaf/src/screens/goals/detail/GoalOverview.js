import { SPACING } from '@daysheaf/config';
import { scaleAmount } from '@daysheaf/core';
import { layOutGoalChart } from '@daysheaf/core/goals';
import { selectClock } from '@daysheaf/store';
import { Card, SectionHeading, Stack, Text, useFormatter } from '@daysheaf/ui';
import ProgressChart from '@daysheaf/ui/ProgressChart';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { describeTotal, formatAmount } from '../amountTexts.js';
import { describePace } from '../describePace.js';
import GoalMeter from '../GoalMeter.js';
import PaceStatus from '../PaceStatus.js';

/** The top of a goal's page, down to the heading of its entries. */
const GoalOverview = ({ summary }) => {
  const formatter = useFormatter();
  const { goal, entries, percent } = summary;
  const chart = layOutGoalChart(goal, entries, useSelector(selectClock));
  const pace = describePace(summary, formatter);
  const totalText = describeTotal(summary, formatter);
  const firstDateText = formatter.formatDate(chart.firstDate, 'withYear');
  const lastDateText = formatter.formatDate(chart.lastDate, 'withYear');
  return (
    <Stack gap="ms" style={styles.overview}>
      <Stack gap="xs">
        <Text variant="subtitle" headingLevel={3}>
          {goal.title}
        </Text>
        <Text variant="headline">{totalText}</Text>
        <GoalMeter summary={summary} />
      </Stack>
      <Card style={styles.card}>
        <PaceStatus pace={pace} variant="smallLabel" />
        {pace.advice && <Text variant="small">{pace.advice}</Text>}
        <ProgressChart
          chart={chart}
          description={`Progress from ${firstDateText} to ${lastDateText}: ${totalText}. ${pace.status}.`}
          targetLabel={`Target: ${formatAmount(scaleAmount(goal.target), goal.unit, formatter)}`}
          firstLabel={firstDateText}
          lastLabel={chart.lastDate === goal.deadline ? `Deadline: ${lastDateText}` : lastDateText}
          tone={percent === 100 ? 'success' : 'accent'}
        />
      </Card>
      <SectionHeading title="Entries" count={entries.length} />
      {entries.length === 0 && (
        <Text tone="textMuted">Nothing logged yet. Each amount you log appears here.</Text>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  overview: { paddingTop: SPACING.md },
  card: { gap: SPACING.xs, padding: SPACING.ms },
});

export default memo(GoalOverview);
