import { SPACING } from '@daysheaf/config';
import { moveTool, togglePinnedTool } from '@daysheaf/core';
import { selectProfile } from '@daysheaf/store';
import { BottomSheet, Button, Notice, Stack, Text } from '@daysheaf/ui';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { describeFailure } from '../../shared/describeFailure.js';
import { useListReordering } from '../../shared/useListReordering.js';
import { saveProfile } from '../../shared/useProfile.js';
import { useSortedTools } from '../../shared/useSortedTools.js';
import ToolRow from './ToolRow.js';

/** Pins and reorders the tools. Each change is saved at once. */
const ToolEditor = ({ onClose }) => {
  const store = useStore();
  const dispatch = useDispatch();
  const { logger } = useServices();
  const tools = useSortedTools();
  const toolOrder = useSelector((state) => selectProfile(state).toolOrder);
  // The sheet covers toasts, so a failure and Undo show in its footer.
  const [notice, setNotice] = useState(null);

  const changeProfile = useCallback(
    async (getChanges, successNotice = null) => {
      try {
        await dispatch(saveProfile(getChanges(selectProfile(store.getState()))));
        setNotice(successNotice);
      } catch (error) {
        logger.warn('actionFailed', error);
        setNotice({ severity: 'error', message: describeFailure(error) });
      }
    },
    [dispatch, logger, store],
  );
  const togglePin = useCallback(
    (id) =>
      changeProfile(({ pinnedTools }) => ({ pinnedTools: togglePinnedTool(pinnedTools, id) })),
    [changeProfile],
  );
  const restoreDefaultOrder = () =>
    changeProfile(() => ({ toolOrder: [] }), {
      message: 'Default order restored',
      action: { label: 'Undo', onPress: () => changeProfile(() => ({ toolOrder })) },
    });
  const { reorderer, getRowProps } = useListReordering({
    items: tools,
    itemLabel: 'Tool',
    gap: SPACING.xs,
    onChange(orderedTools, movedId) {
      const orderedIds = orderedTools.map(({ id }) => id);
      changeProfile((profile) => moveTool(profile, orderedIds, movedId));
    },
  });

  const footer = (
    <>
      {notice && <Notice {...notice} />}
      <Button
        variant="plain"
        label="Restore default order"
        isDisabled={toolOrder.length === 0}
        onPress={restoreDefaultOrder}
      />
    </>
  );
  return (
    <BottomSheet title="Edit tools" footer={footer} onClose={onClose}>
      <Stack gap="ms">
        <Text variant="small" tone="textMuted">
          Drag to reorder. Pinned tools stay on top, and the first three are your phone’s tabs.
        </Text>
        <Stack role="list" gap="xs">
          {tools.map(({ id, title, icon, isPinned }, index) => (
            <View key={id} role="listitem" {...getRowProps(id)}>
              <ToolRow
                id={id}
                title={title}
                icon={icon}
                index={index}
                isPinned={isPinned}
                reorderer={reorderer}
                onTogglePin={togglePin}
              />
            </View>
          ))}
        </Stack>
      </Stack>
    </BottomSheet>
  );
};

export default ToolEditor;
