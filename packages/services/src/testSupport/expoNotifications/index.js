// Import this before the code under test: it replaces the three Expo modules with their doubles.
export { REQUEST_LIMITS } from './NotificationCentre.js';
export { DEFAULT_ACTION_IDENTIFIER, SimulatedPhone } from './SimulatedPhone.js';

jest.mock('expo-notifications', () => jest.requireActual('./notificationsModule.js'));
jest.mock('expo-task-manager', () => jest.requireActual('./taskManagerModule.js'));
jest.mock('expo-background-task', () => jest.requireActual('./backgroundTaskModule.js'));
