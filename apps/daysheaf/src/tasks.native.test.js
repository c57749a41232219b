import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleLists } from '../../../dev/sampleData/index.js';
import {
  advanceTime,
  EMAIL,
  enterText,
  pressControl,
  renderSubscriberApp,
  setUpAppTests,
} from './testSupport/renderApp.js';

setUpAppTests();

async function renderOfficeList() {
  const { backend, clock } = await renderSubscriberApp();
  const account = backend.getAccount(EMAIL);
  account.writeRecords(createSampleLists({ nowMs: clock.now(), timeZone: clock.getTimeZone() }));
  await pressControl('tab', 'Tasks');
  await pressControl('button', 'Lists and filters');
  await pressControl('button', 'Close');
  await pressControl('radio', 'Office');
  return (title) => account.listRecords('tasks').find((task) => task.title === title);
}

test('the return key adds a parsed task to the chosen list', async () => {
  const findTask = await renderOfficeList();
  await enterText('Add a task', 'Back up the laptop every Friday p1');
  fireEvent(screen.getByLabelText('Add a task'), 'submitEditing');
  await advanceTime();
  expect(findTask('Back up the laptop')).toMatchObject({
    dueAt: '2027-02-05',
    priority: 3,
    listId: 'sample-office',
    repeat: { rule: 'FREQ=WEEKLY;BYDAY=FR' },
  });
});

test('the editor saves a subtask and a tag that are still in their inputs', async () => {
  const findTask = await renderOfficeList();
  await pressControl('button', /^Open Prepare the workshop/);
  await enterText('Add a subtask', 'Print name cards');
  await enterText('Tags', '#team');
  await pressControl('button', 'Save');
  const { id, tags } = findTask('Prepare the workshop');
  expect(tags).toEqual([{ id: 'team' }]);
  expect(findTask('Print name cards')).toMatchObject({ parentId: id, listId: 'sample-office' });
});

test('a task is reordered, then selected by a long press and moved with its subtasks', async () => {
  const findTask = await renderOfficeList();
  await pressControl('radio', 'Manual');
  await pressControl('button', 'Show the subtasks of Prepare the workshop');
  await pressControl('button', 'Reorder Order lunch');
  await pressControl('button', 'Move to the top');
  expect(findTask('Order lunch').position).toBeLessThan(findTask('Reserve a room').position);

  fireEvent(screen.getByRole('button', { name: /^Open Prepare the workshop/ }), 'longPress');
  await pressControl('button', 'Move');
  await pressControl('button', 'Household');
  expect(findTask('Order lunch').listId).toBe('sample-household');
});
