import { createTextSharing } from './createTextSharing.web.js';

const CONTENT = { title: 'Groceries', text: 'Milk' };
const rejectWith = (name) => () => Promise.reject(new DOMException('', name));

test.each([
  ['shares', true, async () => {}],
  ['is dismissed', true, rejectWith('AbortError')],
  ['is not allowed', false, rejectWith('NotAllowedError')],
  ['is missing', false, undefined],
])('when the share sheet %s, shareText resolves to %j', async (title, expected, share) => {
  Object.defineProperty(globalThis, 'navigator', { value: { share }, configurable: true });
  expect(await createTextSharing().shareText(CONTENT)).toBe(expected);
});
