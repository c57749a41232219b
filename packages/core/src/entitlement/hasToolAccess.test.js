import { DAY_MS } from '@daysheaf/config';
import { hasToolAccess } from './hasToolAccess.js';

const expiresAt = Date.parse('2027-02-01T00:00:00Z');

test.each(['trial', 'active', 'grace'])('%s opens the tools for 3 unverified days', (status) => {
  expect(hasToolAccess({ status, expiresAt }, expiresAt - 1)).toBe(true);
  expect(hasToolAccess({ status, expiresAt }, expiresAt + 3 * DAY_MS - 1)).toBe(true);
  expect(hasToolAccess({ status, expiresAt }, expiresAt + 3 * DAY_MS)).toBe(false);
});

test('an expired or missing entitlement opens nothing', () => {
  expect(hasToolAccess({ status: 'expired', expiresAt }, expiresAt - DAY_MS)).toBe(false);
  expect(hasToolAccess(null, 0)).toBe(false);
});
