import { FOCUS_OPTIONS } from '../../shared/profileOptions.js';

const WAKE_TIMES = ['05:00', '06:00', '07:00', '08:00', '09:00'];

/** The onboarding questions in order. Each answers one `field` of the profile. */
export const QUESTIONS = [
  {
    id: 'focus',
    field: 'focus',
    title: 'What fills most of your day?',
    description: 'Welcome! Four quick questions set Daysheaf up for you.',
    listOptions: () => FOCUS_OPTIONS,
  },
  {
    id: 'wake-time',
    field: 'wakeTime',
    title: 'When do you usually wake up?',
    description: 'Pick the closest. You can set it to the minute in Settings.',
    listOptions: ({ formatter }) =>
      WAKE_TIMES.map((time) => ({ value: time, label: formatter.formatTimeOfDay(time) })),
  },
  {
    id: 'tools',
    field: 'pinnedTools',
    title: 'Which tools matter most?',
    description: 'Your picks are pinned and come first.',
    listOptions: ({ tools }) =>
      tools.map(({ id, title, icon }) => ({ value: id, label: title, icon: `${icon}-outline` })),
  },
  {
    id: 'lock',
    field: 'lockEnabled',
    title: 'Lock Daysheaf when you leave?',
    description:
      'Unlock with your face, your fingerprint or a passcode that you set after signing up.',
    listOptions: () => [
      {
        value: true,
        label: 'Yes, lock it',
        icon: 'lock-closed-outline',
        description: 'Unlock when you open it, and after a minute away.',
      },
      {
        value: false,
        label: 'Not now',
        icon: 'lock-open-outline',
        description: 'You can turn it on in Settings.',
      },
    ],
  },
];
