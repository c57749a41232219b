import { resolveEntitlement } from './resolveEntitlement.js';

const NOW_MS = 100;
const createTerm = (expiresAt) => ({ plan: 'yearly', status: 'active', expiresAt });

test.each([
  ['a grant', { grant: createTerm(200) }, true],
  ['an expired grant', { grant: createTerm(50) }, true],
  [
    'a grant after an expired purchase',
    { grant: createTerm(200), purchase: { ...createTerm(50), status: 'expired' } },
    true,
  ],
  [
    'a grant after a purchase that may have renewed',
    { grant: createTerm(200), purchase: createTerm(50) },
    false,
  ],
  [
    'a grant beside a current purchase',
    { grant: createTerm(300), purchase: createTerm(200) },
    false,
  ],
  ['a purchase', { purchase: createTerm(200) }, false],
  ['a purchase that expired last', { grant: createTerm(20), purchase: createTerm(50) }, false],
])('isGranted for %s', (title, subscription, isGranted) => {
  expect(resolveEntitlement(subscription, NOW_MS).isGranted).toBe(isGranted);
});
