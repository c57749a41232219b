import { ProgressMeter, useFormatter } from '@daysheaf/ui';

/** The progress bar of a `GoalSummary`. */
const GoalMeter = ({ summary: { goal, percent } }) => (
  <ProgressMeter
    label={`${useFormatter().formatNumber(percent)}%`}
    accessibleName={`Progress of ${goal.title}`}
    tone={percent === 100 ? 'success' : 'accent'}
    value={percent}
    total={100}
  />
);

export default GoalMeter;
