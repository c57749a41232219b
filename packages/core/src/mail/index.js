export * from './mailTypes.js';
export * from './listSnoozePresets.js';
export {
  isValidMailAddress,
  joinLines,
  mailTargetSchema,
  outgoingMessageSchema,
} from './outgoingMessageSchema.js';
export * from './deriveDraft.js';
export * from './drafts.js';
export * from './parseMailtoUrl.js';
export * from './recipients.js';
