import { createImageAttachment, createPdfAttachment } from './sampleFiles.js';
import { createNewsletterHtml, RECEIPT_HTML } from './sampleHtml.js';

const MAYA = 'Maya Okafor <maya@family.test>';
const SCHOOL = 'Hillside School <office@school.test>';
const BANK = 'Northgate Bank <advice@bank.test>';
const RAIL = 'Coastal Rail <tickets@rail.test>';

/** Lists the sample mail of the Google account; see `createSampleMail` for the entries. */
export const listPersonalMessages = ({ imageBaseUrl }) => [
  {
    from: MAYA,
    subject: 'Trip to the coast',
    hoursAgo: 50,
    text: 'I found a cottage five minutes from the beach. It sleeps six and takes dogs.\n\nShall I book it?\n\nMaya',
    replies: [
      { hoursAgo: 47, text: 'Yes please! Is there parking, or should we all take the train?' },
      {
        hoursAgo: 0.4,
        unread: true,
        text: 'Booked! There’s one parking space, so we’ll drive and bring the food.\n\nCould you bring towels and a board game?',
      },
    ],
  },
  {
    from: 'The Weekend Walker <hello@outdoors.example.com>',
    subject: 'Three walks for this weekend 🥾',
    hoursAgo: 2.5,
    unread: true,
    html: createNewsletterHtml(imageBaseUrl),
  },
  {
    from: 'Timber & Nail <orders@hardware.example.com>',
    subject: 'Your receipt for order 48213',
    hoursAgo: 6,
    html: RECEIPT_HTML,
  },
  {
    from: 'Tom Lindqvist <tom@family.test>',
    cc: MAYA,
    subject: 'The view this morning',
    hoursAgo: 9,
    unread: true,
    html: '<p>Worth getting up at five for.</p><p><img src="cid:view@family.test" alt="Sunrise over three ridges" width="600"></p><p>Come with me next time!<br>Tom</p>',
    attachments: [{ ...createImageAttachment('hills'), contentId: 'view@family.test' }],
  },
  {
    from: RAIL,
    subject: 'Your tickets to Saltmouth',
    hoursAgo: 22,
    flagged: true,
    text: 'Your tickets are attached. Show them on your phone or print them.\n\nBooking reference: KQ7-42M',
    attachments: [
      createPdfAttachment('Tickets KQ7-42M.pdf', [
        'Coastal Rail',
        'Central to Saltmouth, open return',
        'Coach C, seats 41 and 42',
        'Booking reference KQ7-42M',
      ]),
    ],
  },
  {
    from: '佐藤 由紀 <yuki@friends.test>',
    subject: '春に会いましょう',
    hoursAgo: 28,
    unread: true,
    text: 'お元気ですか。\n\n四月にそちらへ行くことになりました。時間があれば、一緒に食事をしませんか。\n\n由紀',
  },
  {
    from: SCHOOL,
    subject: 'Parents’ evening: choose your time',
    hoursAgo: 33,
    text: 'Booking is now open at https://school.example.org/evening. Each appointment lasts ten minutes.\n\nPlease use the side entrance.',
  },
  {
    from: 'Station Road Dental <reception@dentist.test>',
    subject: 'A reminder of your appointment',
    hoursAgo: 55,
    text: 'We look forward to seeing you. If you can’t come, please tell us a day ahead.',
  },
  {
    from: 'Lucía Fernández <lucia@classes.test>',
    subject: 'Deberes para la próxima clase',
    hoursAgo: 76,
    text: '¡Hola a todos!\n\nPara la próxima clase, escribid diez frases sobre vuestro último viaje.\n\nUn saludo,\nLucía',
  },
  {
    from: BANK,
    subject: 'What to bring to your mortgage appointment',
    hoursAgo: 99,
    text: 'Please have these ready:\n\n- your last three payslips\n- a recent statement\n- photo ID',
  },
  {
    from: 'Central Library <loans@library.test>',
    subject: 'Your reservation is ready to collect',
    hoursAgo: 125,
    text: 'We will keep Middlemarch at the front desk for seven days.',
  },
  {
    from: SCHOOL,
    subject: 'School news',
    hoursAgo: 190,
    weekCount: 70,
    text: 'This week’s lunch menu, club times and lost property are at https://school.example.org/news.',
  },
  {
    folder: 'archive',
    from: 'Leisure Centre <swim@leisure.test>',
    subject: 'Swimming lessons are confirmed',
    hoursAgo: 480,
    text: 'Your twelve Saturday lessons start at 9:00. Bring a cap and goggles.',
  },
  {
    folder: 'Travel',
    from: RAIL,
    subject: 'Your railcard has been renewed',
    hoursAgo: 310,
    text: 'It is valid for another twelve months.',
  },
  {
    folder: 'Home/Bills',
    from: 'Brook Energy <bills@energy.test>',
    subject: 'Your statement is ready',
    hoursAgo: 260,
    text: 'You are £42.10 in credit. Your monthly payment stays the same.',
  },
  {
    folder: 'drafts',
    to: MAYA,
    subject: 'Ideas for Mum’s birthday',
    hoursAgo: 20,
    text: 'So far I have: theatre tickets, a pottery class,',
  },
  {
    folder: 'junk',
    from: 'Prize Desk <winner@prizes.test>',
    subject: 'You have been SELECTED!!!',
    hoursAgo: 14,
    unread: true,
    text: 'Claim your reward today at https://prizes.example.net/claim.',
  },
  {
    folder: 'trash',
    from: 'Timber & Nail <offers@hardware.example.com>',
    subject: 'Last day: 20% off paint',
    hoursAgo: 70,
    text: 'The offer ends at midnight.',
  },
];
