import { parseLinkAddress } from './links.js';

test.each([
  [' example.test/a?b ', 'https://example.test/a?b'],
  ['example.test:8080/a', 'https://example.test:8080/a'],
  ['HTTP://example.test', 'HTTP://example.test'],
  ['ana@example.test', 'mailto:ana@example.test'],
  ['example.test/@ana.b', 'https://example.test/@ana.b'],
  ['+44 (20) 7946-0000', 'tel:+442079460000'],
  ['tel:112', 'tel:112'],
])('parseLinkAddress(%j) is %j', (address, expectedUrl) => {
  expect(parseLinkAddress(address)).toBe(expectedUrl);
});

test.each([
  '',
  'word',
  'two words.test',
  'https://',
  'javascript:a.b()',
  'data:text/html,a.b',
  'file:///a.txt',
  'daysheaf://settings',
])('parseLinkAddress(%j) is null', (address) => {
  expect(parseLinkAddress(address)).toBeNull();
});
