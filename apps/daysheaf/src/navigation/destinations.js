import TodayScreen from '../screens/today/TodayScreen.js';
import { createLazyComponent } from '../shared/createLazyComponent.js';
import { TOOLS } from '../toolRegistry.js';

const createSettingsComponent = (exportName) =>
  createLazyComponent(() => import('../screens/settings/lazyComponents.js'), { exportName });

/**
 * The top-level screens. Those with `isInMenu` open without a plan, and narrow windows reach them
 * only through the menu. One with `parentId` is a page of such a screen, and is not listed. With
 * `pausesWhenHidden`, a screen behind another keeps its state but does not follow the store.
 */
export const DESTINATIONS = [
  { id: 'today', title: 'Today', icon: 'sunny', Screen: TodayScreen, pausesWhenHidden: true },
  ...TOOLS,
  {
    id: 'accounts',
    title: 'Accounts',
    icon: 'link',
    isInMenu: true,
    Screen: createLazyComponent(() => import('../screens/accounts/AccountsScreen.js')),
  },
  {
    id: 'trash',
    title: 'Trash',
    icon: 'trash',
    isInMenu: true,
    Screen: createLazyComponent(() => import('../screens/trash/TrashScreen.js')),
  },
  {
    id: 'settings',
    title: 'Settings',
    icon: 'settings',
    isInMenu: true,
    Screen: createSettingsComponent('SettingsScreen'),
  },
  {
    id: 'sign-in-methods',
    title: 'Sign-in methods',
    parentId: 'settings',
    Screen: createSettingsComponent('SignInMethodsScreen'),
  },
  {
    id: 'import',
    title: 'Import',
    parentId: 'settings',
    Screen: createSettingsComponent('ImportScreen'),
  },
  {
    id: 'about',
    title: 'About',
    parentId: 'settings',
    Screen: createSettingsComponent('AboutScreen'),
  },
  {
    id: 'licences',
    title: 'Open-source licences',
    parentId: 'settings',
    Screen: createSettingsComponent('LicencesScreen'),
  },
  {
    id: 'delete-account',
    title: 'Delete account',
    parentId: 'settings',
    Screen: createSettingsComponent('DeleteAccountScreen'),
  },
  {
    id: 'export',
    title: 'Export',
    parentId: 'settings',
    Screen: createSettingsComponent('ExportScreen'),
  },
];

/** Whether `destination` is a menu screen or one of its pages, which need no plan. */
export const isMenuScreen = ({ isInMenu, parentId }) => Boolean(isInMenu || parentId);
