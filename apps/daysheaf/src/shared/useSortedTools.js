import { sortTools } from '@daysheaf/core';
import { selectProfile } from '@daysheaf/store';
import { useSelector } from 'react-redux';
import { useTools } from '../context/ToolsContext.js';

/** @returns {object[]} The tools' manifests in the user's order, each with `isPinned`. */
export function useSortedTools() {
  const profile = useSelector(selectProfile);
  return sortTools(useTools(), profile).map((tool) => ({
    ...tool,
    isPinned: profile.pinnedTools.includes(tool.id),
  }));
}
