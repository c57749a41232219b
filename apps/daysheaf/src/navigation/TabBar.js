import { NavigationBar, useIsWideLayout } from '@daysheaf/ui';
import { DESTINATIONS } from './destinations.js';

const NARROW_DESTINATIONS = DESTINATIONS.filter(({ isInMenu }) => !isInMenu);

const TabBar = ({ state, navigation }) => (
  <NavigationBar
    items={useIsWideLayout() ? DESTINATIONS : NARROW_DESTINATIONS}
    selectedId={state.routes[state.index].name}
    onSelect={(id) => navigation.navigate(id)}
  />
);

export default TabBar;
