import { Section } from '@daysheaf/ui';
import { shallowEqual, useSelector } from 'react-redux';
import TodayRows from '../../shared/TodayRows.js';
import ReminderRow from './ReminderRow.js';
import { selectImminentReminders } from './reminderSelectors.js';

const MAX_ROW_COUNT = 5;

const RemindersCard = () => {
  const statuses = useSelector(selectImminentReminders, shallowEqual);
  if (statuses.length === 0) return null;
  return (
    <Section title="Reminders" count={statuses.length}>
      <TodayRows
        toolId="reminders"
        items={statuses}
        maxRowCount={MAX_ROW_COUNT}
        renderItem={(status) => <ReminderRow key={status.reminder.id} status={status} />}
      />
    </Section>
  );
};

export default RemindersCard;
