import { SPACING } from '@daysheaf/config';
import { selectSubtasks } from '@daysheaf/store';
import { createStylesHook, IconButton } from '@daysheaf/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import ReorderHandle from '../../../shared/ReorderHandle.js';
import TaskRow from '../TaskRow.js';

/** A `TaskRow` with the list's controls. With `reorderer`, it can be moved. */
const ListedTask = (props) => {
  const { rowKey, offset, isExpanded, reorderer, onSelect, onToggleExpanded, ...rowProps } = props;
  const { task, isNested } = rowProps;
  const styles = useStyles();
  const canExpand = useSelector((state) => !isNested && selectSubtasks(state, task.id).length > 0);
  const reportHeight = ({ nativeEvent }) =>
    reorderer.setRowHeight(rowKey, nativeEvent.layout.height);

  // A view reports its layout only if it mounts with `onLayout`, and a recycled one only if its
  // size changes.
  return (
    <View
      key={reorderer && rowKey}
      onLayout={reorderer && reportHeight}
      style={[isNested && styles.nested, offset && { transform: [{ translateY: offset }] }]}
    >
      <TaskRow {...rowProps} onSelect={() => onSelect(rowKey)}>
        {canExpand && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={`${isExpanded ? 'Hide' : 'Show'} the subtasks of ${task.title}`}
            onPress={() => onToggleExpanded(task.id)}
          />
        )}
        {reorderer && <ReorderHandle rowKey={rowKey} title={task.title} reorderer={reorderer} />}
      </TaskRow>
    </View>
  );
};

const useStyles = createStylesHook((colours) => ({
  nested: {
    marginLeft: SPACING.lg,
    paddingLeft: SPACING.sm,
    borderLeftWidth: 2,
    borderLeftColor: colours.accentFill,
  },
}));

export default memo(ListedTask);
