/** Each sentence describes what the code does. docs/settings.md names the source of each section. */
export const PRIVACY_SECTIONS = [
  {
    icon: 'ban-outline',
    title: 'No ads, and nothing sold',
    description:
      'Daysheaf has no advertising, analytics or tracking. Your data is never sold, and is used only to run the app for you.',
  },
  {
    icon: 'cloud-outline',
    title: 'In your account',
    description:
      'Your tasks, notes, events and other entries are on your devices and, so that they sync, on our server, which Google’s Firebase hosts. So are your email address, your plan and most settings. No other user can read them. They aren’t end-to-end encrypted, so those who run the server could. An email service delivers your sign-in codes.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Only on your device',
    description:
      'Events from your phone’s own calendars, the stopwatch and the calculator’s history stay on the device. Files that you import are read there too. Daysheaf never sees your face or fingerprint.',
  },
  {
    icon: 'mail-outline',
    title: 'Connected mail and calendars',
    description:
      'The server keeps the access to these accounts, encrypted, and a copy of their events. Mail passes through the server, which notes what you snooze and whether a message was sent, but keeps no content unless you copy it into a task, note or event. A sender’s images load only when you ask. Disconnecting an account deletes the access and the copy.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Locked notes',
    description:
      'A locked note’s text and images are encrypted on your device. We don’t have your passcode or recovery code, so we can’t open them. Someone with the stored note could try guessing, so a long passcode matters. Its title, folder and dates aren’t encrypted.',
  },
  {
    icon: 'pulse-outline',
    title: 'Diagnostics',
    description:
      'The app sends no usage or crash reports. The server logs which kind of error happened, never your content. Its host also logs requests, with their internet address. To limit sign-in codes, the server briefly keeps that address in a scrambled form.',
  },
  {
    icon: 'trash-outline',
    title: 'Leaving',
    description:
      'What you delete stays in Trash for 30 days. You can export your entries at any time, also without a plan. Deleting your account removes your data and connected accounts from the server, which keeps only a marker that the account was deleted.',
  },
];
