import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@daysheaf/config';
import { DateTime } from 'luxon';
import { createRecordBuilder } from '../createRecordBuilder.js';
import { createSampleAccounts } from '../createSampleAccounts.js';
import { SAMPLE_EMAILS } from '../sampleEmails.js';
import { listAllotmentMessages, listClubMessages } from './clubMessages.js';
import { listPersonalMessages } from './personalMessages.js';
import { listWorkMessages } from './workMessages.js';

const WEEK_HOURS = 7 * 24;

function formatInvitation({ title, location, start, end }, from, { email, nowMs, timeZone }) {
  const formatTime = (time) => time.toUTC().toFormat("yyyyMMdd'T'HHmmss'Z'");
  const [, name, address] = /(.*) <(.*)>/.exec(from);
  return [
    ...['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Daysheaf//Sample mail//EN', 'METHOD:REQUEST'],
    ...['BEGIN:VEVENT', `UID:${randomUUID()}`, `SUMMARY:${title}`, `LOCATION:${location}`],
    `DTSTAMP:${formatTime(DateTime.fromMillis(nowMs))}`,
    `DTSTART:${formatTime(DateTime.fromISO(start, { zone: timeZone }))}`,
    `DTEND:${formatTime(DateTime.fromISO(end, { zone: timeZone }))}`,
    `ORGANIZER;CN=${name}:mailto:${address}`,
    `ATTENDEE;PARTSTAT=NEEDS-ACTION;RSVP=TRUE:mailto:${email}`,
    ...['END:VEVENT', 'END:VCALENDAR', ''],
  ].join('\r\n');
}

function buildSeeds({ replies = [], weekCount, ...entry }, context) {
  const ownAddress = `Sam Taylor <${context.email}>`;
  const formatTime = ({ receivedAt }, format) =>
    DateTime.fromMillis(receivedAt, { zone: context.timeZone, locale: 'en-GB' }).toFormat(format);
  const buildSeed = ({ hoursAgo, event, ...fields }) => ({
    from: ownAddress,
    to: ownAddress,
    unread: false,
    messageId: `<${randomUUID()}@sample.test>`,
    receivedAt: Math.round(context.nowMs - hoursAgo * HOUR_MS),
    calendarText: event && formatInvitation(event, fields.from, context),
    ...fields,
  });

  if (weekCount) {
    return Array.from({ length: weekCount }, (element, index) => {
      const seed = buildSeed({ ...entry, hoursAgo: entry.hoursAgo + index * WEEK_HOURS });
      return { ...seed, subject: `${seed.subject}, ${formatTime(seed, 'd MMMM yyyy')}` };
    });
  }
  const seeds = [buildSeed(entry)];
  for (const reply of replies) {
    const parent = seeds.at(-1);
    const attribution = `On ${formatTime(parent, "d MMM yyyy 'at' HH:mm")}, ${parent.from} wrote:`;
    seeds.push(
      buildSeed({
        ...reply,
        folder: parent.from === ownAddress ? 'inbox' : 'sent',
        from: parent.to,
        to: parent.from,
        cc: entry.cc,
        subject: `Re: ${entry.subject}`,
        references: seeds.map(({ messageId }) => messageId),
        text: `${reply.text}\n\n${attribution}\n${parent.text.replace(/^/gm, '> ')}`,
      }),
    );
  }
  return seeds;
}

/**
 * Creates the mail of the sample accounts. An entry of their lists is a seed message, read by
 * default, with `hoursAgo` and optionally `replies` (from each side in turn), `weekCount` (one copy
 * for each earlier week) or `event` (an invitation).
 * @param {{nowMs: number, timeZone: string}} clock
 * @param {string} imageBaseUrl Serves the results of `drawSampleImage`.
 * @returns {{provider: string, email: string, messages: object[]}[]} Seeds are oldest first.
 */
export function createSampleMail(clock, imageBaseUrl) {
  const workshop = createSampleAccounts(clock)
    .flatMap(({ calendars }) => calendars[0].events)
    .find(({ title }) => title === 'Roadmap workshop');
  // It overlaps the sample week's book club.
  const meeting = {
    title: 'Residents’ meeting',
    location: 'Church hall',
    ...createRecordBuilder(clock).buildTimes({ day: 4, time: '19:00', minutes: 90 }),
  };
  return [
    ['google', SAMPLE_EMAILS.google, listPersonalMessages({ imageBaseUrl })],
    ['microsoft', SAMPLE_EMAILS.microsoft, listWorkMessages({ workshop })],
    ['imap', SAMPLE_EMAILS.caldav, listAllotmentMessages()],
    ['imap', SAMPLE_EMAILS.imap, listClubMessages({ meeting })],
  ].map(([provider, email, entries]) => ({
    provider,
    email,
    messages: entries
      .flatMap((entry) => buildSeeds(entry, { ...clock, email }))
      .sort((first, second) => first.receivedAt - second.receivedAt),
  }));
}
