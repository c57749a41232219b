import { deleteApp, getApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { doc, setDoc } from 'firebase/firestore/lite';
import { initializeFirebase } from './initializeFirebase.js';

// As in a phone bundle, where this function does not reach Firestore Lite's copy of the logger.
jest.mock('firebase/app', () => ({ ...jest.requireActual('firebase/app'), setLogLevel() {} }));

afterEach(() => {
  jest.restoreAllMocks();
  return deleteApp(getApp());
});

test('a failed write puts no record content on the console', async () => {
  const refusal = Response.json({ error: { message: 'Denied' } }, { status: 403 });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(refusal);
  const consoleSpies = ['warn', 'error'].map((level) => jest.spyOn(console, level));
  const { liteFirestore } = initializeFirebase(
    { apiKey: 'api-key', projectId: 'demo-project', firestoreOrigin: 'http://localhost:1' },
    { persistence: inMemoryPersistence },
  );
  await expect(setDoc(doc(liteFirestore, 'tasks/a'), { title: 'Biopsy' })).rejects.toMatchObject({
    code: 'permission-denied',
  });
  for (const spy of consoleSpies) expect(spy).not.toHaveBeenCalled();
});
