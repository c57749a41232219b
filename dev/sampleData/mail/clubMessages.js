import { createPdfAttachment } from './sampleFiles.js';

const RUTH = 'Ruth Calloway <ruth@residents.test>';
const COACH = 'Ben Achterberg <coach@club.test>';
const ALLOTMENTS = 'Allotment Society <secretary@allotment.test>';

/** Lists the sample mail of the IMAP account; see `createSampleMail` for the entries. */
export const listClubMessages = ({ meeting }) => [
  {
    from: RUTH,
    subject: `Invitation: ${meeting.title}`,
    hoursAgo: 1.8,
    unread: true,
    text: 'We need to decide about the bicycle shed. I hope that you can come.',
    event: meeting,
  },
  {
    from: COACH,
    subject: 'Lifts to the away match',
    hoursAgo: 30,
    text: 'We are two cars short for the away match. Can anyone drive?',
    replies: [
      { hoursAgo: 26, text: 'I can take three, as long as nobody brings a goalkeeper’s bag.' },
      {
        hoursAgo: 5.3,
        unread: true,
        text: 'Thanks, Sam. You have Ada, Noor and Felix. We meet at the clubhouse at one.',
      },
    ],
  },
  {
    from: 'Warm Homes Heating <bookings@heating.test>',
    subject: 'Your boiler service',
    hoursAgo: 12,
    text: 'Our engineer will arrive between 8:00 and 9:00. The quote is attached.',
    attachments: [
      createPdfAttachment('Quote 2291.pdf', [
        'Warm Homes Heating',
        'Annual boiler service: GBP 85.00',
      ]),
    ],
  },
  {
    from: 'נועה לוי <noa@friends.test>',
    subject: 'המתכון שביקשת',
    hoursAgo: 37,
    text: 'היי סם,\n\nהנה המתכון: 4 ביצים, 6 עגבניות, בצל אחד והרבה סבלנות.\n\nנועה',
  },
  {
    from: 'Élodie Marchand <elodie@bookclub.test>',
    subject: 'Next month’s book',
    hoursAgo: 60,
    unread: true,
    text: 'It’s your turn to choose. Under 400 pages this time, please!',
  },
  {
    from: RUTH,
    subject: 'A parcel for you at number 12',
    hoursAgo: 82,
    text: 'Knock any time after six.',
  },
  {
    from: 'Hockey Club <treasurer@club.test>',
    subject: 'Membership fees are due',
    hoursAgo: 110,
    flagged: true,
    text: 'This season’s fee is £120. Please pay by the end of the month.',
  },
  {
    from: COACH,
    subject: 'Training plan',
    hoursAgo: 175,
    weekCount: 30,
    text: 'We start with fitness and finish with short corners. Bring both shirts.',
  },
  {
    folder: 'Club',
    from: COACH,
    subject: 'The code for the clubhouse has changed',
    hoursAgo: 400,
    text: 'Ask me for the new one at training.',
  },
];

/** Lists the sample mail of the iCloud account. */
export const listAllotmentMessages = () => [
  {
    from: ALLOTMENTS,
    subject: 'Seed swap: what to bring',
    hoursAgo: 8,
    unread: true,
    text: 'Label each packet with the variety and the year. There will be soup.',
  },
  {
    from: ALLOTMENTS,
    subject: 'Compost delivery',
    hoursAgo: 90,
    text: 'It is by the main gate. Two barrows for each plot, please.',
  },
];
