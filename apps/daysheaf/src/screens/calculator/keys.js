/** The keys other than digits. One without `text` or `icon` shows the locale's decimal mark. */
export const KEYS = {
  '.': { label: 'Decimal point', kind: 'number' },
  sign: { label: 'Change sign', text: '+/−', kind: 'number' },
  '+': { label: 'Plus', text: '+', kind: 'operator' },
  '-': { label: 'Minus', text: '−', kind: 'operator' },
  '*': { label: 'Times', text: '×', kind: 'operator' },
  '/': { label: 'Divided by', text: '÷', kind: 'operator' },
  '=': { label: 'Equals', text: '=', kind: 'equals' },
  '%': { label: 'Percent', text: '%', kind: 'function' },
  '(': { label: 'Open bracket', text: '(', kind: 'function' },
  ')': { label: 'Close bracket', text: ')', kind: 'function' },
  backspace: { label: 'Backspace', icon: 'backspace-outline', kind: 'function' },
  clear: { label: 'Clear', text: 'Clear', kind: 'command' },
  copy: { label: 'Copy', text: 'Copy', kind: 'command' },
  paste: { label: 'Paste', text: 'Paste', kind: 'command' },
};

export const PORTRAIT_ROWS = [
  ['copy', 'paste', 'clear', 'backspace'],
  ['(', ')', '%', '/'],
  ['7', '8', '9', '*'],
  ['4', '5', '6', '-'],
  ['1', '2', '3', '+'],
  ['sign', '0', '.', '='],
];

export const LANDSCAPE_ROWS = [
  ['7', '8', '9', '/', 'clear', 'backspace'],
  ['4', '5', '6', '*', '(', ')'],
  ['1', '2', '3', '-', 'copy', 'paste'],
  ['sign', '0', '.', '+', '%', '='],
];
