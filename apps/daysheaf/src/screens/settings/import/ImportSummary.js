import { Button, ListGroup, ListRow, ScrollPage, Stack, useFormatter } from '@daysheaf/ui';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import ImportOverview from './ImportOverview.js';
import RemarkGroups from './RemarkGroups.js';

// A file can hold only past or only future events, which the current month would not show.
function getNearestMonth(eventDates, today) {
  const { firstDate, lastDate } = eventDates ?? {};
  if (firstDate > today) return firstDate.slice(0, 7);
  return (lastDate && lastDate < today ? lastDate : today).slice(0, 7);
}

function listLinks({ counts, updatedCounts, existingCounts, eventDates }, today) {
  const params = { month: getNearestMonth(eventDates, today) };
  return [
    { kind: 'tasks', toolId: 'tasks', icon: 'checkmark-circle-outline' },
    { kind: 'notes', toolId: 'notes', icon: 'document-text-outline' },
    { kind: 'events', toolId: 'calendar', icon: 'calendar-outline', params },
  ].filter(({ kind }) => counts[kind] + updatedCounts[kind] + existingCounts[kind] > 0);
}

/** What an import did and left out, with Undo. */
const ImportSummary = ({ session, snapshot: { summary } }) => {
  const { formatInstant, today } = useFormatter();
  const { openTool } = useAppNavigation();
  const { overview, remarks, entry } = summary;
  const links = listLinks(overview, today);
  const noun = overview.isRestore ? 'Restore' : 'Import';

  return (
    <ScrollPage>
      <ImportOverview
        title={entry ? `${noun} complete` : 'Nothing new to import'}
        subtitle={entry && formatInstant(entry.startedAt)}
        overview={overview}
        remarks={remarks}
        isDone
      />
      {links.length > 0 && (
        <ListGroup>
          {links.map(({ kind, toolId, icon, params }) => (
            <ListRow
              key={kind}
              icon={icon}
              title={`Show ${kind}`}
              tone="accent"
              trailingIcon="chevron-forward"
              onPress={() => openTool(toolId, params)}
            />
          ))}
        </ListGroup>
      )}
      <Stack direction="wrap">
        <Button label="Done" onPress={() => session.close()} />
        {entry && (
          <Button
            variant="destructive"
            icon="arrow-undo-outline"
            label={`Undo ${noun.toLowerCase()}`}
            onPress={() => session.undo(entry)}
          />
        )}
      </Stack>
      <RemarkGroups title="Skipped" remarks={remarks.skipped} />
      <RemarkGroups title="Not carried over" remarks={remarks.omissions} />
      <RemarkGroups title="Worth checking" remarks={remarks.inferences} />
    </ScrollPage>
  );
};

export default ImportSummary;
