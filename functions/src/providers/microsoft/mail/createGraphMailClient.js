import { ServiceError } from '@daysheaf/core';
import { createJsonClient, createRequestLimiter } from '../../http/createJsonClient.js';
import { createStatusError } from '../../http/createStatusError.js';
import { memoiseByMailbox } from '../../http/mail/memoiseByMailbox.js';
import { GRAPH_DIALECT } from '../createMicrosoftAdapter.js';

const REASONS_BY_GRAPH_CODE = {
  ErrorAttachmentSizeLimitExceeded: 'messageTooLarge',
  ErrorAttachmentSizeShouldNotBeLessThanMinimumSize: 'attachmentTooSmall',
  ErrorExceededMessageLimit: 'sendLimitReached',
  ErrorInvalidIdMalformed: 'notFound',
  ErrorInvalidRecipients: 'recipientsRejected',
  ErrorMessageSizeExceeded: 'messageTooLarge',
  ErrorSubmissionQuotaExceeded: 'sendLimitReached',
  MailboxNotEnabledForRESTAPI: 'mailNotEnabled',
};
const REASONS_BY_STATUS = {
  403: 'providerRefused',
  // Another client was saving the same item.
  409: 'providerUnavailable',
  412: 'providerUnavailable',

  413: 'messageTooLarge',
};

function getErrorReason({ status, url }, code) {
  if (/SyncState|resyncRequired/i.test(code)) return 'cursorExpired';
  // A missing scope and a protected item have one code, but only the first denies the inbox.
  const lacksScope = status === 403 && url.split('?')[0].endsWith('/mailFolders/inbox');
  return REASONS_BY_GRAPH_CODE[code] ?? (lacksScope ? 'needsReauth' : REASONS_BY_STATUS[status]);
}

const createError = (response, { code }) =>
  createStatusError(response, getErrorReason(response, code));

const getRequestLimiter = memoiseByMailbox(createRequestLimiter);

/**
 * Creates a JSON client of Graph's mail API that shares the mailbox's limit of concurrent requests.
 * @param {{address: string, baseUrl: string, fetch: Function, fetchUpload: Function}} connection
 */
export function createGraphMailClient(connection) {
  const limitConcurrency = getRequestLimiter(connection);

  /** Sends a PUT to an upload session, whose URL holds its own authorisation. */
  async function sendUpload(uploadUrl, options) {
    const session = { baseUrl: uploadUrl, fetch: connection.fetchUpload, limitConcurrency };
    const uploadClient = createJsonClient(session, { createError });
    try {
      await uploadClient.sendRequest('PUT', uploadUrl, { ...options, readBody: () => null });
    } catch (cause) {
      if (!['needsReauth', 'notFound'].includes(cause.reason)) throw cause;
      throw new ServiceError('providerUnavailable', 'The upload session has expired.', { cause });
    }
  }

  const dialect = { ...GRAPH_DIALECT, createError };
  return { ...createJsonClient({ ...connection, limitConcurrency }, dialect), sendUpload };
}
