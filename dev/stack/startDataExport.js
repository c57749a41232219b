import { getOrigin } from '../ports.js';

const EXPORT_INTERVAL_MS = 60_000;

/**
 * Exports the Auth and Firestore data every minute, and once more at `stop`.
 * The CLI's `--export-on-exit` is not used: after an interrupted start it would replace the saved
 * data with that of the emulators started so far.
 * @param {{hubPort: number, exportDirectory: string}} options
 * @returns {{stop: () => Promise<void>}}
 */
export function startDataExport({ hubPort, exportDirectory }) {
  const exportData = async () => {
    try {
      const response = await fetch(`${getOrigin(hubPort)}/_admin/export`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ path: exportDirectory }),
      });
      const { message } = await response.json();
      if (!response.ok) throw new Error(message);
    } catch (error) {
      console.error(`Could not export the data to ${exportDirectory}: ${error.message}`);
    }
  };

  let lastExport = Promise.resolve();
  const enqueueExport = () => (lastExport = lastExport.then(exportData));
  const timer = setInterval(enqueueExport, EXPORT_INTERVAL_MS);
  return {
    stop() {
      clearInterval(timer);
      return enqueueExport();
    },
  };
}
