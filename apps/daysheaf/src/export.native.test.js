import { ServiceError } from '@daysheaf/core';
import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import {
  advanceTime,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

async function openExport(file) {
  const { fileSystem } = await renderSubscriberApp();
  fileSystem.createFileWriter = () => file;
  await pressControl('button', 'Menu');
  await pressControl('button', 'Settings');
  await pressControl('button', /^Export/);
}

async function runExport() {
  await pressControl('button', 'Export everything');
  while (screen.queryByLabelText('Export progress')) await advanceTime(10);
}

test('the export is handed to the share sheet', async () => {
  const chunks = [];
  const file = { write: (chunk) => chunks.push(chunk), save: jest.fn(), discard() {} };
  await openExport(file);
  await runExport();

  expect(screen.getByText('Your export is ready')).toBeOnTheScreen();
  expect(screen.getByText(/closed the share sheet/)).toBeOnTheScreen();
  expect(file.save).toHaveBeenCalledTimes(1);
  expect(unzipSync(new Uint8Array(Buffer.concat(chunks)))).toHaveProperty(['README.txt']);
});

test('a full device is named, and the export can be started again', async () => {
  const write = () => {
    throw new ServiceError('fileUnwritable', 'No space is left.');
  };
  await openExport({ write, save: jest.fn(), discard() {} });
  await runExport();

  expect(screen.getByText(/Free up space on this device/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export everything' })).toBeEnabled();
});
