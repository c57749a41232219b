export { findMailPreset } from './mailPresets.js';
export { MAIL_SERVER_FIELDS } from './mailServerFields.js';
