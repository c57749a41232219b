import {
  Button,
  ColourDot,
  DetailPane,
  FormField,
  ListGroup,
  ListRow,
  Notice,
  SegmentedControl,
  Text,
  useFormatter,
} from '@daysheaf/ui';
import { useServices } from '../../context/ServicesContext.js';
import AttendeeList from './AttendeeList.js';
import { describeLeadTime } from './describeLeadTime.js';
import LinkedText from './LinkedText.js';
import { describePeriod, getEventTitle, REPLY_OPTIONS } from '../../shared/occurrenceTexts.js';
import { describeForeignTime } from './timeZones.js';
import { useEventChanges } from './useEventChanges.js';

const EventFacts = ({ details: { occurrence, calendar, fields, recurrenceText } }) => {
  const formatter = useFormatter();
  const foreignTimeText = describeForeignTime(fields.times, formatter);
  const alertTexts = fields.alerts.map(
    (minutes) => describeLeadTime(minutes, formatter) + (minutes === 0 ? '' : ' before'),
  );
  return (
    <ListGroup>
      <ListRow icon="time-outline" {...describePeriod(occurrence, formatter)} />
      {foreignTimeText && <ListRow icon="globe-outline" title={foreignTimeText} />}
      {recurrenceText && <ListRow icon="repeat-outline" title={recurrenceText} />}
      {fields.location !== '' && <ListRow icon="location-outline" title={fields.location} />}
      {alertTexts.length > 0 && (
        <ListRow icon="notifications-outline" title={alertTexts.join('\n')} />
      )}
      <ListRow
        leading={<ColourDot colour={calendar.colour} size={20} />}
        title={calendar.name}
        description={calendar.groupLabel + (calendar.writable ? '' : ' · Read-only')}
      />
    </ListGroup>
  );
};

/** One occurrence with the actions that its source allows. */
const EventDetail = ({ details, onEdit, onClose }) => {
  const { occurrence, fields, attendees, response, meetingUrl } = details;
  const { browser } = useServices();
  const { deleteOccurrence, replyToInvitation, changeDialog } = useEventChanges();
  const actions = [
    details.canEdit && { icon: 'create-outline', label: 'Edit event', onPress: onEdit },
    details.canDelete && {
      icon: 'trash-outline',
      label: 'Delete event',
      onPress: () => deleteOccurrence(details, onClose),
    },
  ];

  return (
    <DetailPane title="Event" actions={actions.filter(Boolean)} onClose={onClose}>
      <Text variant="title" headingLevel={3} selectable>
        {getEventTitle(occurrence)}
      </Text>
      {occurrence.isPending && <Notice message="Your change is waiting to be sent." />}
      {meetingUrl && (
        <Button icon="videocam-outline" label="Join" onPress={() => browser.openUrl(meetingUrl)} />
      )}
      {details.canReply && (
        <FormField label="Your reply">
          <SegmentedControl
            label="Your reply"
            options={REPLY_OPTIONS}
            value={response}
            onChange={(value) => value !== response && replyToInvitation(details, value)}
          />
        </FormField>
      )}
      <EventFacts details={details} />
      {attendees.length > 0 && <AttendeeList attendees={attendees} />}
      {fields.notes !== '' && (
        <FormField label="Notes">
          <LinkedText text={fields.notes} />
        </FormField>
      )}
      {changeDialog}
    </DetailPane>
  );
};

export default EventDetail;
