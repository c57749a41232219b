import { getPageEnd } from '../cache/folders.js';
import { PRIORITY } from '../Mailbox.js';
import { mergeMessages, NO_MESSAGES } from '../messageLists.js';
import { getOnlyFolderId, getQuery, getSearchKey } from '../selectors/views.js';
import { createSortedMessages, setResult, trackResultRequest } from './results.js';

/**
 * Asks an account's server for a page of a view's matches. Each view has its own results, so a late
 * reply never shows in another.
 * @param {import('../Mailbox.js').Mailbox} mailbox
 * @param {import('../selectors/views.js').View} view
 * @param {{isNextPage?: boolean, isCancelled?: () => boolean}} options
 * @returns {Promise<void>} Never rejects.
 */
export function searchServer(mailbox, view, { isNextPage, isCancelled }) {
  const { session, accountId } = mailbox;
  const key = getSearchKey(view, accountId);
  const getResult = () => session.state.results.get(key) ?? { messages: NO_MESSAGES, since: 0 };
  const pageToken = (isNextPage && getResult().nextPageToken) || null;
  const request = {
    type: 'search',
    query: getQuery(view),
    folderId: getOnlyFolderId(view),
    isUnreadOnly: Boolean(view.isUnreadOnly),
    pageToken,
  };

  async function search() {
    try {
      const syncedAt = session.services.clock.now();
      const page = await mailbox.read(request, { priority: PRIORITY.user, isCancelled });
      if (pageToken && pageToken !== getResult().nextPageToken) return;
      const messages = mergeMessages([
        createSortedMessages(accountId, page.headers),
        pageToken ? getResult().messages : NO_MESSAGES,
      ]);
      setResult(mailbox, key, { messages, syncedAt, ...getPageEnd(page) });
    } catch (error) {
      const failureReason = session.logFailure('mail.searchFailed', error);
      if (!isCancelled?.()) setResult(mailbox, key, { ...getResult(), failureReason });
    }
  }
  return trackResultRequest(mailbox, search());
}
