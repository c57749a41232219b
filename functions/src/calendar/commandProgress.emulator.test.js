import { randomBytes } from 'node:crypto';
import { buildUpdateCommand } from '../providers/testSupport/commands.js';
import { firestore, getOutcome } from '../testSupport/backendClient.js';
import { openCommandProgress } from './commandProgress.js';
import { getSyncReferences } from './getSyncReferences.js';
import { runWithLease } from './runWithLease.js';
import {
  connectTestAccount,
  createMonthEvent,
  dependencies,
} from './testSupport/connectTestAccount.js';

async function interruptSplit() {
  const series = createMonthEvent('Daily', 0, { rule: 'FREQ=DAILY;COUNT=3' });
  const testAccount = await connectTestAccount('microsoft', [series]);
  const { user, key } = testAccount;
  const { events, calendars } = await testAccount.sync();
  const command = {
    ...buildUpdateCommand(events[1], { title: 'Mine' }, 'following'),
    accountId: key.accountId,
    calendarId: calendars.Work.id,
  };
  const sendCommand = () => user.call('runCalendarCommand', command);
  const readProgress = () => getSyncReferences(firestore, key).getCommand(command.commandId).get();
  await testAccount.callDriver('setFault', { fault: 'lostResponse' });
  expect(await getOutcome(sendCommand())).toBe('providerUnavailable');
  expect((await readProgress()).data()).toHaveProperty('checkpoint');
  return { ...testAccount, sendCommand, readProgress };
}

test('the result of a command replaces its checkpoint', async () => {
  const { sendCommand, readProgress, readCache } = await interruptSplit();
  await sendCommand();
  expect(Object.keys((await readProgress()).data()).sort()).toEqual(['deleteAt', 'result', 'uid']);
  expect((await readCache()).titles).toEqual(['Daily', 'Mine', 'Mine']);
});

test('a refusal removes the checkpoint and the tail', async () => {
  const { sendCommand, readProgress, readCache, renameEvent } = await interruptSplit();
  await renameEvent('Daily', 'Theirs');
  expect(await getOutcome(sendCommand())).toBe('conflict');
  expect((await readProgress()).exists).toBe(false);
  expect((await readCache()).titles).toEqual(['Theirs', 'Theirs', 'Theirs']);
});

test('a disconnection removes the checkpoint, and a running command saves no other', async () => {
  const { user, key, readProgress } = await interruptSplit();
  await runWithLease(dependencies, key, async (lease) => {
    const progress = openCommandProgress(lease, await readProgress(), Date.now());
    await user.call('disconnectAccount', { accountId: key.accountId });
    expect(await getOutcome(progress.saveCheckpoint(progress.checkpoint))).toBe('notFound');
  });
  expect((await readProgress()).exists).toBe(false);
});

test('a checkpoint holds notes that many occurrences repeat, and is refused beyond a document', async () => {
  const { key, readProgress } = await interruptSplit();
  await runWithLease(dependencies, key, async (lease) => {
    const openProgress = async () => openCommandProgress(lease, await readProgress(), Date.now());
    const { saveCheckpoint } = await openProgress();
    const createNotes = () => randomBytes(10_000).toString('hex');
    const exceptions = Array(200).fill(createNotes());
    await saveCheckpoint({ exceptions });
    const save = saveCheckpoint({ exceptions: exceptions.map(createNotes) });
    expect(await getOutcome(save)).toBe('responseTooLarge');
    expect((await openProgress()).checkpoint).toEqual({ exceptions });
  });
});
