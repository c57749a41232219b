export { PROVIDER_ENDPOINTS } from './accounts/providerEndpoints.js';
export { createTaskQueue } from './callables/createTaskQueue.js';
export { REGION } from './callables/functionOptions.js';
export { createFunctions } from './createFunctions.js';
export { createSmtpTransport } from './mail/createSmtpTransport.js';
export { createHostPolicy, SYSTEM_NETWORK } from './network/createHostPolicy.js';
