/** The ids of the standard folders. Every account accepts them, whatever it calls the folder. */
export const STANDARD_FOLDER_IDS = Object.freeze([
  'inbox',
  'archive',
  'sent',
  'drafts',
  'junk',
  'trash',
]);

/** @typedef {{name: string, address: string}} MailAddress Either can be empty. */

/**
 * A folder or label other than the standard ones.
 * @typedef {object} MailFolder
 * @property {string} id Never one of `STANDARD_FOLDER_IDS`.
 * @property {string} name Its decoded path, joined with "/".
 */

/**
 * @typedef {object} MailHeader
 * @property {string} id Unique in its folder. An IMAP move changes it.
 * @property {string} reference Survives a move, and reveals no content.
 * @property {string} folderId
 * @property {string} threadId
 * @property {MailAddress} from
 * @property {MailAddress[]} to The first 20 of To and Cc.
 * @property {string} subject
 * @property {string} snippet At most 160 characters of plain text, on one line.
 * @property {number} receivedAt The server's time of arrival.
 * @property {boolean} unread
 * @property {boolean} flagged
 * @property {boolean} hasAttachments
 */

/**
 * Names a message. `folderId` and `id` are where a device last saw it, and can be outdated.
 * @typedef {{reference: string, folderId: string, id?: string}} MailTarget
 */

/**
 * @typedef {object} MailAttachment
 * @property {number} index Identifies the part in its message.
 * @property {string} name Empty if the part has none.
 * @property {string} contentType
 * @property {number} byteCount
 * @property {boolean} isInline Whether `html` shows it.
 */

/**
 * @typedef {object} MailInvitation
 * @property {'request' | 'cancel' | 'other'} method
 * @property {string} uid
 * @property {object} fields `title`, `start`, `end`, `allDay`, `timeZone` and `location`, as in an
 *   event. A series has the times of its first occurrence.
 * @property {boolean} isSeries
 * @property {MailAddress | null} organiser
 * @property {string} calendarText The iCalendar object.
 */

/**
 * @typedef {object} MailBody
 * @property {string} subject
 * @property {MailAddress} from
 * @property {MailAddress[]} to
 * @property {MailAddress[]} cc
 * @property {MailAddress[]} bcc
 * @property {MailAddress[]} replyTo
 * @property {string | null} messageId With its angle brackets, like the next two.
 * @property {string | null} inReplyTo
 * @property {string[]} references
 * @property {string} text
 * @property {string} html Sanitised. A plain-text message has it too.
 * @property {boolean} hasRemoteContent
 * @property {boolean} hasOwnColours Whether `html` needs a white background in dark mode.
 * @property {boolean} isShortened Whether `text` or `html` was cut at a size limit.
 * @property {MailAttachment[]} attachments
 * @property {MailInvitation | null} invitation
 */

/**
 * @typedef {object} OutgoingMessage
 * @property {string} senderName
 * @property {MailAddress[]} to
 * @property {MailAddress[]} cc
 * @property {MailAddress[]} bcc
 * @property {string} subject
 * @property {string} text What the user typed, with the signature.
 * @property {{inReplyTo: string | null, references: string[], threadId: string | null} | null} thread
 *   `threadId` is null unless the sending account holds the conversation.
 * @property {{attribution: string, text: string} | null} quote The message that a reply quotes.
 * @property {{accountId: string, target: MailTarget, attachmentIndexes: number[],
 *   preamble: string | null} | null} source A message from which the server copies attachments.
 *   With a `preamble`, its body follows that text, as a forward.
 * @property {{name: string, contentType: string, content: string}[]} attachments In Base64.
 * @property {{calendarText: string, response: 'accepted' | 'tentative' | 'declined'} | null}
 *   invitationReply
 */
