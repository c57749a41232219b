import { createImportReport } from '../createImportReport.js';
import { createFileError } from '../importErrors.js';
import { assertImportSize } from '../importLimits.js';
import { runSteps } from '../steps.js';
import { decodeContentLines } from './decodeContentLines.js';
import { planCalendarsInSteps } from './planCalendars.js';
import { readCalendarEntries } from './readCalendarEntries.js';
import { readComponents } from './readComponents.js';

/**
 * Plans the events of one iCalendar file without pausing, as an invitation or a command needs. The
 * files that the user chooses go through `readImport`, which takes the same steps.
 * @param {{
 *   bytes: Uint8Array,
 *   fileName: string,
 *   existingCalendars?: object[],
 *   existingEvents?: object[],
 * }} source The existing records exclude deleted ones.
 * @returns {import('./planCalendars.js').CalendarPlan & {warnings: string[]}} `warnings` are the
 *   omissions, as one sentence per problem.
 * @throws {import('@daysheaf/core').ServiceError} With reason `invalidFile` and a sentence for the
 *   user in `details.explanation`.
 */
export function parseCalendarFile({
  bytes,
  fileName,
  existingCalendars = [],
  existingEvents = [],
}) {
  assertImportSize(bytes.length);
  if (/\.zip$/i.test(fileName)) {
    throw createFileError(
      'fileName has the extension .zip',
      'This is a ZIP archive. Unpack it and choose one of the .ics files inside.',
    );
  }
  const report = createImportReport();
  const root = runSteps(readComponents(runSteps(decodeContentLines(bytes)), report));
  const content = { fileName, ...runSteps(readCalendarEntries(root, report)) };
  const stored = { existingCalendars, existingEvents };
  const plan = runSteps(planCalendarsInSteps([content], stored, report));
  return { ...plan, warnings: report.listWarnings() };
}
