import { offerImportFiles } from '@daysheaf/store';
import { useServices } from '../context/ServicesContext.js';
import { useAppNavigation } from '../context/useAppNavigation.js';
import { useReportingDispatch } from './useReportingDispatch.js';

/** @returns {() => void} Opens the file picker, then the Import screen with the files' preview. */
export function useImportPicker() {
  const { fileSystem } = useServices();
  const { openTool } = useAppNavigation();
  const dispatchAndReport = useReportingDispatch();
  return () =>
    dispatchAndReport(async (dispatch) => {
      const files = await fileSystem.pickFiles();
      if (files.length === 0) return;
      dispatch(offerImportFiles(files));
      openTool('import');
    });
}
