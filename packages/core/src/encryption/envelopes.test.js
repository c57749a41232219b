import {
  createDecipheriv,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import { decrypt, decryptText, encrypt, getPublicKey } from './envelopes.js';

const TEXT = 'Grüße 🌾';
const secret = Uint8Array.from({ length: 32 }, (_, index) => index);
const purpose = 'noteBody';
const random = { getBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)) };

// Users' notes depend on these values, so they must never be regenerated.
const STORED_PUBLIC_KEY = 'gYd13u7kQCBcFQRiLk2CtqMr+/coTe/ySZoyMab0fzM=';
const STORED_ENVELOPES = {
  1: '1MpHxAZDJrgcQROShPAmP0A4XjxZ0dsSDx4bc0gJqzzbu6mr/RoojBg==',
  2: '20LiMKPZEeTpiNpPsFmTZXx0rG08cZZ0CvBDMx/byfyfNG55TwIOdHZv/TA6gn2/+1acFbZSSf2VxG/FRGu/vd+NagQMqiTYs',
};

// The DER headers of an X25519 key in RFC 8410.
const PRIVATE_KEY_HEADER = Buffer.from('302e020100300506032b656e04220420', 'hex');
const PUBLIC_KEY_HEADER = Buffer.from('302a300506032b656e032100', 'hex');

const deriveKey = (material, label, salt = '') =>
  Buffer.from(hkdfSync('sha256', material, salt, `daysheaf/${label}`, 32));

function decryptAesGcm(key, bytes) {
  const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12));
  decipher.setAuthTag(bytes.subarray(-16));
  return Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]).toString();
}

function decryptWithNode(envelope) {
  const bytes = Buffer.from(envelope.slice(1), 'base64');
  if (envelope[0] === '1') return decryptAesGcm(deriveKey(secret, purpose), bytes);
  const oneTimeKey = bytes.subarray(0, 32);
  const privateKey = Buffer.concat([PRIVATE_KEY_HEADER, deriveKey(secret, 'x25519')]);
  const publicKey = Buffer.concat([PUBLIC_KEY_HEADER, oneTimeKey]);
  const sharedSecret = diffieHellman({
    privateKey: createPrivateKey({ key: privateKey, format: 'der', type: 'pkcs8' }),
    publicKey: createPublicKey({ key: publicKey, format: 'der', type: 'spki' }),
  });
  return decryptAesGcm(deriveKey(sharedSecret, purpose, oneTimeKey), bytes.subarray(32));
}

const expectRefusal = (envelope, options) =>
  expect(() => decrypt(envelope, { secret, purpose, ...options })).toThrow(
    expect.objectContaining({ reason: 'decryptionFailed' }),
  );

test('the public key of a secret never changes', () => {
  expect(getPublicKey(secret)).toBe(STORED_PUBLIC_KEY);
});

describe.each([
  ['1', { secret }],
  ['2', { publicKey: STORED_PUBLIC_KEY }],
])('an envelope of format %s', (format, key) => {
  const storedEnvelope = STORED_ENVELOPES[format];
  const storedBytes = Buffer.from(storedEnvelope.slice(1), 'base64');
  const encryptData = (data) => encrypt(data, { ...key, purpose, random });

  test('that an earlier release stored opens', () => {
    expect(decryptText(storedEnvelope, { secret, purpose })).toBe(TEXT);
  });

  test.each([
    ['an empty text', ''],
    ['a short text', TEXT],
    ['700 kB', TEXT.repeat(58_000)],
  ])('with %s opens here and in node:crypto', (_, text) => {
    const envelope = encryptData(text);
    expect(envelope[0]).toBe(format);
    expect(decryptWithNode(envelope)).toBe(text);
    expect(decryptText(envelope, { secret, purpose })).toBe(text);
  });

  test('keeps bytes that are not text', () => {
    const bytes = Uint8Array.of(0, 255, 128);
    expect(decrypt(encryptData(bytes), { secret, purpose })).toEqual(bytes);
  });

  test('differs each time', () => {
    expect(encryptData(TEXT)).not.toBe(encryptData(TEXT));
  });

  test('is refused with another secret or purpose', () => {
    expectRefusal(storedEnvelope, { secret: new Uint8Array(32) });
    expectRefusal(storedEnvelope, { purpose: 'noteImage' });
  });

  test('is refused if any byte has changed or is missing', () => {
    for (const [index, byte] of storedBytes.entries()) {
      // X25519 ignores the highest bit of a public key, which must still be authenticated.
      const changedBytes = Buffer.from(storedBytes).fill(byte ^ 0x80, index, index + 1);
      expectRefusal(format + changedBytes.toString('base64'));
      expectRefusal(format + storedBytes.subarray(0, index).toString('base64'));
    }
  });

  test('is refused with another format digit or malformed Base64', () => {
    const otherDigits = ['0', '1', '2', '3', ''].filter((digit) => digit !== format);
    for (const digit of otherDigits) expectRefusal(digit + storedEnvelope.slice(1));
    expectRefusal(`${storedEnvelope}A`);
  });
});
