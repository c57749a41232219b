/** Task priorities, indexed by `value`. */
export const PRIORITIES = [
  { value: 0, label: 'None' },
  { value: 1, label: 'Low', tone: 'accent' },
  { value: 2, label: 'Medium', tone: 'warning' },
  { value: 3, label: 'High', tone: 'error' },
];
