export { markMessages, moveMessages, snoozeMessages } from './actionThunks.js';
export {
  downloadAttachment,
  loadConversation,
  loadMessage,
  preloadMessage,
} from './messageThunks.js';
export { selectIsMailMuted, setMailMuted } from './notifications/notificationOptions.js';
export { refreshMailInBackground } from './notifications/refreshMailInBackground.js';
export {
  selectIsMailOffline,
  selectMailFolders,
  selectMailList,
  selectMailProblems,
  selectRefusedMailCommands,
} from './selectors/listSelectors.js';
export {
  selectConversation,
  selectMessage,
  selectMessageBody,
} from './selectors/messageSelectors.js';
export { selectAddressSuggestions } from './selectors/selectAddressSuggestions.js';
export { startMailWork } from './startMailWork.js';
export { loadMailFolders, loadMoreMail, refreshMail, watchMailView } from './viewThunks.js';
export {
  selectDraft,
  selectDrafts,
  selectMailSettings,
  selectOutbox,
} from './compose/composeSelectors.js';
export { loadDrafts } from './compose/draftStorage.js';
export {
  addAttachments,
  closeDraft,
  createDraft,
  discardDraft,
  removeAttachment,
  saveDraft,
  updateDraft,
} from './compose/draftThunks.js';
export { sendDraft, sendMessage, withdrawMessage } from './compose/sendThunks.js';
export { answerInvitation, removeInvitedEvent, selectInvitationState } from './invitations.js';
