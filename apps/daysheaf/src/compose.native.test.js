import { MAIL } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { screen } from '@testing-library/react-native';
import { connectMemoryMailbox } from '../../../dev/fakes/memoryServices.js';
import {
  advanceTime,
  EMAIL,
  enterText,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

const FILE = { name: 'a.txt', contentType: '', byteCount: 1, readBase64: async () => 'YQ==' };

test('a message survives a failed write and a refused send', async () => {
  const { backend, fileSystem, storage } = await renderSubscriberApp();
  const mailbox = connectMemoryMailbox(backend.getAccount(EMAIL), {
    messages: [{ subject: 'Hello', from: { name: 'Ann Lee', address: 'ann@example.org' } }],
  });
  fileSystem.pickAttachments = (onPick) => onPick([FILE]);
  jest
    .spyOn(backend.callables, 'sendMail')
    .mockRejectedValueOnce(new ServiceError('sendLimitReached', 'The test injected this failure.'));
  await pressControl('tab', /^Mail/);
  await pressControl('button', 'New message');
  await enterText('To', 'ann');
  await pressControl('option', /Ann Lee/);
  await enterText('Subject', 'Plan');
  await pressControl('button', 'Attach files');

  storage.failWrites('storageFull');
  await enterText('Message', 'See you at 9');
  await pressControl('button', 'Close');
  await pressControl('button', 'Keep editing');
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  storage.failWrites(null);

  await pressControl('button', 'Send');
  await advanceTime(MAIL.undoSendMs);
  await pressControl('button', 'Review');
  expect(screen.getByLabelText('Plan')).toHaveTextContent(/sending limit.*See you at 9/);
  await pressControl('button', 'Send again');
  expect(mailbox.sentMessages).toMatchObject([
    {
      to: [{ address: 'ann@example.org' }],
      text: 'See you at 9',
      attachments: [{ content: 'YQ==' }],
    },
  ]);
});
