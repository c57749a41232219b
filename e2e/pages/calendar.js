import { getButton, getRadio, getTextbox } from './app.js';
import { chooseImportFiles } from './import.js';

/** Picks `file` from Today or the calendar list, which opens its preview in Import. */
export const chooseCalendarFile = (page, file) =>
  chooseImportFiles(page, file, page.getByRole('button', { name: 'Import a calendar' }));

export const getEventRows = (scope, namePrefix) =>
  scope.getByRole('button', { name: new RegExp(`^${namePrefix.replaceAll(' ', '\\s')}`) });

/** Expands the row `label` and selects its option `name`. */
export async function chooseOption(page, label, name) {
  await getButton(page, new RegExp(`^${label}: `)).click();
  await getRadio(page, name).click();
}

/** Opens an event's editor, fills text fields by label and saves. */
export async function editEvent(page, namePrefix, values) {
  await getEventRows(page, namePrefix).click();
  await getButton(page, 'Edit event').click();
  for (const [label, value] of Object.entries(values)) await getTextbox(page, label).fill(value);
  await getButton(page, 'Save').click();
}
