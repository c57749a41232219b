import { selectRecord } from '@daysheaf/store';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

/** Stands for a folder in the view that lists every note. */
export const ALL_NOTES = Object.freeze({ id: null, name: 'All notes', deleted: false });

/**
 * Keeps the open folder in the route.
 * @returns {{folder: object | undefined, openFolder: (id: string | null) => void}} `folder` is
 *   `ALL_NOTES` or a record, which can be deleted; it is undefined for an unknown id.
 */
export function useCurrentFolder() {
  const navigation = useNavigation();
  const folderId = useRoute().params?.folder;
  return {
    folder: useSelector((state) =>
      folderId ? selectRecord(state, 'noteFolders', String(folderId)) : ALL_NOTES,
    ),
    openFolder: useCallback(
      (id) => navigation.replaceParams(id ? { folder: id } : {}),
      [navigation],
    ),
  };
}
