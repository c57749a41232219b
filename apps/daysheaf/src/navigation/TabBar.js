import { NavigationBar, NavigationSheet, Sidebar, useIsWideLayout } from '@daysheaf/ui';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useSortedTools } from '../shared/useSortedTools.js';
import { DESTINATIONS } from './destinations.js';

const TOOL_TAB_COUNT = 3;
const MORE_ITEM = { id: 'more', title: 'More', icon: 'grid' };
const [TODAY_ITEM] = DESTINATIONS;
const MENU_ITEMS = DESTINATIONS.filter(({ isInMenu }) => isInMenu);

const selectUnreadCounts = (state) =>
  Object.fromEntries(
    DESTINATIONS.map(({ id, selectUnreadCount }) => [id, selectUnreadCount?.(state) ?? 0]),
  );

/** A sidebar of every destination, or tabs for Today, the user's first three tools and the rest. */
const TabBar = ({ state, navigation }) => {
  const isWide = useIsWideLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unreadCounts = useSelector(selectUnreadCounts, shallowEqual);
  const tools = useSortedTools().map((tool) => ({ ...tool, unreadCount: unreadCounts[tool.id] }));
  const selectedId = DESTINATIONS[state.index].parentId ?? DESTINATIONS[state.index].id;
  const selectItem = (id) => {
    setIsSheetOpen(id === MORE_ITEM.id);
    if (id !== MORE_ITEM.id) navigation.navigate(id);
  };

  if (isWide) {
    return (
      <Sidebar
        items={[TODAY_ITEM, ...tools]}
        footerItems={MENU_ITEMS}
        selectedId={selectedId}
        onSelect={selectItem}
      />
    );
  }
  const otherTools = tools.slice(TOOL_TAB_COUNT);
  const unreadCount = otherTools.reduce((total, tool) => total + tool.unreadCount, 0);
  return (
    <>
      <NavigationBar
        items={[TODAY_ITEM, ...tools.slice(0, TOOL_TAB_COUNT), { ...MORE_ITEM, unreadCount }]}
        selectedId={otherTools.some(({ id }) => id === selectedId) ? MORE_ITEM.id : selectedId}
        onSelect={selectItem}
      />
      {isSheetOpen && (
        <NavigationSheet
          title="More tools"
          items={otherTools}
          selectedId={selectedId}
          onSelect={selectItem}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default TabBar;
