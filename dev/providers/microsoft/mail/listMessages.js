import { ApiError, assertRequest } from '../../ApiError.js';
import { getPage } from '../../calendar/getPage.js';
import { createSnapshotStore } from '../../calendar/snapshots.js';
import { createLink, formatPage, getPreferredPageSize } from '../listEvents.js';
import { formatMessage } from './formatMessage.js';
import { getMessageId, prefersImmutableIds } from './ids.js';
import { parseFilter, parseSearch } from './parseQuery.js';

const MAX_SEARCH_RESULT_COUNT = 1_000;
const MAX_FILTERED_DELTA_COUNT = 5_000;

/** Formats a page of the messages of `folder`, or of all folders. A search ignores `Prefer`. */
export function formatMessageList(request, { mailbox, folder }) {
  const { $search, $select, $skip, $filter, $orderby } = request.query;
  assertRequest(
    !$search || !($filter || $orderby || $skip),
    'SearchWithFilter',
    '$search takes no $filter, $orderby or $skip.',
  );
  const matchesFilter = parseFilter(request.query);
  const matchesSearch = $search && parseSearch($search);
  const messages = mailbox
    .listMessages(folder)
    .filter((message) =>
      $search ? matchesSearch(mailbox.readContent(message)) : matchesFilter(mailbox, message),
    )
    .slice($skip, $search && MAX_SEARCH_RESULT_COUNT);
  const isImmutable = !$search && prefersImmutableIds(request);
  return formatPage(request, messages, (message) =>
    formatMessage(mailbox, message, { $select, isImmutable }),
  );
}

function listInitialItems(mailbox, sync) {
  const matchesFilter = parseFilter(sync);
  return mailbox
    .listMessages(sync.folder)
    .filter((message) => matchesFilter(mailbox, message))
    .slice(0, sync.$filter && MAX_FILTERED_DELTA_COUNT)
    .map((message) => formatMessage(mailbox, message, sync));
}

/** A change of the read state alone gives a partial item. It and a removal ignore the filter. */
function formatChanges(mailbox, sync, changes) {
  const { id, before } = changes.at(-1);
  const message = mailbox.findMessage(id);
  if (!message?.folders.includes(sync.folder)) {
    return [
      { id: getMessageId({ id, ...before }, sync.isImmutable), '@removed': { reason: 'deleted' } },
    ];
  }
  const isReadStateChange = (change) =>
    ['folders', 'flagged'].every(
      (name) => String(change.before?.[name]) === String(change.after?.[name]),
    );
  if (changes.every(isReadStateChange))
    return [{ id: getMessageId(message, sync.isImmutable), isRead: !message.unread }];
  return parseFilter(sync)(mailbox, message) ? [formatMessage(mailbox, message, sync)] : [];
}

/** Returns null if the sync state has expired. The first item is repeated at the end. */
function listChangedItems(mailbox, sync) {
  const changes = mailbox
    .listChanges(sync.revision)
    ?.filter(({ before, after }) =>
      [before, after].some((status) => status?.folders.includes(sync.folder)),
    );
  if (!changes) return null;
  const items = [...new Set(changes.map(({ id }) => id))].flatMap((id) =>
    formatChanges(
      mailbox,
      sync,
      changes.filter((change) => change.id === id),
    ),
  );
  return [...items, ...items.slice(0, 1)];
}

/** Creates the handler of a folder's `messages/delta`. */
export function createDeltaHandler() {
  const snapshots = createSnapshotStore();

  function findRound(request, { mailbox, folder, takeFault }) {
    const { $deltatoken, $skiptoken, $select, $filter } = request.query;
    if ($skiptoken) return snapshots.find($skiptoken);
    const sync = $deltatoken ? snapshots.find($deltatoken) : { folder, $select, $filter };
    if (sync?.folder !== folder || ($deltatoken && takeFault('expiredCursor'))) return null;
    const listItems = $deltatoken ? listChangedItems : listInitialItems;
    const items = listItems(mailbox, { ...sync, isImmutable: prefersImmutableIds(request) });
    return {
      items,
      pageIndex: 0,
      deltaToken: snapshots.save({ ...sync, revision: mailbox.state.revision }),
    };
  }

  return (request, context) => {
    const round = findRound(request, context);
    if (!round?.items) throw new ApiError(410, 'SyncStateNotFound', 'The sync state has expired.');
    const { items: value, hasNextPage } = getPage(
      round.items,
      round.pageIndex,
      getPreferredPageSize(request),
    );
    if (!hasNextPage)
      return { value, '@odata.deltaLink': createLink(request, { $deltatoken: round.deltaToken }) };
    const $skiptoken = snapshots.save({ ...round, pageIndex: round.pageIndex + 1 });
    return { value, '@odata.nextLink': createLink(request, { $skiptoken }) };
  };
}
