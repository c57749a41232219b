import { write } from 'firebase-functions/logger';
import { convertToHttpsError } from './convertToHttpsError.js';

jest.mock('firebase-functions/logger');

test("an unexpected error's message reaches neither the client nor the log", () => {
  const error = Object.assign(new TypeError('Dentist\n    at Elm Street'), { code: 3 });
  const httpsError = convertToHttpsError(error);

  expect(httpsError).toMatchObject({ code: 'internal', details: { reason: 'unavailable' } });
  const [entry] = write.mock.lastCall;
  expect(entry.error).toMatchObject({ name: 'TypeError', code: 3 });
  expect(entry.error.frames[0]).toContain('convertToHttpsError.test.js');
  expect(JSON.stringify([httpsError, entry])).not.toMatch(/Dentist|Elm Street/);
});
