import { scryptSync } from 'node:crypto';
import { getPublicKey } from './envelopes.js';
import {
  createPasscodeParameters,
  createRecoveryCode,
  derivePasscodeKey,
  deriveRecoveryKey,
  unwrapSecret,
  wrapSecret,
} from './keyWraps.js';

const random = { getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) };
const PARAMETERS = { salt: 'ab'.repeat(16), logCost: 10 };

test('a passcode key is scrypt of the normalised passcode', async () => {
  const expected = scryptSync('caf\u00e9 1234', Buffer.from(PARAMETERS.salt, 'hex'), 32, {
    N: 1024,
  });
  const onProgress = jest.fn();
  for (const passcode of ['caf\u00e9 1234', 'cafe\u0301 １２３４']) {
    expect([...(await derivePasscodeKey(passcode, PARAMETERS, onProgress))]).toEqual([...expected]);
  }
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('each new passcode gets its own salt and 32 MiB of memory', () => {
  const [first, second] = [random, random].map(createPasscodeParameters);
  expect(first.salt).not.toBe(second.salt);
  expect(128 * 8 * 2 ** first.logCost).toBe(32 * 2 ** 20);
});

test('a recovery code has six groups, and uses all 32 characters', () => {
  const codes = Array.from({ length: 100 }, () => createRecoveryCode(random));
  for (const code of codes)
    expect(code).toMatch(/^([0-9A-HJKMNP-TV-Z]{4}-){5}[0-9A-HJKMNP-TV-Z]{4}$/);
  expect(new Set(codes.join('').replaceAll('-', '')).size).toBe(32);
});

test.each(['ab01 1xyz', ' AB011XYZ\n', 'abOl–Ixyz'])('%j is read as the code AB01-1XYZ', (text) => {
  expect(deriveRecoveryKey(text)).toEqual(deriveRecoveryKey('AB01-1XYZ'));
});

test('a wrap opens only undamaged, with its wrapping key and for its public key', () => {
  const [secret, wrappingKey, otherBytes] = [32, 32, 32].map(random.getBytes);
  const options = { wrappingKey, publicKey: getPublicKey(secret) };
  const envelope = wrapSecret(secret, { wrappingKey, random });
  const damagedEnvelope = envelope.slice(0, -1) + (envelope.endsWith('A') ? 'B' : 'A');

  expect(unwrapSecret(envelope, options)).toEqual(secret);
  expect(unwrapSecret(damagedEnvelope, options)).toBeNull();
  expect(unwrapSecret(envelope, { ...options, wrappingKey: otherBytes })).toBeNull();
  expect(unwrapSecret(envelope, { ...options, publicKey: getPublicKey(otherBytes) })).toBeNull();
});
