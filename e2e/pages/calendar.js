/** Imports `file`, a path or `{name, mimeType, buffer}`, with the screen's import button. */
export async function importCalendar(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a calendar' }).click();
  await (await fileChooser).setFiles(file);
}

export const getEventRows = (scope, namePrefix) =>
  scope.getByRole('button', { name: new RegExp(`^${namePrefix.replaceAll(' ', '\\s')}`) });
