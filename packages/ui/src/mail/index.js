export { default as AccountBadge } from './AccountBadge.js';
export { default as Avatar } from './Avatar.js';
export { default as MailRow } from './MailRow.js';
export { default as MessageFrame } from './frame/MessageFrame';
export { default as PlainInput } from './PlainInput.js';
