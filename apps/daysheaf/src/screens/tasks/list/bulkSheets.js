import { getPresetDates } from '@daysheaf/core';
import { selectTaskLists } from '@daysheaf/store';
import { ChoiceSheet, ColourDot, DateRow, ListGroup, useFormatter } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { INBOX } from '../taskTexts.js';

const DATE_PRESETS = [
  { id: 'today', icon: 'today-outline', label: 'Today' },
  { id: 'tomorrow', icon: 'sunny-outline', label: 'Tomorrow' },
  { id: 'weekend', icon: 'cafe-outline', label: 'The weekend' },
  { id: 'nextWeek', icon: 'briefcase-outline', label: 'Next week' },
];

/** Passes a date for `tasks`, or null for none, to `onChoose`. */
export const RescheduleSheet = ({ tasks, onChoose, onClose }) => {
  const { today, formatDate } = useFormatter();
  const dates = getPresetDates(today);
  const choices = [
    ...DATE_PRESETS.map(({ id, ...choice }) => ({
      ...choice,
      description: formatDate(dates[id], 'short'),
      onPress: () => onChoose(dates[id]),
    })),
    {
      icon: 'remove-circle-outline',
      label: 'No date',
      description: tasks.some(({ repeat }) => repeat) ? 'Also ends the repeats' : undefined,
      onPress: () => onChoose(null),
    },
  ];
  return (
    <ChoiceSheet title="Reschedule" choices={choices} onClose={onClose}>
      <ListGroup>
        <DateRow
          icon="calendar-outline"
          label="Date"
          value={null}
          valueText="Another date"
          onChange={onChoose}
        />
      </ListGroup>
    </ChoiceSheet>
  );
};

/** Passes a list to `onChoose`. */
export const MoveSheet = ({ onChoose, onClose }) => {
  const { openRecordEditor } = useAppNavigation();
  const choices = [
    { icon: 'file-tray-outline', label: INBOX.name, onPress: () => onChoose(INBOX) },
    ...useSelector(selectTaskLists).map((list) => ({
      leading: <ColourDot colour={list.colour} size={20} />,
      label: list.name,
      onPress: () => onChoose(list),
    })),
    {
      icon: 'add',
      label: 'New list',
      tone: 'accent',
      onPress: () => openRecordEditor({ collection: 'taskLists' }),
    },
  ];
  return <ChoiceSheet title="Move to" choices={choices} onClose={onClose} />;
};
