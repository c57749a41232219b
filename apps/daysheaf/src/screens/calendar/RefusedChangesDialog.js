import { getInstantMs, splitRule } from '@daysheaf/core';
import { discardCommand, retryCommand } from '@daysheaf/store';
import { Button, Dialog, ListGroup, ListRow, Stack, Text, useFormatter } from '@daysheaf/ui';
import { describeProviderFailure } from '../../shared/describeProviderFailure.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import { describeLeadTime } from './describeLeadTime.js';
import { describePeriod, getEventTitle } from '../../shared/occurrenceTexts.js';

const ACTION_TEXTS = {
  create: 'Adding',
  update: 'Changing',
  delete: 'Deleting',
  reply: 'Replying to',
};

function describeTimes({ allDay, start, end }, formatter) {
  const [startMs, endMs] = [start, end].map((time) =>
    allDay ? getInstantMs(time, '00:00', formatter.timeZone) : Date.parse(time),
  );
  const { title, description } = describePeriod({ allDay, startMs, endMs }, formatter);
  return `${title}, ${description}`;
}

const FIELD_TEXTS = {
  title: (title) => ['Title', title],
  times: (times, formatter) => ['When', describeTimes(times, formatter)],
  rule: (rule) => ['Repeat', rule && splitRule(rule).FREQ?.toLowerCase()],
  location: (location) => ['Location', location],
  guests: (guests) => ['Guests', guests.join(', ')],
  alerts: (alerts, formatter) => [
    'Alerts',
    alerts.map((minutes) => describeLeadTime(minutes, formatter)).join(', '),
  ],
  notes: (notes) => ['Notes', notes],
};

/** Lists the fields that have a value, and the empty ones that are in `conflictingFields`. */
function describeFields(fields, conflictingFields, formatter) {
  return Object.keys(FIELD_TEXTS)
    .filter((name) => name in fields)
    .flatMap((name) => {
      const [label, text] = FIELD_TEXTS[name](fields[name], formatter);
      return text || name in conflictingFields ? `${label}: ${text || 'none'}` : [];
    })
    .join('\n');
}

const RefusedChange = ({ command: { id, reason, details, summary } }) => {
  const dispatch = useReportingDispatch();
  const formatter = useFormatter();
  const isConflict = ['conflict', 'textShortened'].includes(reason);
  const current = details?.current ?? {};
  const versions = [
    { overline: 'Yours', title: describeFields(summary.fields, current, formatter) },
    { overline: 'In the calendar now', title: describeFields(current, current, formatter) },
  ].filter(({ title }) => title);

  return (
    <Stack>
      <Text variant="label" headingLevel={3}>
        {ACTION_TEXTS[summary.type]} “{getEventTitle(summary)}”
      </Text>
      <Text variant="small" tone="textMuted">
        {describeProviderFailure(reason)}
      </Text>
      {versions.length > 0 && (
        <ListGroup>
          {versions.map((version) => (
            <ListRow key={version.overline} {...version} />
          ))}
        </ListGroup>
      )}
      <Stack direction="wrap">
        <Button
          variant="plain"
          label={isConflict ? 'Apply anyway' : 'Try again'}
          onPress={() => dispatch(retryCommand({ id, overwrite: isConflict }))}
        />
        <Button
          variant="destructive"
          label="Discard"
          onPress={() => dispatch(discardCommand(id))}
        />
      </Stack>
    </Stack>
  );
};

/** The changes that a source refused, each with its content and cause. */
const RefusedChangesDialog = ({ commands, onClose }) => (
  <Dialog
    title="Unsaved changes"
    actions={[{ label: 'Close', onPress: onClose }]}
    onClose={onClose}
  >
    {commands.map((command) => (
      <RefusedChange key={command.id} command={command} />
    ))}
  </Dialog>
);

export default RefusedChangesDialog;
