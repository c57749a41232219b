import { Button, ListGroup, ListRow, Notice, Stack, useFormatter } from '@daysheaf/ui';
import { describeCounts } from './importTexts.js';

/** Offers to undo or keep each import that stopped before its end. */
export const InterruptedImports = ({ session, snapshot: { entries, otherTabImportId } }) => {
  const { formatInstant } = useFormatter();
  return entries
    .filter(({ id, status }) => status !== 'done' && id !== otherTabImportId)
    .map((entry) => {
      const name = `${entry.overview.formats.join(', ')} (${formatInstant(entry.startedAt)})`;
      const message =
        entry.status === 'writing'
          ? `The import from ${name} was interrupted. Choose the same files again to finish it, or undo it.`
          : `Undoing the import from ${name} was interrupted. Undo it again to remove the rest.`;
      return (
        <Stack key={entry.id}>
          <Notice severity="warning" message={message} />
          <Stack direction="wrap">
            <Button variant="secondary" label="Undo import" onPress={() => session.undo(entry)} />
            <Button
              variant="plain"
              label="Keep what’s here"
              onPress={() => session.forget(entry)}
            />
          </Stack>
        </Stack>
      );
    });
};

/** The finished imports of this device, each of which opens its summary. */
export const RecentImports = ({ session, snapshot: { entries } }) => {
  const formatter = useFormatter();
  const doneEntries = entries.filter(({ status }) => status === 'done');
  if (doneEntries.length === 0) return null;
  return (
    <ListGroup title="Recent imports">
      {doneEntries.map((entry) => (
        <ListRow
          key={entry.id}
          icon="time-outline"
          overline={formatter.formatInstant(entry.startedAt)}
          title={entry.overview.formats.join(', ')}
          description={describeCounts(entry.overview.counts, formatter) || 'Updates only'}
          trailingIcon="chevron-forward"
          onPress={() => session.openSummary(entry)}
        />
      ))}
    </ListGroup>
  );
};
