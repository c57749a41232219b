import { SectionHeading } from '@daysheaf/ui';
import VirtualList from '@daysheaf/ui/VirtualList';
import { useMemo } from 'react';
import ReminderRow from '../ReminderRow.js';
import ReminderNotices from './ReminderNotices.js';

const SECTION_HEADINGS = {
  due: { title: 'Due', tone: 'error' },
  upcoming: { title: 'Upcoming' },
  paused: { title: 'Paused' },
  past: { title: 'Past' },
};

function listSectionRows(sectionId, statuses) {
  if (statuses.length === 0) return [];
  return [{ key: `heading:${sectionId}`, type: 'heading', sectionId, statuses }].concat(
    statuses.map((status) => ({ key: status.reminder.id, type: 'reminder', status })),
  );
}

function renderRow({ type, sectionId, statuses, status }) {
  if (type === 'notices') return <ReminderNotices />;
  if (type === 'reminder') return <ReminderRow status={status} />;
  return <SectionHeading {...SECTION_HEADINGS[sectionId]} count={statuses.length} />;
}

/** The lists of `groupReminders` that `sectionIds` names. The notices scroll away with them. */
const ReminderList = ({ groups, sectionIds }) => {
  const rows = useMemo(
    () =>
      [{ key: 'notices:', type: 'notices' }].concat(
        ...sectionIds.map((sectionId) => listSectionRows(sectionId, groups[sectionId])),
      ),
    [groups, sectionIds],
  );
  return <VirtualList rows={rows} renderRow={renderRow} contentKey={sectionIds.join()} />;
};

export default ReminderList;
