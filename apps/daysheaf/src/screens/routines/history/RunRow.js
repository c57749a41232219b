import { SECOND_MS } from '@daysheaf/config';
import { formatSeconds, isRunOpen } from '@daysheaf/core';
import { summariseRun } from '@daysheaf/core/runProgress';
import { selectClock } from '@daysheaf/store';
import { Icon, ListRow, useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { RUN_OUTCOMES } from '../runOutcomes.js';

/** A run under the date for which it counts. It opens the Run screen. */
const RunRow = ({ run, showsName }) => {
  const { formatRelativeDate, formatTime } = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const isOpen = useSelector((state) => isRunOpen(run, selectClock(state)));
  const { outcome, doneCount, steps } = summariseRun(run);
  const { title: outcomeText, icon, tone = 'textMuted' } = RUN_OUTCOMES[outcome];
  const title = formatRelativeDate(run.date);
  const description = [
    formatTime(run.startedAt),
    outcome !== 'complete' && (isOpen ? 'In progress' : outcomeText),
    `${doneCount} of ${steps.length} done`,
    run.finishedAt !== null && formatSeconds(Math.floor(run.elapsedMs / SECOND_MS)),
  ]
    .filter(Boolean)
    .join(' · ');
  const overline = showsName ? run.name : undefined;
  return (
    <ListRow
      {...{ overline, title, description }}
      leading={<Icon name={icon} tone={tone} />}
      trailingIcon="chevron-forward"
      aria-label={[overline, title, description].filter(Boolean).join(', ')}
      onPress={() => openRecordEditor({ collection: 'routineRuns', id: run.id, isNested: true })}
    />
  );
};

export default RunRow;
