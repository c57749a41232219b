export { createKeychainVault as createKeyVault } from './createKeychainVault.js';
