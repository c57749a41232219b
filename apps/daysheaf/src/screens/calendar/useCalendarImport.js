import { importCalendarFile } from '@daysheaf/store';
import { Dialog, Spinner } from '@daysheaf/ui';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { useAsyncAction } from '../../shared/useAsyncAction.js';
import ImportSummaryDialog from './ImportSummaryDialog.js';

// Android filters by type alone, and mail apps save attachments under any of these.
const FILE_TYPES = {
  mimeTypes: ['text/calendar', 'application/ics', 'application/octet-stream'],
  extensions: ['.ics', '.ical'],
};

/** @returns {{startImport: () => void, importDialog: import('react').ReactNode}} */
export function useCalendarImport() {
  const dispatch = useDispatch();
  const { fileSystem } = useServices();
  const { runAction, pendingName, failure, clearFailure } = useAsyncAction();
  const [fileName, setFileName] = useState(null);
  const [summary, setSummary] = useState(null);

  const startImport = () =>
    runAction('import', async () => {
      setFileName(null);
      const file = await fileSystem.pickFile(FILE_TYPES);
      if (!file) return;
      setFileName(file.name);
      setSummary(await dispatch(importCalendarFile(file)));
    });

  const renderDialog = () => {
    if (summary) return <ImportSummaryDialog summary={summary} onClose={() => setSummary(null)} />;
    if (failure) {
      return (
        <Dialog
          title="That file wasn’t imported"
          message={failure.message}
          actions={[
            { label: 'Choose another file', onPress: startImport },
            { label: 'Close', onPress: clearFailure },
          ]}
          onClose={clearFailure}
        />
      );
    }
    if (!pendingName || !fileName) return null;
    return (
      <Dialog title="Importing" message={fileName} onClose={() => setFileName(null)}>
        <Spinner size="large" />
      </Dialog>
    );
  };

  return { startImport, importDialog: renderDialog() };
}
