export { default as ExportScreen } from './export/ExportScreen.js';
export { default as SettingsScreen } from './SettingsScreen.js';
export { default as DeleteAccountScreen } from './deletion/DeleteAccountScreen.js';
export { default as AboutScreen } from './about/AboutScreen.js';
export { default as LicencesScreen } from './about/LicencesScreen.js';
export { default as SignInMethodsScreen } from './signInMethods/SignInMethodsScreen.js';
export { default as ImportScreen } from './import/ImportScreen.js';
