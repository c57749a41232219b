import { MAIL, TRANSIENT_COMMAND_REASONS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { writeBody } from '../cache/bodyStorage.js';
import { createTarget } from '../messageLists.js';

/**
 * Fetches whole messages in batches, and stores them.
 * @param {import('../Mailbox.js').Mailbox} mailbox
 * @param {object[]} links
 * @param {object} options
 * @param {number} options.priority
 * @param {(link: object, outcome: object) => void} options.onMessage Receives each link's
 *   `{header, body}`, or the `{reason}` of a permanent failure, in order.
 * @returns {Promise<void>} Rejects at the first transient failure.
 */
export async function fetchMessages(mailbox, links, { priority, onMessage }) {
  const { session, scope } = mailbox;
  const remainingLinks = [...links];
  while (remainingLinks.length > 0) {
    const targets = remainingLinks.slice(0, MAIL.maxBodyBatchSize).map(createTarget);
    const timeZone = session.services.clock.getTimeZone();
    const { messages } = await mailbox.read({ type: 'messages', targets, timeZone }, { priority });
    if (messages.length === 0) throw new ServiceError('providerUnavailable', 'messages is empty.');

    for (const outcome of messages) {
      if (TRANSIENT_COMMAND_REASONS.includes(outcome.reason)) {
        throw new ServiceError(outcome.reason, 'One of targets could not be read.');
      }
      const link = remainingLinks.shift();
      onMessage(link, outcome);
      if (!outcome.body) continue;
      await writeBody(scope, link, outcome).catch((error) =>
        session.logFailure('mail.saveFailed', error),
      );
    }
  }
}
