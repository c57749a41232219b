import { describeChanges } from './describeChanges.js';
import { describeCommands } from './describeCommands.js';
import { describeFailures, describeServerFaults } from './describeFailures.js';
import { describeForgedInput } from './describeForgedInput.js';
import { describeListing } from './describeListing.js';
import { describePaging } from './describePaging.js';
import { describeReading } from './describeReading.js';
import { describeSearch } from './describeSearch.js';
import { describeSending, describeSmtpRefusals } from './describeSending.js';
import { createTestMailbox } from './testMailbox.js';

/**
 * Declares the tests that every mail adapter must pass.
 * @param {object} options
 * @param {(seed: {messages: object[], folders: string[]}) => Promise<{address: string,
 *   createAdapter: () => object, callDriver: (method: string, argument?: object) => unknown}>}
 *   options.openMailbox Creates an account on the server.
 * @param {boolean} [options.usesSmtp] Whether the server refuses single recipients during a send.
 * @param {boolean} [options.supportsFaults] Whether `setFault` takes the service `mail`. The service
 *   `send` is always needed.
 */
export function describeMailAdapterContract({
  openMailbox: openAccount,
  usesSmtp = false,
  supportsFaults = true,
}) {
  const openMailbox = async (messages = [], folders = []) =>
    createTestMailbox(await openAccount({ messages, folders }));
  describe('listing', () => describeListing(openMailbox));
  describe('paging', () => describePaging(openMailbox));
  describe('changes', () => describeChanges(openMailbox));
  describe('reading', () => describeReading(openMailbox));
  describe('marks and moves', () => describeCommands(openMailbox));
  describe('search', () => describeSearch(openMailbox));
  describe('sending', () => describeSending(openMailbox));
  describe('forged input', () => describeForgedInput(openMailbox));
  describe('failures', () => describeFailures(openMailbox));
  if (usesSmtp) describe('SMTP refusals', () => describeSmtpRefusals(openMailbox));
  if (supportsFaults) describe('server faults', () => describeServerFaults(openMailbox));
}
