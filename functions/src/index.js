export { REGION } from './callables/functionOptions.js';
export { createFunctions } from './createFunctions.js';
export { createSmtpTransport } from './mail/createSmtpTransport.js';
