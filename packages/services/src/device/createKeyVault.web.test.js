import { addAuthenticator } from '../../../../dev/stack/addAuthenticator.js';
import { registerBrowser } from '../testSupport/browserPages.js';

const openProfile = registerBrowser([
  'device/createKeyVault.web.js',
  'storage/createSecureStorage.web.js',
  'storage/createStorage.web.js',
]);

const SECRET = Array.from({ length: 32 }, (_, index) => index);

async function openVault({ hasPrf }) {
  const page = await (await openProfile())();
  const { setUserVerified } = await addAuthenticator(page, { hasPrf });
  await page.evaluate(() => {
    const { createKeyVault, createSecureStorage, createStorage } = window.adapters;
    const random = { getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) };
    window.vault = createKeyVault({ secureStorage: createSecureStorage(createStorage()), random });
  });
  return {
    setUserVerified,
    getState: () => page.evaluate(() => window.vault.getState()),
    storeKey: () =>
      page.evaluate(
        (bytes) => window.vault.storeKeys([{ id: 'key', secret: Uint8Array.from(bytes) }]),
        SECRET,
      ),
    readSecrets: () =>
      page.evaluate(async () => (await window.vault.readKeys())?.map(({ secret }) => [...secret])),
  };
}

test('with the PRF extension, a key returns only to a verified user', async () => {
  const vault = await openVault({ hasPrf: true });
  expect(await vault.storeKey()).toBe(true);
  expect(await vault.getState()).toMatchObject({ keyIds: ['key'], needsRegistration: false });
  expect(await vault.readSecrets()).toEqual([SECRET]);
  await vault.setUserVerified(false);
  expect(await vault.readSecrets()).toBeUndefined();
});

test('without the extension, a credential is registered and no key is stored', async () => {
  const vault = await openVault({ hasPrf: false });
  expect(await vault.storeKey()).toBe(true);
  expect(await vault.getState()).toMatchObject({ keyIds: [], needsRegistration: false });
  expect(await vault.readSecrets()).toBeUndefined();
});

test('a refused registration stores nothing', async () => {
  const vault = await openVault({ hasPrf: true });
  await vault.setUserVerified(false);
  expect(await vault.storeKey()).toBe(false);
  expect(await vault.getState()).toMatchObject({ keyIds: [], needsRegistration: true });
});
