import { getOrCompute } from '@daysheaf/core';
import { createFileError, quoteText } from '../importErrors.js';
import { assertImportCount } from '../importLimits.js';

/**
 * @typedef {object} Component
 * @property {string} name In upper case.
 * @property {Map<string, string[]>} lines Unparsed content lines by upper-case property name.
 * @property {Component[]} children
 */

/** Finds the first line of a calendar. */
export const CALENDAR_START_PATTERN = /^[^\S\r\n]*BEGIN[ \t]*:[ \t]*VCALENDAR/im;
const CONTENT_LINE_PATTERN = /^\s*([\w.-]+)\s*[;:]/;

const createComponent = (name) => ({ name, lines: new Map(), children: [] });

function createTruncationError() {
  return createFileError(
    'The file ends inside a component',
    'This calendar file is incomplete: it stops before its END:VCALENDAR line. Download or export it again.',
  );
}

function* assertWholeCalendar(blocks) {
  let hasText = false;
  let hasCalendar = false;
  let eventCount = 0;
  for (const block of blocks) {
    hasText ||= /\S/.test(block);
    hasCalendar ||= CALENDAR_START_PATTERN.test(block);
    eventCount += block.match(/^BEGIN[ \t]*:[ \t]*VEVENT/gim)?.length ?? 0;
    yield;
  }
  if (!hasText) {
    throw createFileError('The file is empty', 'This file is empty. Export the calendar again.');
  }
  if (!hasCalendar) {
    throw createFileError(
      'The file has no BEGIN:VCALENDAR line',
      'This is not a calendar file: read as UTF-8 text, it has no BEGIN:VCALENDAR line. Choose an .ics file exported from your calendar app.',
    );
  }
  assertImportCount(eventCount, 'events');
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

function addLine(stack, line, isLastLine, report) {
  const component = stack[stack.length - 1];
  const propertyName = CONTENT_LINE_PATTERN.exec(line)?.[1].toUpperCase();
  if (propertyName === 'BEGIN') {
    const child = createComponent(readComponentName(line));
    component.children.push(child);
    stack.push(child);
  } else if (stack.length === 1) {
    return;
  } else if (propertyName === 'END') {
    if (readComponentName(line) === stack.pop().name) return;
    if (isLastLine && !/VCALENDAR/i.test(line)) throw createTruncationError();
    throw createFileError(
      'An END line does not match its BEGIN line',
      `This calendar file is damaged: it has ${quoteText(line)} where ${quoteText(`END:${component.name}`)} belongs. Export it again.`,
    );
  } else if (propertyName) {
    getOrCompute(component.lines, propertyName, () => []).push(line);
  } else if (line.trim()) {
    report.addWarning('Lines that are not calendar data were left out', line.slice(0, 200));
  }
}

/**
 * Splits iCalendar text into components. Properties stay unparsed, so that a damaged one affects
 * only its own event, and unused ones cost little. Text outside any component is ignored.
 * @param {string[]} blocks From `decodeContentLines`.
 * @param {import('../createImportReport.js').ImportReport} report
 * @returns {import('../steps.js').Steps<Component>} A nameless component that contains the file's
 *   top-level ones.
 * @throws {import('@daysheaf/core').ServiceError} When `blocks` is not a whole calendar.
 */
export function* readComponents(blocks, report) {
  yield* assertWholeCalendar(blocks);
  const stack = [createComponent('')];
  for (const [blockIndex, block] of blocks.entries()) {
    const lines = block.split('\n');
    const lastIndex = blockIndex === blocks.length - 1 ? lines.length - 1 : -1;
    lines.forEach((line, index) => addLine(stack, line, index === lastIndex, report));
    yield;
  }
  if (stack.length > 1) throw createTruncationError();
  return stack[0];
}
