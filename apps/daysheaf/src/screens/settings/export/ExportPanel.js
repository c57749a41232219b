import { Button, Notice, ProgressMeter, Stack } from '@daysheaf/ui';
import ExportResult from './ExportResult.js';

/** Shows and controls `exportState`, the result of the page's `useExport()`. */
const ExportPanel = ({ buttonVariant = 'primary', exportState }) => {
  const { status, progress, result, failure, startExport, cancelExport } = exportState;
  const percent = Math.round(100 * progress);
  const isRunning = status === 'running';

  return (
    <Stack gap="ms">
      <Button
        label={result ? 'Export again' : 'Export everything'}
        icon="download-outline"
        variant={result ? 'secondary' : buttonVariant}
        isBusy={isRunning}
        onPress={startExport}
      />
      {isRunning && (
        <>
          <ProgressMeter
            label={`${percent}%`}
            accessibleName="Export progress"
            value={percent}
            total={100}
          />
          <Button label="Cancel export" variant="plain" onPress={cancelExport} />
        </>
      )}
      {failure && <Notice severity="error" message={failure.message} />}
      {status === 'done' && <ExportResult {...result} />}
    </Stack>
  );
};

export default ExportPanel;
