import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  EMAIL,
  enterText,
  pressControl,
  renderApp,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

const getHeading = (name) => screen.getByRole('heading', { name });

test('a newcomer passes the questions, sign-up and the paywall, and starts empty', async () => {
  const { backend } = await renderApp();
  await pressControl('radio', /^Personal/);
  for (let step = 0; step < 4; step += 1) await pressControl('button', 'Continue');

  expect(getHeading('Create your account')).toBeOnTheScreen();
  await enterText('Email address', EMAIL);
  await pressControl('button', 'Send code');
  await enterText('6-digit code', backend.getSignInCode(EMAIL));
  await pressControl('button', 'Start free trial');

  expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
  expect(backend.getAccount(EMAIL).getRecord('profiles', 'current').focus).toBe('personal');
});

test('a task is created in the editor, completed and reopened with Undo', async () => {
  const { backend } = await renderSubscriberApp();
  await pressControl('tab', 'Tasks');
  await pressControl('button', 'New task');
  await enterText('Title', 'Call the bank');
  await pressControl('radio', 'Today');
  await pressControl('radio', 'High');
  await pressControl('button', 'Save');
  expect(screen.getByText('11 remaining')).toBeOnTheScreen();

  await pressControl('checkbox', 'Call the bank');
  expect(screen.getByText('10 remaining')).toBeOnTheScreen();
  await pressControl('button', 'Undo');
  expect(backend.getAccount(EMAIL).listRecords('tasks')).toContainEqual(
    expect.objectContaining({
      title: 'Call the bank',
      dueAt: '2027-02-01',
      priority: 3,
      done: false,
    }),
  );
});

test('a save that the device cannot store is shown and keeps the typed text', async () => {
  const { storage } = await renderSubscriberApp();
  await pressControl('button', /^Open Water the plants/);
  await enterText('Notes', 'The fern too');
  storage.failWrites('storageFull');
  await pressControl('button', 'Save');
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('The fern too')).toBeOnTheScreen();
});

test('an edit that the server rejects is shown with its text', async () => {
  const { backend } = await renderSubscriberApp();
  backend.getAccount(EMAIL).isWriteAllowed = () => false;
  await enterText('Add a task', 'Order seeds');
  await pressControl('button', 'Add task');
  await pressControl('button', 'Sync status: Needs attention');
  expect(screen.getByText(/change to this task wasn’t accepted/)).toBeOnTheScreen();
  expect(screen.getByText('Order seeds')).toBeOnTheScreen();
});

test('signing in again after a refused session sends the pending edit', async () => {
  const { backend, credentials } = await renderSubscriberApp();
  credentials.session = null;
  await pressControl('checkbox', 'Water the plants');
  await pressControl('button', 'Sign in');
  expect(getHeading('Sign in again')).toBeOnTheScreen();
  await pressControl('button', 'Continue with Google');

  expect(screen.getByRole('button', { name: 'Sync status: Synced' })).toBeOnTheScreen();
  expect(backend.getAccount(EMAIL).listRecords('tasks')).toContainEqual(
    expect.objectContaining({ title: 'Water the plants', done: true }),
  );
});

test('Today shows five overdue tasks and links to the rest', async () => {
  const { backend } = await renderSubscriberApp();
  backend.getAccount(EMAIL).writeRecords(
    Array.from({ length: 6 }, (_, index) => ({
      collection: 'tasks',
      id: `old-${index}`,
      fields: { title: `Old task ${index}`, dueAt: '2027-01-01' },
    })),
  );
  await advanceTime();
  expect(screen.getAllByRole('checkbox', { name: /^Old task/ })).toHaveLength(5);
  await pressControl('button', '3 more in Tasks');
  expect(getHeading('Tasks')).toBeOnTheScreen();
});
