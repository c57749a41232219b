import * as productionFunctions from './index.js';
import { CALLABLES } from './src/createFunctions.js';

test('the production entry exports every function', () => {
  expect(Object.keys(productionFunctions).sort()).toEqual(
    [
      ...Object.keys(CALLABLES),
      'handleProviderCallback',
      'handleAccountCallback',
      'scheduleAccountSyncs',
      'syncAccountTask',
      'scheduleTrashPurges',
      'purgeTrashTask',
      'scheduleAccountDeletions',
      'deleteAccountTask',
    ].sort(),
  );
});

test('the production entry refuses purchases', async () => {
  const call = productionFunctions.verifyPurchase.run({
    auth: { uid: 'buyer', token: {} },
    data: { purchaseToken: 'token' },
    rawRequest: { headers: {} },
  });
  await expect(call).rejects.toMatchObject({ details: { reason: 'purchasesUnavailable' } });
});
