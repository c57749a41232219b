import { DAY_MS, LOCK_TIMEOUT_MS } from '@daysheaf/config';
import { RichTextEditor } from '@daysheaf/ui/notes';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { createNoteKeyEntry, SAMPLE_PASSCODE } from '../../../dev/sampleData/createNoteKeyEntry.js';
import { buildNote, createNode, createText } from '../../../dev/sampleData/createSampleNotes.js';
import {
  advanceTime,
  EMAIL,
  enterText,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

const mockInjectJavaScript = jest.fn();
jest.mock('react-native-webview', () => {
  const { Component } = jest.requireActual('react');
  class WebView extends Component {
    injectJavaScript = mockInjectJavaScript;
    postMessage() {}
    requestFocus() {}
    render = () => null;
  }
  return { WebView };
});
setUpAppTests();

const createDocument = (text) => createNode('doc', [createNode('paragraph', [createText(text)])]);
const findEditor = () => screen.UNSAFE_queryByType(RichTextEditor);
const expectEditorText = (text) =>
  expect(findEditor().props.initialDocument).toEqual(createDocument(text));

/** Delivers the message that the editor's page sends after a keystroke. */
function typeText(text) {
  const payload = { name: 'reportChange', values: [JSON.stringify(createDocument(text))] };
  const { onMessage } = screen.UNSAFE_getByType(WebView).props;
  return act(async () => {
    for (const message of [{ type: 'note-page-ready' }, { type: 'note-message', payload }]) {
      onMessage({ nativeEvent: { data: JSON.stringify(message) } });
    }
  });
}

// The mock WebView never answers, so each flush of the editor lasts until its timeout.
const settle = () => advanceTime(3_000);

async function chooseAction(name) {
  await pressControl('button', 'Note actions');
  await pressControl('button', name);
  await settle();
}

async function openBankNote(serviceOverrides) {
  const services = await renderSubscriberApp(serviceOverrides);
  const account = services.backend.getAccount(EMAIL);
  account.writeRecords([
    createNoteKeyEntry({ id: 'key-1', secret: new Uint8Array(32).fill(7) }),
    buildNote('bank', { title: 'Bank', text: 'code 4711', editedAt: services.clock.now() }),
  ]);
  await pressControl('button', 'Notes, 1 note');
  await pressControl('button', /^Open Bank/);
  return { ...services, account, getNote: () => account.listRecords('notes')[0] };
}

async function lockAndView() {
  await chooseAction('Lock note');
  await enterText('Passcode', SAMPLE_PASSCODE);
  fireEvent(screen.getByLabelText('Passcode'), 'submitEditing');
  await settle();
  await settle();
  expect(findEditor()).toBeNull();
  await pressControl('button', 'View note');
}

test('typing does not render the pane, and is saved and shared', async () => {
  const { getNote, fileSystem } = await openBankNote();
  const saveFile = jest.spyOn(fileSystem, 'saveFile');
  expectEditorText('code 4711');
  const { props } = findEditor();
  await typeText('code *1*');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Bank: PIN');
  expect(findEditor().props).toBe(props);

  await chooseAction('Share as Markdown');
  expect(getNote()).toMatchObject({ title: 'Bank: PIN', preview: 'code *1*' });
  const [[{ name, content }]] = saveFile.mock.calls;
  expect([name, atob(content)]).toEqual(['Bank PIN.md', '# Bank: PIN\n\ncode \\*1\\*\n']);
});

test('a full device asks before closing, and saves once there is space', async () => {
  const { getNote, storage } = await openBankNote();
  storage.failWrites('storageFull');
  await typeText('typed');
  await pressControl('button', 'Close');
  await settle();
  await pressControl('button', 'Keep editing');
  expect(screen.getByText(/^Not saved\. This device is out of space/)).toBeOnTheScreen();

  storage.failWrites(null);
  await advanceTime(10_000);
  expect(getNote().preview).toBe('typed');
  expect(screen.queryByText(/^Not saved/)).toBeNull();
});

test('the paywall saves what was typed', async () => {
  const { getNote, account, clock } = await openBankNote();
  await typeText('typed');
  const fields = { plan: 'yearly', status: 'expired', expiresAt: clock.now() - DAY_MS };
  account.writeRecords([{ collection: 'entitlements', id: 'current', fields }]);
  await advanceTime(100);
  expect(findEditor()).toBeNull();
  await advanceTime(100);
  expect(getNote().preview).toBe('typed');
});

test('a locked note closes after a long absence, and then takes the picked photo', async () => {
  let resolvePick;
  const pickImage = () => new Promise((resolve) => (resolvePick = resolve));
  const { getNote, appLifecycle, fileSystem } = await openBankNote({ images: { pickImage } });
  await lockAndView();
  expectEditorText('code 4711');
  await typeText('code 0815');
  await pressControl('button', 'Add image');

  const removeSharedFile = jest.spyOn(fileSystem, 'removeSharedFile');
  await act(async () => appLifecycle.emit('background'));
  await advanceTime(LOCK_TIMEOUT_MS);
  await act(async () => appLifecycle.emit('active'));
  expect(findEditor()).toBeNull();
  expect(removeSharedFile).toHaveBeenCalled();
  expect(JSON.stringify(getNote())).not.toContain('0815');

  await act(async () => resolvePick('/9j/AAAA'));
  await pressControl('button', 'View note');
  expectEditorText('code 0815');
  await typeText('code 0815');
  expect(mockInjectJavaScript).toHaveBeenCalledWith(expect.stringContaining('insertImage'));
});

test('the app’s lock closes a locked note', async () => {
  const { account } = await openBankNote();
  account.writeRecords([{ collection: 'profiles', id: 'current', fields: { lockEnabled: true } }]);
  await lockAndView();
  await typeText('code 0815');
  await pressControl('button', 'Menu');
  await pressControl('button', 'Lock');
  await settle();
  expect(screen.getByText('This note is locked.')).toBeOnTheScreen();
  await pressControl('button', 'View note');
  expectEditorText('code 0815');
});
