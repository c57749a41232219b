import TodayScreen from '../screens/today/TodayScreen.js';
import { createLazyComponent } from '../shared/createLazyComponent.js';
import { TOOLS } from '../toolRegistry.js';

/** The only destination that opens without a plan. Narrow windows reach it through the menu. */
export const SETTINGS_ID = 'settings';

/** The top-level screens, in the order of the tab bar and the sidebar. */
export const DESTINATIONS = [
  { id: 'today', title: 'Today', icon: 'sunny', Screen: TodayScreen },
  ...TOOLS,
  {
    id: SETTINGS_ID,
    title: 'Settings',
    icon: 'settings',
    Screen: createLazyComponent(() => import('../screens/settings/SettingsScreen.js')),
  },
];
