import { getOrCompute } from '@daysheaf/core';
import { createFileError, quoteText } from '../importErrors.js';
import { assertImportCount } from '../importLimits.js';

/**
 * @typedef {object} Component
 * @property {string} name In upper case.
 * @property {Map<string, string[]>} lines Unparsed content lines by upper-case property name.
 * @property {Component[]} children
 */

const CONTENT_LINE_PATTERN = /^\s*([\w.-]+)\s*[;:]/;

const createComponent = (name) => ({ name, lines: new Map(), children: [] });

function createTruncationError() {
  return createFileError(
    'The file ends inside a component',
    'This calendar file is incomplete: it stops before its END:VCALENDAR line. Download or export it again.',
  );
}

function assertWholeCalendar(text) {
  if (!/\S/.test(text)) {
    throw createFileError('The file is empty', 'This file is empty. Export the calendar again.');
  }
  if (!/^[^\S\n]*BEGIN[ \t]*:[ \t]*VCALENDAR/im.test(text)) {
    throw createFileError(
      'The file has no BEGIN:VCALENDAR line',
      'This is not a calendar file: read as UTF-8 text, it has no BEGIN:VCALENDAR line. Choose an .ics file exported from your calendar app.',
    );
  }
  assertImportCount(text.match(/^BEGIN[ \t]*:[ \t]*VEVENT/gim)?.length ?? 0, 'events');
}

function readComponentName(line) {
  const name = line
    .slice(line.indexOf(':') + 1)
    .trim()
    .toUpperCase();
  if (name.includes(':')) {
    throw createFileError(
      'A BEGIN or END line continues with another content line',
      `This calendar file has lines that are indented or run together, at ${quoteText(line.trim())}. Export it again.`,
    );
  }
  return name;
}

/**
 * Splits iCalendar text into components. Properties stay unparsed, so that a damaged one affects
 * only its own event, and unused ones cost little. Text outside any component is ignored.
 * @param {string} text Unfolded lines.
 * @param {import('../createImportReport.js').ImportReport} report
 * @returns {Component} A nameless component that contains the file's top-level ones.
 * @throws {import('@daysheaf/core').ServiceError} When `text` is not a whole calendar.
 */
export function readComponents(text, report) {
  assertWholeCalendar(text);
  const stack = [createComponent('')];
  for (let startIndex = 0; startIndex < text.length;) {
    const breakIndex = text.indexOf('\n', startIndex);
    const line = text.slice(startIndex, breakIndex < 0 ? text.length : breakIndex);
    startIndex += line.length + 1;
    const component = stack[stack.length - 1];
    const propertyName = CONTENT_LINE_PATTERN.exec(line)?.[1].toUpperCase();

    if (propertyName === 'BEGIN') {
      const child = createComponent(readComponentName(line));
      component.children.push(child);
      stack.push(child);
    } else if (stack.length === 1) {
      continue;
    } else if (propertyName === 'END') {
      if (readComponentName(line) === stack.pop().name) continue;
      if (breakIndex < 0 && !/VCALENDAR/i.test(line)) throw createTruncationError();
      throw createFileError(
        'An END line does not match its BEGIN line',
        `This calendar file is damaged: it has ${quoteText(line)} where ${quoteText(`END:${component.name}`)} belongs. Export it again.`,
      );
    } else if (propertyName) {
      getOrCompute(component.lines, propertyName, () => []).push(line);
    } else if (line.trim()) {
      report.addWarning('Lines that are not calendar data were left out', line);
    }
  }
  if (stack.length > 1) throw createTruncationError();
  return stack[0];
}
