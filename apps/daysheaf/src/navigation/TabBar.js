import { selectProfile } from '@daysheaf/store';
import { ChoiceSheet, NavigationBar, useIsWideLayout } from '@daysheaf/ui';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { sortPinnedFirst } from '../shared/profileOptions.js';
import { TOOLS } from '../toolRegistry.js';
import { DESTINATIONS } from './destinations.js';

const TOOL_TAB_COUNT = 3;
const MORE_ITEM = { id: 'more', title: 'More', icon: 'grid' };

const selectUnreadCounts = (state) =>
  DESTINATIONS.map(({ selectUnreadCount }) => selectUnreadCount?.(state));

/** A sidebar of every destination, or tabs for Today, three tools (pinned first) and the rest. */
const TabBar = ({ state, navigation }) => {
  const isWide = useIsWideLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pinnedTools = useSelector((storeState) => selectProfile(storeState).pinnedTools);
  const items = useSelector(selectUnreadCounts, shallowEqual).map((unreadCount, index) => ({
    ...DESTINATIONS[index],
    unreadCount,
  }));
  const selectedId = state.routes[state.index].name;
  const otherTools = isWide ? [] : sortPinnedFirst(TOOLS, pinnedTools).slice(TOOL_TAB_COUNT);
  const isOtherTool = (id) => otherTools.some((tool) => tool.id === id);
  const tabs = [...items.filter(({ id, isInMenu }) => !isInMenu && !isOtherTool(id)), MORE_ITEM];

  return (
    <>
      <NavigationBar
        items={isWide ? items : tabs}
        selectedId={isOtherTool(selectedId) ? MORE_ITEM.id : selectedId}
        onSelect={(id) => (id === MORE_ITEM.id ? setIsSheetOpen(true) : navigation.navigate(id))}
      />
      {isSheetOpen && !isWide && (
        <ChoiceSheet
          title="More tools"
          choices={otherTools.map(({ id, title, description, icon }) => ({
            label: title,
            'aria-label': title,
            description,
            icon: `${icon}-outline`,
            onPress: () => navigation.navigate(id),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default TabBar;
