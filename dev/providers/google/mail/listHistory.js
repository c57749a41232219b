import { ApiError } from '../../ApiError.js';
import { omitEmpty } from './formatMessage.js';
import { listLabelIds } from './labels.js';
import { getPageSize } from './listMessages.js';

export const NOT_FOUND = [404, 'notFound', 'Requested entity was not found.'];

function formatRecord(mailbox, { revision, id, threadId, before, after }) {
  const message = { id, threadId };
  const record = { id: String(revision), messages: [message] };
  if (!before) return { ...record, messagesAdded: [{ message }] };
  if (!after) return { ...record, messagesDeleted: [{ message }] };
  const formatDifference = (status, otherStatus) => {
    const otherIds = listLabelIds(mailbox, otherStatus);
    const labelIds = omitEmpty(
      listLabelIds(mailbox, status).filter((labelId) => !otherIds.includes(labelId)),
    );
    return labelIds && [{ message, labelIds }];
  };
  return {
    ...record,
    labelsAdded: formatDifference(after, before),
    labelsRemoved: formatDifference(before, after),
  };
}

/** Answers `history.list`. The messages in its records hold only ids. */
export function listHistory({ mailbox, query, takeFault }) {
  const changes = mailbox.listChanges(
    Number(query.get('pageToken') || query.get('startHistoryId')),
  );
  if (!changes || takeFault('expiredCursor')) throw new ApiError(...NOT_FOUND);
  const page = changes.slice(0, getPageSize(query));
  return {
    history: omitEmpty(page.map((change) => formatRecord(mailbox, change))),
    ...(page.length < changes.length && { nextPageToken: String(page.at(-1).revision) }),
    historyId: String(mailbox.state.revision),
  };
}
