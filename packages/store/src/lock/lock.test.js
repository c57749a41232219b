import { DAY_MS, MINUTE_MS, SECOND_MS } from '@daysheaf/config';
import { getDocumentText } from '@daysheaf/core/notes';
import {
  SAMPLE_PASSCODE,
  SAMPLE_RECOVERY_CODE,
} from '../../../../dev/sampleData/createNoteKeyEntry.js';
import { selectActiveNoteKeys, signInWithProvider } from '../../index.js';
import { createNote, lockNote, readNote } from '../notes/index.js';
import { createDocument, dumpDevice, KEY, signInNoteDevices } from '../testSupport/noteDevices.js';
import {
  advanceTime,
  createServer,
  restoreDevice,
  signInDevice,
  useFakeTime,
} from '../testSupport/testDevices.js';
import {
  createNoteKey,
  generateRecoveryCode,
  openKeysWithPasscode,
  openKeysWithRecoveryCode,
  refreshPasscodeDelay,
  rewrapKeys,
} from './index.js';

useFakeTime();
// Each new passcode is derived at its real cost.
jest.setTimeout(120_000);

const listActiveIds = (device) => device.select(selectActiveNoteKeys).map(({ id }) => id);
const enterPasscode = (device, passcode, keyIds = [KEY.id]) =>
  device.dispatch(openKeysWithPasscode({ passcode, keyIds }));
const enterRecoveryCode = (device, recoveryCode, keyIds = [KEY.id]) =>
  device.dispatch(openKeysWithRecoveryCode({ recoveryCode, keyIds }));
const expectFailure = (promise, reason) => expect(promise).rejects.toMatchObject({ reason });

async function setUpKey(device, passcode, replacedKeyIds) {
  const recoveryCode = await device.dispatch(generateRecoveryCode());
  const request = { passcode, recoveryCode, replacedKeyIds, platform: 'web' };
  return { recoveryCode, key: await device.run(createNoteKey(request)) };
}

async function enterWrongPasscodes(device, count) {
  for (let index = 0; index < count; index += 1) {
    await expectFailure(enterPasscode(device, 'wrong passcode'), 'wrongPasscode');
  }
}

test('a new key syncs only wrapped, and both wraps open it on another device', async () => {
  const { backend, account } = createServer();
  const phone = await signInDevice({ backend });
  const { key, recoveryCode } = await setUpKey(phone, 'first passcode');
  const laptop = await signInDevice({ backend });

  expect(await enterPasscode(laptop, 'first passcode', [key.id])).toEqual([key]);
  expect(await enterRecoveryCode(laptop, recoveryCode.toLowerCase(), [key.id])).toEqual([key]);
  const dump = JSON.stringify(account.listRecords('noteKeys')) + (await dumpDevice(phone));
  const secret = Buffer.from(key.secret);
  for (const text of [
    secret.toString('base64'),
    secret.toString('hex'),
    'first passcode',
    recoveryCode,
  ]) {
    expect(dump).not.toContain(text);
  }
});

test('a wrong passcode or recovery code, or a short new passcode, changes no record', async () => {
  const { account, phone } = await signInNoteDevices();
  const records = account.listRecords('noteKeys');
  await enterWrongPasscodes(phone, 1);
  await expectFailure(enterRecoveryCode(phone, 'AAAA-BBBB'), 'wrongRecoveryCode');
  for (const passcode of ['', '1234567', '🔑'.repeat(4)]) {
    await expectFailure(phone.run(rewrapKeys([KEY], { passcode })), 'invalidArgument');
  }
  await advanceTime();
  expect(account.listRecords('noteKeys')).toEqual(records);
});

test('a passcode change and a new recovery code on two offline devices both apply', async () => {
  const { phone, laptop } = await signInNoteDevices();
  for (const device of [phone, laptop]) await device.setOnline(false);
  await phone.run(rewrapKeys([KEY], { passcode: 'second passcode', platform: 'ios' }));
  await laptop.run(rewrapKeys([KEY], { recoveryCode: 'NEWC-0DE2' }));
  for (const device of [phone, laptop]) await device.setOnline(true);

  await expectFailure(enterPasscode(laptop, SAMPLE_PASSCODE), 'wrongPasscode');
  await expectFailure(enterRecoveryCode(phone, SAMPLE_RECOVERY_CODE), 'wrongRecoveryCode');
  expect(await enterPasscode(laptop, 'second passcode')).toEqual([KEY]);
  expect(await enterRecoveryCode(phone, 'NEWC-0DE2')).toEqual([KEY]);
});

