import { Dialog, Notice, Stack, Text, useFormatter } from '@daysheaf/ui';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { getEventTitle } from '../../shared/occurrenceTexts.js';

const MAX_SKIPPED_ROW_COUNT = 20;

function describeResult(summary, { formatCount, formatNumber }) {
  const { calendar, eventCount, newEventCount } = summary;
  if (eventCount === 0) return 'That calendar has no events to add.';
  const events = formatCount(eventCount, 'event');
  if (calendar.isNew) return `Added ${events} to “${calendar.name}”.`;
  return `Updated “${calendar.name}” from ${events}, ${formatNumber(newEventCount)} of them new.`;
}

// A file can hold only past or only future events, which the current month would not show.
function getNearestDate({ firstDate, lastDate }, today) {
  if (firstDate && firstDate > today) return firstDate;
  return lastDate && lastDate < today ? lastDate : today;
}

const ImportSummaryDialog = ({ summary, onClose }) => {
  const formatter = useFormatter();
  const { openTool } = useAppNavigation();
  const { skipped, warnings } = summary;
  const hasEvents = summary.eventCount > 0;
  const hiddenCount = skipped.length - MAX_SKIPPED_ROW_COUNT;

  const showEvents = () => {
    onClose();
    openTool('calendar', { month: getNearestDate(summary, formatter.today).slice(0, 7) });
  };

  return (
    <Dialog
      title={hasEvents ? 'Calendar imported' : 'No events added'}
      message={describeResult(summary, formatter)}
      actions={[
        ...(hasEvents ? [{ label: 'Show events', onPress: showEvents }] : []),
        { label: 'Done', onPress: onClose },
      ]}
      onClose={onClose}
    >
      {warnings.map((warning) => (
        <Notice key={warning} severity="warning" message={warning} />
      ))}
      {skipped.length > 0 && (
        <Stack>
          <Text variant="label">{formatter.formatCount(skipped.length, 'item')} left out</Text>
          {skipped.slice(0, MAX_SKIPPED_ROW_COUNT).map((item, index) => (
            <Text key={index} variant="small" tone="textMuted">
              {getEventTitle(item)}: {item.explanation}
            </Text>
          ))}
          {hiddenCount > 0 && (
            <Text variant="small">…and {formatter.formatNumber(hiddenCount)} more.</Text>
          )}
        </Stack>
      )}
    </Dialog>
  );
};

export default ImportSummaryDialog;
