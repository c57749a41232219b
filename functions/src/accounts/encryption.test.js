import { decryptValue, encryptValue } from './encryption.js';

const createKey = (byte, length = 32) => Buffer.alloc(length, byte).toString('base64');
const options = { key: createKey(1), context: ['user', 'account'] };
const value = { password: 'pässword' };

test('each encryption of a value differs and decrypts to it', () => {
  const texts = [encryptValue(value, options), encryptValue(value, options)];
  expect(texts[0]).not.toBe(texts[1]);
  expect(texts.map((text) => decryptValue(text, options))).toEqual([value, value]);
});

test.each([
  { key: createKey(2) },
  { context: ['other', 'account'] },
  { context: ['user', 'other'] },
])('decryption fails with %j', (changes) => {
  expect(() => decryptValue(encryptValue(value, options), { ...options, ...changes })).toThrow(
    expect.objectContaining({ reason: 'needsReauth' }),
  );
});

test('decryption fails if any byte has changed', () => {
  const bytes = Buffer.from(encryptValue(value, options), 'base64');
  for (const [index, byte] of bytes.entries()) {
    const text = Buffer.from(bytes.with(index, byte ^ 1)).toString('base64');
    expect(() => decryptValue(text, options)).toThrow('failed authentication');
  }
});

test('a malformed key is a configuration error, not a reason to reconnect', () => {
  const text = encryptValue(value, options);
  expect(() => decryptValue(text, { ...options, key: createKey(1, 16) })).toThrow('key length');
});
