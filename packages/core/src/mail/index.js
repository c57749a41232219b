export * from './mailTypes.js';
export * from './listSnoozePresets.js';
export {
  isValidMailAddress,
  joinLines,
  mailTargetSchema,
  outgoingMessageSchema,
} from './outgoingMessageSchema.js';
