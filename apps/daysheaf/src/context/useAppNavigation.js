import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTools } from './ToolsContext.js';

/** The `id` route parameter of an editor that creates a record. */
export const NEW_RECORD_ID = 'new';

/**
 * @returns {{
 *   openTool: (toolId: string, params?: object) => void,
 *   openRecordEditor: (target: {collection: string, id?: string, params?: object,
 *     isNested?: boolean}) => void,
 * }} An editor opens beside or above the current screen; without `id` it creates a record. It
 *   replaces an open record, unless `isNested`: then closing it returns there.
 */
export function useAppNavigation() {
  const navigation = useNavigation();
  const tools = useTools();
  return useMemo(
    () => ({
      openTool: (toolId, params) =>
        navigation.navigate(toolId, { screen: 'Main', params, pop: true }),
      openRecordEditor: ({ collection, id = NEW_RECORD_ID, params, isNested }) => {
        const { noun } = tools
          .flatMap(({ recordTypes = [] }) => recordTypes)
          .find((recordType) => recordType.collection === collection);
        if (navigation.getState().index > 1) navigation.popToTop();
        navigation[isNested ? 'push' : 'navigate']('Record', { ...params, noun, id });
      },
    }),
    [navigation, tools],
  );
}
