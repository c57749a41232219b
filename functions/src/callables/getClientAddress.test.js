import { getClientAddress } from './getClientAddress.js';

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['198.51.100.7, 192.0.2.1', '192.0.2.1'],
  ['not an address,192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:DB8:0:1:aaaa::1', '2001:db8:0:1::/64'],
  ['unknown', null],
  [undefined, null],
])('X-Forwarded-For %j gives %j', (forwardedFor, expectedAddress) => {
  expect(getClientAddress(forwardedFor)).toBe(expectedAddress);
});
