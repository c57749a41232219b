import { NavigationBar, useIsWideLayout } from '@daysheaf/ui';
import { shallowEqual, useSelector } from 'react-redux';
import { DESTINATIONS } from './destinations.js';

const selectUnreadCounts = (state) =>
  DESTINATIONS.map(({ selectUnreadCount }) => selectUnreadCount?.(state));

const TabBar = ({ state, navigation }) => {
  const isWide = useIsWideLayout();
  const items = useSelector(selectUnreadCounts, shallowEqual)
    .map((unreadCount, index) => ({ ...DESTINATIONS[index], unreadCount }))
    .filter(({ isInMenu }) => isWide || !isInMenu);
  return (
    <NavigationBar
      items={items}
      selectedId={state.routes[state.index].name}
      onSelect={(id) => navigation.navigate(id)}
    />
  );
};

export default TabBar;
