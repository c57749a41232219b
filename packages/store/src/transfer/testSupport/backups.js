import { getVariantPath } from '@daysheaf/core/noteImages';
import { readImport } from '@daysheaf/formats/files';
import { strFromU8, unzipSync } from 'fflate';
import { advanceTime, signInDevice, START_MS } from '../../testSupport/testDevices.js';
import { exportAccount } from '../exportAccount.js';
import { planImportContent } from '../importPreview.js';
import { applyUndoSteps } from '../undoSteps.js';
import { writePlan } from '../writePlan.js';

const OTHER_EMAIL = 'other@example.test';
const QUIET_OPTIONS = { pause: () => undefined, onProgress() {}, onWait() {} };

/** Dispatches `thunk`, and runs fake time until it has settled and its edits are synced. */
async function runToEnd(device, thunk) {
  let isSettled = false;
  const result = device.dispatch(thunk);
  result.finally(() => (isSettled = true)).catch(() => {});
  while (!isSettled) await advanceTime(1);
  await advanceTime(1_000);
  return result;
}

/** Resolves to the export's summary, with the zip as `bytes` and unpacked as `files` by path. */
export async function exportDevice(device, options) {
  const chunks = [];
  device.services.fileSystem.createFileWriter = () => ({
    write: (chunk) => chunks.push(chunk),
    save: async () => {},
    discard() {},
  });
  const summary = await runToEnd(device, exportAccount({ timeZone: 'UTC', ...options }));
  const bytes = new Uint8Array(Buffer.concat(chunks));
  const files = unzipSync(bytes);
  return { ...summary, bytes, files, readText: (path) => strFromU8(files[path]) };
}

/** Returns a picked file with the content `bytes`. */
export const createPickedFile = (bytes, name = 'export.zip') => ({
  name,
  byteCount: bytes.length,
  readBytes: async () => bytes,
  readRange: async (start, end) => bytes.subarray(start, end),
});

/** Restores a zip's bytes, or picked files. Resolves to the plan, with the function `undo`. */
export async function restoreDevice(device, source) {
  const files = Array.isArray(source) ? source : [createPickedFile(source)];
  const context = { nowMs: START_MS, timeZone: 'UTC', languageTag: 'en-GB', ...QUIET_OPTIONS };
  const content = await readImport(files, context);
  const { plan } = await runToEnd(device, planImportContent(content, QUIET_OPTIONS));
  const steps = [];
  const saveUndoSteps = async (newSteps) => void steps.push(...newSteps);
  await runToEnd(device, writePlan(plan, { ...QUIET_OPTIONS, saveUndoSteps }));
  return { ...plan, undo: () => runToEnd(device, applyUndoSteps(steps, QUIET_OPTIONS)) };
}

/** Signs up another user of `backend`, whose account has `entries`. Returns `{account, device}`. */
export async function signInOtherUser(backend, entries = []) {
  const account = backend.getAccount(OTHER_EMAIL);
  if (entries.length > 0) account.writeRecords(entries, Date.now());
  return { account, device: await signInDevice({ backend, identityEmail: OTHER_EMAIL }) };
}

/** Stores image documents on the server. */
export function writeImageDocuments(account, documents) {
  for (const document of documents) {
    account.cacheDocuments.set(getVariantPath(account.user.uid, document), document);
  }
}

/** Returns `{imageId, keyId, content}` of each image document on the server, in a fixed order. */
export const listImageVariants = (account) =>
  [...account.cacheDocuments]
    .sort(([firstPath], [secondPath]) => (firstPath < secondPath ? -1 : 1))
    .map(([, { imageId, keyId, content }]) => ({ imageId, keyId, content }));
