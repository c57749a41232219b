import { ServiceError } from '@daysheaf/core';
import { createLogger } from './createLogger.js';

function captureEntry(level, ...parameters) {
  const output = { [level]: jest.fn() };
  createLogger(output)[level](...parameters);
  return JSON.parse(output[level].mock.calls[0][0]);
}

test('an error is recorded by name, reason, code and source location', () => {
  const cause = Object.assign(new Error('Request failed.'), { code: 'auth/user-disabled' });
  const error = new ServiceError('unauthenticated', 'Request failed.', { cause });
  expect(captureEntry('error', 'syncFailed', error)).toMatchObject({
    event: 'syncFailed',
    error: {
      name: 'ServiceError',
      reason: 'unauthenticated',
      frames: expect.arrayContaining([expect.stringMatching(/^createLogger\.test\.js:\d+:\d+$/)]),
      cause: { code: 'auth/user-disabled' },
    },
  });
});

test('user content in messages, details, causes and thrown strings is omitted', () => {
  const content = 'Biopsy results\n    at biopsy.js:10:30';
  const error = new ServiceError('invalidArgument', content, {
    details: { title: content },
    cause: new Error(content, { cause: content }),
  });
  for (const value of [error, content]) {
    expect(JSON.stringify(captureEntry('warn', 'saveFailed', value))).not.toMatch(/biopsy/i);
  }
});

test('fields keep only numbers, booleans and named identifiers', () => {
  const safeFields = { recordCount: 3, isRetry: false, collection: 'tasks' };
  const fields = { ...safeFields, title: 'Biopsy', reason: 'a@example.test', record: { id: 1 } };
  expect(captureEntry('info', 'pushed', null, fields)).toEqual({ event: 'pushed', ...safeFields });
});

test('a cyclic cause is cut off', () => {
  const error = new Error('Cycle.');
  error.cause = error;
  expect(captureEntry('error', 'failed', error).error.cause.cause.cause.cause).toBeUndefined();
});
