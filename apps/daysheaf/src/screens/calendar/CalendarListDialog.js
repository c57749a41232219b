import { updateRecord } from '@daysheaf/store';
import { ColourDot, Dialog, ListGroup, ListRow, Toggle } from '@daysheaf/ui';
import { useAppNavigation } from '../../context/useAppNavigation.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

/** Shows or hides each calendar and opens its editor. */
const CalendarListDialog = ({ calendars, onClose }) => {
  const dispatch = useReportingDispatch();
  const { openRecordEditor } = useAppNavigation();
  const sortedCalendars = [...calendars].sort((left, right) => left.name.localeCompare(right.name));

  const editCalendar = (id) => {
    onClose();
    openRecordEditor({ collection: 'calendars', id });
  };
  const setVisible = (id, visible) =>
    dispatch(updateRecord({ collection: 'calendars', id, changes: { visible } }));

  return (
    <Dialog title="Calendars" actions={[{ label: 'Done', onPress: onClose }]} onClose={onClose}>
      <ListGroup>
        {sortedCalendars.map(({ id, name, colour, visible }) => (
          <ListRow
            key={id}
            leading={<ColourDot colour={colour} />}
            title={name}
            aria-label={`Edit ${name}`}
            trailingIcon="create-outline"
            onPress={() => editCalendar(id)}
            accessory={
              <Toggle
                label={`Show ${name}`}
                isOn={visible}
                onChange={(isOn) => setVisible(id, isOn)}
              />
            }
          />
        ))}
      </ListGroup>
    </Dialog>
  );
};

export default CalendarListDialog;
