import { LIMITS, SPACING } from '@daysheaf/config';
import { selectHasCurrentRecords, selectIsFullyLoaded } from '@daysheaf/store';
import { ContentColumn, SearchField, StatusMessage, TitleBar, useFormatter } from '@daysheaf/ui';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { useIsAccountLoaded } from '../../../shared/loadingState.js';
import { SelectionTitleBar } from '../../../shared/selectionBars.js';
import QuickAddField from '../quickAdd/QuickAddField.js';
import { useFilterFields } from '../useFilterFields.js';
import BulkActions from './BulkActions.js';
import EmptyTaskList from './EmptyTaskList.js';
import FilterBar from './FilterBar.js';
import FilterSheet from './FilterSheet.js';
import TaskList from './TaskList.js';
import { useTaskFilter } from './useTaskFilter.js';
import { useTaskRows } from './useTaskRows.js';
import { useTaskSelection } from './useTaskSelection.js';

const FilteredQuickAdd = memo(function FilteredQuickAdd() {
  return (
    <QuickAddField
      draftId="tasksQuickAdd"
      placeholder="Add a task"
      defaultFields={useFilterFields()}
    />
  );
});

const TasksTitleBar = ({ remainingCount, selection, onSearch }) => {
  const { formatNumber } = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const { filter, listChoices } = useTaskFilter();
  const isLoaded = useIsAccountLoaded();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (selection.isActive) {
    return (
      <SelectionTitleBar
        selectedCount={selection.selectedTasks.length}
        onSelectAll={selection.selectAll}
        onEnd={selection.endSelection}
      />
    );
  }
  const openNewTask = () => openRecordEditor({ collection: 'tasks' });
  return (
    <>
      <TitleBar
        title={filter.listId ? listChoices.find(({ id }) => id === filter.listId).name : 'Tasks'}
        subtitle={isLoaded ? `${formatNumber(remainingCount)} remaining` : undefined}
        actions={[
          { icon: 'search', label: 'Search', onPress: onSearch },
          {
            icon: 'funnel-outline',
            label: 'Lists and filters',
            onPress: () => setIsSheetOpen(true),
          },
          { icon: 'checkbox-outline', label: 'Select tasks', onPress: selection.startSelection },
          { icon: 'add', label: 'New task', isPrimary: true, onPress: openNewTask },
        ]}
      />
      {isSheetOpen && <FilterSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

/** The bulk actions, the search field or quick add. They share one slot, so that no row moves. */
const Toolbar = ({ selection, searchText, onChangeSearchText }) => {
  if (selection.isActive) {
    return <BulkActions tasks={selection.selectedTasks} onEnd={selection.endSelection} />;
  }
  if (searchText === null) return <FilteredQuickAdd />;
  return (
    <SearchField
      label="Search tasks"
      value={searchText}
      autoFocus={searchText === ''}
      maxLength={LIMITS.taskQueryLength}
      onChangeText={onChangeSearchText}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onChangeSearchText(null)}
      onClear={() => onChangeSearchText(null)}
    />
  );
};

const TasksScreen = () => {
  const isFullyLoaded = useSelector(selectIsFullyLoaded);
  const areOpenTasksLoaded = useSelector((state) => selectHasCurrentRecords(state, 'tasks'));
  const [searchText, setSearchText] = useState(null);
  const query = searchText?.trim() ?? '';
  const viewKey = JSON.stringify([useTaskFilter().filter, query]);
  const { rows, remainingCount, expandedIds, toggleExpanded } = useTaskRows(query);
  const selection = useTaskSelection(rows, viewKey);

  const renderContent = () => {
    if (!(rows.length > 1 ? areOpenTasksLoaded : isFullyLoaded)) return <StatusMessage />;
    if (rows.length === 1) return <EmptyTaskList query={query} />;
    return (
      <TaskList {...{ rows, viewKey, selection, expandedIds }} onToggleExpanded={toggleExpanded} />
    );
  };

  return (
    <>
      <TasksTitleBar
        remainingCount={remainingCount}
        selection={selection}
        onSearch={() => setSearchText(searchText === null ? '' : null)}
      />
      <ContentColumn style={styles.toolbar}>
        <Toolbar selection={selection} searchText={searchText} onChangeSearchText={setSearchText} />
      </ContentColumn>
      <FilterBar />
      {renderContent()}
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    minHeight: 78,
    justifyContent: 'center',
    padding: SPACING.md,
    paddingBottom: SPACING.ms,
  },
});

export default TasksScreen;
