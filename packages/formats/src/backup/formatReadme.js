const TEXT = `Notes/            One Markdown file for each note, in its folder
Images/           The images of those notes
Calendars/        One .ics file for each calendar that you made or imported
Tasks.csv         Your tasks, for a spreadsheet or another task app
daysheaf-backup/  All of that, and your reminders, alarms, routines, goals,
                  shopping lists, settings and Trash, for Daysheaf to restore

To restore, open Settings in Daysheaf, choose Import and pick this zip. Edits
to the Markdown, calendar and CSV files are not read, and a change to anything
in daysheaf-backup/ or Images/ makes the backup unusable.

Locked notes and their images are only in daysheaf-backup/, encrypted. After a
restore they open with the passcode or recovery code that you have today. Their
titles and everything else here are not encrypted, so keep this file private.

Mail, connected calendars, passwords and your plan are not included.
`;

/**
 * @param {{exportDate: string, warnings: string[]}} details
 * @returns {string} README.txt.
 */
export function formatReadme({ exportDate, warnings }) {
  const paragraphs = [`Your Daysheaf export of ${exportDate}`, ...warnings, TEXT];
  return paragraphs.join('\n\n').replaceAll('\n', '\r\n');
}
