import { SPACING } from '@daysheaf/config';
import { Button, ChoiceStrip, ContentColumn, StatusMessage, TitleBar } from '@daysheaf/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { useIsAccountLoaded } from '../../../shared/loadingState.js';
import { selectReminderGroups } from '../reminderSelectors.js';
import { useReminderSummary } from '../useReminderSummary.js';
import ReminderNotices from './ReminderNotices.js';
import ReminderList from './ReminderList.js';

const VIEWS = {
  all: {
    label: 'All',
    sectionIds: ['upcoming', 'paused', 'past'],
    emptyTitle: 'No reminders yet',
    emptyDescription: 'Get a notification at the right time, once or on repeat.',
  },
  due: {
    label: 'Due',
    sectionIds: ['due'],
    emptyTitle: 'Nothing is due',
    emptyDescription: 'A reminder that has gone off waits here until you tick it.',
  },
  past: {
    label: 'Past',
    sectionIds: ['past'],
    emptyTitle: 'No past reminders',
    emptyDescription: 'One that doesn’t repeat moves here once it has gone off.',
  },
};
const VIEW_OPTIONS = Object.entries(VIEWS).map(([value, { label }]) => ({ value, label }));

const RemindersScreen = () => {
  const { openRecordEditor } = useAppNavigation();
  const groups = useSelector(selectReminderGroups);
  const isLoaded = useIsAccountLoaded();
  const summary = useReminderSummary();
  const [chosenViewId, setViewId] = useState('all');
  const hasRows = (id) => VIEWS[id].sectionIds.some((sectionId) => groups[sectionId].length > 0);
  const viewId = hasRows('all') ? chosenViewId : 'all';
  const { sectionIds, emptyTitle, emptyDescription } = VIEWS[viewId];
  const openNewReminder = () => {
    setViewId('all');
    openRecordEditor({ collection: 'reminders' });
  };

  const renderContent = () => {
    if (hasRows(viewId)) return <ReminderList groups={groups} sectionIds={sectionIds} />;
    if (!isLoaded) return <StatusMessage title="Fetching your reminders" />;
    return (
      <>
        <ContentColumn style={styles.inset}>
          <ReminderNotices />
        </ContentColumn>
        <StatusMessage
          icon="notifications-outline"
          title={emptyTitle}
          description={emptyDescription}
        >
          <Button variant="secondary" label="Add a reminder" onPress={openNewReminder} />
        </StatusMessage>
      </>
    );
  };

  return (
    <>
      <TitleBar
        title="Reminders"
        subtitle={summary}
        actions={[
          { icon: 'add', label: 'New reminder', isPrimary: true, onPress: openNewReminder },
        ]}
      />
      {hasRows('all') && (
        <ContentColumn style={styles.inset}>
          <ChoiceStrip label="Show" options={VIEW_OPTIONS} value={viewId} onChange={setViewId} />
        </ContentColumn>
      )}
      {renderContent()}
    </>
  );
};

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACING.md } });

export default RemindersScreen;
