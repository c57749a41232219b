import { UNDO_TIMEOUT_MS } from '@daysheaf/config';
import { act, screen } from '@testing-library/react-native';
import { connectMemoryMailbox, createMemoryNotifier } from '../../../dev/fakes/memoryServices.js';
import {
  advanceTime,
  EMAIL,
  enterText,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

const FILE = { name: 'a.txt', contentType: 'text/plain', content: 'YQ==' };

test('a message is read from Today, moved, and found again', async () => {
  const { backend, fileSystem } = await renderSubscriberApp();
  const mailbox = connectMemoryMailbox(backend.getAccount(EMAIL), {
    folders: [{ id: 'receipts', name: 'Receipts' }],
    messages: [{ subject: 'Invoice', text: 'Due in March', unread: true, attachments: [FILE] }],
  });
  const saveFile = jest.spyOn(fileSystem, 'saveFile');
  await advanceTime();

  await pressControl('button', /Invoice/);
  expect(screen.getByLabelText(/^Message from/).props.source.html).toContain('Due in March');
  await pressControl('button', 'Save a.txt');
  expect(saveFile).toHaveBeenCalledWith(FILE);
  for (const name of ['More actions', 'Move', 'Receipts']) await pressControl('button', name);
  await advanceTime(UNDO_TIMEOUT_MS);
  expect(mailbox.listMessages('receipts')).toMatchObject([{ subject: 'Invoice', unread: false }]);

  await pressControl('tab', 'Mail');
  expect(screen.getByText('Nothing in Inbox')).toBeOnTheScreen();
  await pressControl('button', 'Search');
  await enterText('Search mail', 'invoice');
  expect(screen.getByRole('checkbox', { name: 'Select Invoice' })).toBeOnTheScreen();
});

test('the background task notifies of mail in the accounts that Settings leaves on', async () => {
  const notifier = createMemoryNotifier({ clock: { now: () => Date.now() }, isInPage: false });
  const { backend, backgroundTask } = await renderSubscriberApp({ notifier });
  const mailboxes = ['Work', 'Home'].map((label) =>
    connectMemoryMailbox(backend.getAccount(EMAIL), { label }),
  );
  await advanceTime();
  await pressControl('button', 'Menu');
  await pressControl('button', 'Settings');
  expect(screen.getByText(/15 minutes late or much later/)).toBeOnTheScreen();
  await pressControl('switch', 'Mail notifications for Work');

  mailboxes.forEach((mailbox, index) => mailbox.addMessage({ subject: `Invoice ${index}` }));
  await act(() => backgroundTask.run());
  expect(notifier.shownRequests).toMatchObject([{ title: 'Ada Sender', body: 'Invoice 1' }]);
  await act(() => notifier.respond({ action: 'open', request: notifier.shownRequests[0] }));
  await advanceTime();
  expect(screen.getByLabelText(/^Message from/)).toBeOnTheScreen();
});