test('two offline set-ups lose no note, and end with one passcode', async () => {
  const { backend } = createServer();
  const devices = [await signInDevice({ backend }), await signInDevice({ backend })];
  const notes = [];
  for (const [index, device] of devices.entries()) {
    await device.setOnline(false);
    const { key } = await setUpKey(device, `passcode ${index}`);
    const id = await device.run(createNote({ document: createDocument(`Text ${index}`) }));
    await device.run(lockNote(id, key));
    notes.push({ id, keyId: key.id });
  }
  for (const device of devices) await device.setOnline(true);
  const keyIds = notes.map(({ keyId }) => keyId);

  const keys = [
    ...(await enterPasscode(devices[0], 'passcode 0', keyIds)),
    ...(await enterPasscode(devices[0], 'passcode 1', keyIds)),
  ];
  expect(keys.map(({ id }) => id)).toEqual(keyIds);
  await devices[0].run(rewrapKeys(keys, { passcode: 'passcode 1', platform: 'web' }));

  const openedKeys = await enterPasscode(devices[1], 'passcode 1', [keyIds[0]]);
  for (const [index, { id }] of notes.entries()) {
    const { document } = await devices[1].dispatch(readNote(id, openedKeys[index]));
    expect(getDocumentText(document)).toBe(`Text ${index}`);
  }
});

test('no key is created before the first pull, or beside a known one', async () => {
  const { backend, phone } = await signInNoteDevices();
  const newDevice = await restoreDevice({ backend });
  await newDevice.run(signInWithProvider('google'));
  await expectFailure(setUpKey(newDevice, 'another passcode'), 'firstPullPending');
  await expectFailure(setUpKey(phone, 'another passcode'), 'passcodeExists');
  expect(listActiveIds(phone)).toEqual([KEY.id]);
});

test('starting again retires the old key, which its passcode still opens', async () => {
  const { phone, laptop } = await signInNoteDevices();
  const { key } = await setUpKey(phone, 'another passcode', [KEY.id]);
  expect(listActiveIds(laptop)).toEqual([key.id]);
  await expectFailure(enterPasscode(laptop, 'another passcode'), 'wrongPasscode');
  expect(await enterPasscode(laptop, SAMPLE_PASSCODE)).toEqual([KEY]);
});

describe('the delay after wrong passcodes', () => {
  let laptop;
  beforeEach(async () => {
    ({ laptop } = await signInNoteDevices());
  });

  test('starts at the fifth, doubles up to 15 minutes, and ends with the right one', async () => {
    const delays = [];
    for (let index = 0; index < 11; index += 1) {
      await enterWrongPasscodes(laptop, 1);
      delays.push(await laptop.dispatch(refreshPasscodeDelay()));
      await advanceTime(delays.at(-1));
    }
    expect(delays.map((delayMs) => delayMs / SECOND_MS)).toEqual([
      0, 0, 0, 0, 30, 60, 120, 240, 480, 900, 900,
    ]);
    await enterPasscode(laptop, SAMPLE_PASSCODE);
    await enterWrongPasscodes(laptop, 4);
    expect(await laptop.dispatch(refreshPasscodeDelay())).toBe(0);
  });

  test('refuses the right passcode after a restart, in another tab and with another clock', async () => {
    await enterWrongPasscodes(laptop, 5);
    await advanceTime(10 * SECOND_MS);
    await laptop.dispatch(refreshPasscodeDelay());
    jest.setSystemTime(Date.now() + DAY_MS);
    const tabs = [await laptop.openTab(), await laptop.restart()];
    for (const tab of tabs) {
      await expect(enterPasscode(tab, SAMPLE_PASSCODE)).rejects.toMatchObject({
        reason: 'rateLimited',
        details: { retryAfterMs: 20 * SECOND_MS },
      });
    }
    await advanceTime(20 * SECOND_MS);
    expect(await enterPasscode(tabs[0], SAMPLE_PASSCODE)).toEqual([KEY]);
  });

  test('lets only one of two simultaneous attempts through', async () => {
    await enterWrongPasscodes(laptop, 5);
    await advanceTime(MINUTE_MS);
    const attempts = [laptop, laptop].map((tab) => enterPasscode(tab, 'wrong passcode'));
    const outcomes = await Promise.allSettled(attempts);
    expect(outcomes.map(({ reason: error }) => error.reason)).toEqual([
      'wrongPasscode',
      'rateLimited',
    ]);
  });

  test('does not apply to the recovery code, which ends it', async () => {
    await enterWrongPasscodes(laptop, 5);
    expect(await enterRecoveryCode(laptop, SAMPLE_RECOVERY_CODE)).toEqual([KEY]);
    expect(await laptop.dispatch(refreshPasscodeDelay())).toBe(0);
  });
});
