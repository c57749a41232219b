import { ListRow } from '@daysheaf/ui';
import { useCalendarImport } from './useCalendarImport.js';

const ImportSettingsRow = () => {
  const { startImport, importDialog } = useCalendarImport();
  return (
    <>
      <ListRow
        icon="download-outline"
        title="Import a calendar"
        description="An .ics file from Google, Outlook or Apple Calendar"
        trailingIcon="chevron-forward"
        onPress={startImport}
      />
      {importDialog}
    </>
  );
};

export default ImportSettingsRow;
