import { alarmsManifest } from './screens/alarms/manifest.js';
import { calculatorManifest } from './screens/calculator/manifest.js';
import { calendarManifest } from './screens/calendar/manifest.js';
import { converterManifest } from './screens/converter/manifest.js';
import { goalsManifest } from './screens/goals/manifest.js';
import { mailManifest } from './screens/mail/manifest.js';
import { notesManifest } from './screens/notes/manifest.js';
import { remindersManifest } from './screens/reminders/manifest.js';
import { routinesManifest } from './screens/routines/manifest.js';
import { stopwatchManifest } from './screens/stopwatch/manifest.js';
import { shoppingManifest } from './screens/shopping/manifest.js';
import { tasksManifest } from './screens/tasks/manifest.js';
import { timerManifest } from './screens/timer/manifest.js';

/** @type {import('./context/ToolsContext.js').ToolManifest[]} Every tool, in default order. */
export const TOOLS = [
  calendarManifest,
  mailManifest,
  tasksManifest,
  notesManifest,
  remindersManifest,
  alarmsManifest,
  routinesManifest,
  goalsManifest,
  shoppingManifest,
  timerManifest,
  stopwatchManifest,
  calculatorManifest,
  converterManifest,
];
