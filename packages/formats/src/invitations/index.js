export * from './createInvitationReply.js';
export * from './parseInvitation.js';
