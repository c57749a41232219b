import express from 'express';
import { ApiError } from '../../ApiError.js';
import { normalizeScope } from '../createIdentityRouter.js';
import { ACCESS_DENIED, THROTTLED } from '../errors.js';
import { addAttachment, createUploadHandlers, UPLOAD_PATH } from './attachments.js';
import { formatFolder, formatFolderList } from './folders.js';
import { formatMessage } from './formatMessage.js';
import { getFolder, getMessage, getMessageId, prefersImmutableIds } from './ids.js';
import { createDeltaHandler, formatMessageList } from './listMessages.js';
import { createDraft, moveMessage, patchMessage, sendDraft, sendMime } from './writeMessages.js';

/** The scope that each service needs. */
export const MAIL_SCOPES = {
  mail: normalizeScope('Mail.ReadWrite'),
  send: normalizeScope('Mail.Send'),
};

const MAX_CONCURRENCY = 4;
const BODY_OPTIONS = { limit: '4mb' };
const FOLDER_PATH = '/mailFolders/:folderId';
const MESSAGE_PATH = '/messages/:messageId';
const SERVICE_ERRORS = {
  send: { quota: [429, 'ErrorExceededMessageLimit', 'The daily message limit is exceeded.'] },
};

const translateIds = ({ body }, { mailbox }) => ({
  value: body.inputIds.map((sourceId) => ({
    sourceId,
    targetId: getMessageId(
      getMessage(mailbox, sourceId),
      body.targetIdType === 'restImmutableEntryId',
    ),
  })),
});

const createMessageHandler = (getResult) => (request, context) =>
  formatMessage(context.mailbox, getResult(request, context), {
    ...request.query,
    isImmutable: prefersImmutableIds(request),
  });

function assertAccess({ account, scopes, concurrency }, service) {
  if (!scopes.includes(MAIL_SCOPES[service])) throw new ApiError(...ACCESS_DENIED);
  if (account.hasMailbox === false) {
    throw new ApiError(
      404,
      'MailboxNotEnabledForRESTAPI',
      'The mailbox is inactive or hosted on-premises.',
    );
  }
  if (concurrency > MAX_CONCURRENCY) throw new ApiError(...THROTTLED);
}

/**
 * Creates the mail routes of Microsoft Graph v1.0.
 * @param {(options: object) => Function[]} authenticate See `startOAuthStandIn`.
 */
export function createMailRouter(authenticate) {
  const uploads = createUploadHandlers();
  const createRoute = (getBody, status = 200, service = 'mail') => [
    express.json(BODY_OPTIONS),
    express.text(BODY_OPTIONS),
    authenticate({ service, errors: SERVICE_ERRORS[service] }),
    async (request, response) => {
      assertAccess(request, service);
      const { folderId, messageId } = request.params;
      const { mailbox } = response.locals;
      const folder = folderId && getFolder(mailbox, folderId);
      const message = messageId && getMessage(mailbox, messageId);
      const body = await getBody(request, { ...response.locals, folder, message });
      response.status(status).send(body);
    },
  ];

  const mailboxRouter = express
    .Router()
    .get(['/mailFolders', `${FOLDER_PATH}/childFolders`], createRoute(formatFolderList))
    .get(FOLDER_PATH, createRoute(formatFolder))
    .get(['/messages', `${FOLDER_PATH}/messages`], createRoute(formatMessageList))
    .get(`${FOLDER_PATH}/messages/delta`, createRoute(createDeltaHandler()))
    .post('/translateExchangeIds', createRoute(translateIds))
    .post('/sendMail', createRoute(sendMime, 202, 'send'))
    .post('/messages', createRoute(createMessageHandler(createDraft), 201))
    .get(MESSAGE_PATH, createRoute(createMessageHandler((request, { message }) => message)))
    .get(
      `${MESSAGE_PATH}/$value`,
      createRoute((request, { mailbox, message }) => mailbox.readContent(message).raw),
    )
    .patch(MESSAGE_PATH, createRoute(createMessageHandler(patchMessage)))
    .delete(
      MESSAGE_PATH,
      createRoute((request, { mailbox, message }) => mailbox.removeMessage(message), 204),
    )
    .post(`${MESSAGE_PATH}/move`, createRoute(createMessageHandler(moveMessage), 201))
    .post(`${MESSAGE_PATH}/send`, createRoute(sendDraft, 202, 'send'))
    .post(`${MESSAGE_PATH}/attachments`, createRoute(addAttachment, 201))
    .post(
      `${MESSAGE_PATH}/attachments/createUploadSession`,
      createRoute(uploads.createSession, 201),
    );
  return express
    .Router()
    .use('/v1.0/me', mailboxRouter)
    .put(
      `${UPLOAD_PATH}/:sessionId`,
      express.raw({ ...BODY_OPTIONS, type: () => true }),
      uploads.receiveRange,
    );
}
