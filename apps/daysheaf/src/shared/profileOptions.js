/** The choices for the profile's `focus`. */
export const FOCUS_OPTIONS = [
  {
    value: 'work',
    label: 'Work',
    icon: 'briefcase-outline',
    description: 'Today starts with your schedule.',
  },
  {
    value: 'personal',
    label: 'Personal',
    icon: 'home-outline',
    description: 'Today starts with your tasks.',
  },
  {
    value: 'both',
    label: 'Both',
    icon: 'layers-outline',
    description: 'Anything overdue first, then your schedule.',
  },
];
