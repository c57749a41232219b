/** The entries of this mock of expo-secure-store, which enforces the key alphabet and size limit. */
export const keychain = new Map();

const MAX_VALUE_BYTES = 2048;

function assertValidKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key "${key}".`);
}

export const getItemAsync = jest.fn(async (key) => {
  assertValidKey(key);
  return keychain.get(key) ?? null;
});

export const setItemAsync = jest.fn(async (key, value) => {
  assertValidKey(key);
  const bytes = Buffer.from(value);
  if (bytes.length > MAX_VALUE_BYTES) throw new Error(`The value has ${bytes.length} bytes.`);
  keychain.set(key, bytes.toString());
});

export const deleteItemAsync = jest.fn(async (key) => {
  assertValidKey(key);
  keychain.delete(key);
});
