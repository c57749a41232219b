import { FormField, Icon, ListGroup, ListRow, useFormatter } from '@daysheaf/ui';
import { useState } from 'react';

const COLLAPSED_ROW_COUNT = 6;
const RESPONSES = {
  accepted: { text: 'Accepted', icon: 'checkmark-circle', tone: 'success' },
  tentative: { text: 'Maybe', icon: 'help-circle', tone: 'warning' },
  declined: { text: 'Declined', icon: 'close-circle', tone: 'error' },
  needsAction: { text: 'No reply yet', icon: 'ellipse-outline', tone: 'textMuted' },
};

const AttendeeRow = ({ attendee: { email, name, response, isOrganiser, isSelf } }) => {
  const { text, icon, tone } = RESPONSES[response];
  const title = isSelf ? 'You' : name || email;
  const details = [isOrganiser ? 'Organiser' : text, !isSelf && title !== email && email];
  return (
    <ListRow
      leading={<Icon name={icon} size={20} tone={tone} />}
      title={title}
      description={details.filter(Boolean).join(' · ')}
    />
  );
};

/** The people of a meeting with their replies, the organiser first. */
const AttendeeList = ({ attendees }) => {
  const { formatNumber } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAttendees = [...attendees]
    .sort((left, right) => right.isOrganiser - left.isOrganiser)
    .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT);
  return (
    <FormField label="People">
      <ListGroup>
        {visibleAttendees.map((attendee, index) => (
          <AttendeeRow key={index} attendee={attendee} />
        ))}
        {visibleAttendees.length < attendees.length && (
          <ListRow
            icon="people-outline"
            tone="accent"
            title={`Show all ${formatNumber(attendees.length)}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </FormField>
  );
};

export default AttendeeList;
