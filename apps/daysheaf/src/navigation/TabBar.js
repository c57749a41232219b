import { NavigationBar, useIsWideLayout } from '@daysheaf/ui';
import { DESTINATIONS, SETTINGS_ID } from './destinations.js';

const NARROW_DESTINATIONS = DESTINATIONS.filter(({ id }) => id !== SETTINGS_ID);

const TabBar = ({ state, navigation }) => (
  <NavigationBar
    items={useIsWideLayout() ? DESTINATIONS : NARROW_DESTINATIONS}
    selectedId={state.routes[state.index].name}
    onSelect={(id) => navigation.navigate(id)}
  />
);

export default TabBar;
