export { markMessages, moveMessages, snoozeMessages } from './actionThunks.js';
export { downloadAttachment, loadConversation, loadMessage } from './messageThunks.js';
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
