import { createCsvAttachment, createImageAttachment, createPdfAttachment } from './sampleFiles.js';

const PRIYA = 'Priya Raman <priya.raman@company.test>';
const DANIEL = '"Weiß, Daniel" <daniel.weiss@company.test>';
const GRACE = 'Grace Adeyemi <grace.adeyemi@company.test>';

/** Lists the sample mail of the Microsoft account; see `createSampleMail` for the entries. */
export const listWorkMessages = ({ workshop }) => [
  {
    from: PRIYA,
    cc: DANIEL,
    subject: 'Checkout launch date',
    hoursAgo: 27,
    text: 'Hi Sam,\n\nSales would like to announce the new checkout next week. Are we ready?\n\nPriya',
    replies: [
      {
        hoursAgo: 25,
        text: 'Nearly. Card payments are done; refunds need two more days of testing.',
      },
      {
        hoursAgo: 21,
        text: 'Could we launch to a tenth of customers first, and handle their refunds by hand?',
      },
      { hoursAgo: 19, text: 'That works for me, if Support agrees.' },
      {
        hoursAgo: 1.1,
        unread: true,
        text: 'Support is happy with that. Can you send me two sentences for the announcement today?',
      },
    ],
  },
  {
    from: 'Product team <product@company.test>',
    subject: `Invitation: ${workshop.title}`,
    hoursAgo: 3.2,
    unread: true,
    text: workshop.notes,
    event: workshop,
  },
  {
    from: DANIEL,
    subject: 'Figures for the budget meeting',
    hoursAgo: 4.6,
    unread: true,
    flagged: true,
    text: 'The summary and the figures behind it are attached. Travel is the only line over budget.\n\nDaniel',
    attachments: [
      createPdfAttachment('Budget summary.pdf', [
        'Budget summary',
        'Planned: 61,000',
        'Spent: 58,450',
      ]),
      createCsvAttachment('Budget.csv', [
        'Line,Planned,Spent',
        'Software,24000,22100',
        'Research,30000,27900',
        'Travel,7000,8450',
      ]),
    ],
  },
  {
    from: GRACE,
    subject: 'Banner for the sign-in page',
    hoursAgo: 7.5,
    text: 'Here is the darker version that we talked about. Too gloomy?',
    attachments: [createImageAttachment('dusk')],
  },
  {
    from: 'ليلى حداد <layla@partner.test>',
    subject: 'موعد الاجتماع القادم',
    hoursAgo: 24,
    unread: true,
    html: '<div dir="rtl"><p>مرحباً سام،</p><p>شكراً على العرض. هل يناسبك أن نجتمع الأسبوع القادم الساعة 10:00؟</p><p>مع التحية،<br>ليلى</p></div>',
  },
  {
    from: 'IT Service Desk <it@company.test>',
    subject:
      'Planned maintenance of the office network, the VPN and the shared drives this weekend: what you need to do',
    hoursAgo: 31,
    html: '<p>Before you leave on Friday:</p><ol><li>Save your work.</li><li>Leave your laptop <b>switched on</b>.</li></ol><p>Questions? <a href="mailto:it@company.test">Write to us</a>.</p>',
  },
  {
    from: 'Recruiting team <recruiting@company.test>',
    subject: 'Questions for the support engineer interview',
    hoursAgo: 45,
    text: 'You have the second half: debugging and writing to customers. Please send your notes the same day.',
  },
  {
    from: 'Expenses <no-reply@company.test>',
    replyTo: 'finance@company.test',
    subject: 'Your claim was approved',
    hoursAgo: 53,
    text: '£86.40 will be paid with your next salary.',
  },
  {
    from: GRACE,
    subject: '',
    hoursAgo: 72,
    text: 'You left your charger in Room 2. It’s on my desk.',
  },
  {
    from: 'Олена Коваль <olena@supplier.test>',
    subject: 'Дякуємо за зустріч / Thank you for the call',
    hoursAgo: 95,
    text: 'Дякуємо за розмову!\n\nThank you for the call. Our revised offer will follow this week.',
  },
  {
    from: 'Trade Fair Office <visitors@fair.example.org>',
    subject: 'Your visitor badge',
    hoursAgo: 120,
    text: 'Collect your badge at the entrance of hall 3. Doors open at 9:00.',
  },
  {
    from: 'Platform team <platform@company.test>',
    subject: 'Release notes',
    hoursAgo: 160,
    weekCount: 90,
    text: 'This week’s release is live. The list of changes is at https://wiki.example.com/releases.',
  },
  {
    folder: 'archive',
    from: PRIYA,
    subject: 'Offsite venue is booked',
    hoursAgo: 220,
    text: 'We have the Riverside conference centre for the whole day.',
  },
  {
    folder: 'Projects/Checkout',
    from: GRACE,
    subject: 'What we learnt from the usability tests',
    hoursAgo: 200,
    text: 'Seven of eight people paid without help. The eighth looked for a voucher field.',
  },
  {
    folder: 'sent',
    to: DANIEL,
    subject: 'Quarterly report outline',
    hoursAgo: 66,
    text: 'I plan three parts: results, risks and next quarter. Anything to add?',
  },
  {
    folder: 'junk',
    from: 'Lead Rocket <sales@leads.test>',
    subject: 'Quick question',
    hoursAgo: 40,
    unread: true,
    text: 'Would you like 10,000 new customers by Friday?',
  },
];
