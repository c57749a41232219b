import { screen } from '@testing-library/react-native';
import {
  EMAIL,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

test('Import explains an export, asks about dates, imports a file and undoes it', async () => {
  const { backend, fileSystem } = await renderSubscriberApp();
  const bytes = new TextEncoder().encode('Title,Due date\nRenew passport,03/04/2027');
  fileSystem.pickFiles = async () => [
    { name: 'tasks.csv', byteCount: bytes.length, readBytes: async () => bytes },
  ];
  const findTask = () =>
    backend
      .getAccount(EMAIL)
      .listRecords('tasks')
      .find(({ title }) => title === 'Renew passport');

  await pressControl('button', 'Menu');
  await pressControl('button', 'Settings');
  await pressControl('button', /Import/);
  await pressControl('button', /Evernote/);
  expect(screen.getByText(/Right-click a notebook/)).toBeOnTheScreen();

  await pressControl('button', 'Choose files');
  expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled();
  await pressControl('radio', /Day first/);
  await pressControl('button', 'Import');
  expect(screen.getByText('Import complete')).toBeOnTheScreen();
  expect(findTask()).toMatchObject({ dueAt: '2027-04-03', deleted: false });

  await pressControl('button', 'Undo import');
  expect(screen.getByText(/Import undone/)).toBeOnTheScreen();
  expect(findTask().deleted).toBe(true);
});
