import { exportNote, readNoteImage } from '@daysheaf/store/notes';
import { showToast, useFormatter } from '@daysheaf/ui';
import { Platform } from 'react-native';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';

const LABEL = Platform.OS === 'web' ? 'Save as Markdown' : 'Share as Markdown';

/**
 * @param {object} session
 * @returns {{label: string, onPress: Function} | undefined} The action that exports the note with
 *   its unsaved changes; undefined while the session has no document.
 */
export function useNoteExport(session) {
  const dispatch = useReportingDispatch();
  const { formatCount } = useFormatter();

  const exportSession = async (storeDispatch) => {
    await session.save();
    const document = session.getDocument();
    if (!document) return;
    const { key } = session.getState();
    const loadImage = (imageId) => storeDispatch(readNoteImage(imageId, key));
    const { missingImageCount } = await storeDispatch(
      exportNote({ title: session.getTitle(), document, loadImage }),
    );
    if (missingImageCount === 0) return;
    const images = formatCount(missingImageCount, 'image');
    showToast({ message: `The file lacks ${images} that couldn’t be loaded.`, isError: true });
  };

  return session.hasDocument()
    ? { label: LABEL, onPress: () => dispatch(exportSession) }
    : undefined;
}
