/** The choices for the profile's `focus`. */
export const FOCUS_OPTIONS = [
  {
    value: 'work',
    label: 'Work',
    icon: 'briefcase-outline',
    description: 'Today starts with your schedule.',
  },
  {
    value: 'personal',
    label: 'Personal',
    icon: 'home-outline',
    description: 'Today starts with your tasks.',
  },
  {
    value: 'both',
    label: 'Both',
    icon: 'layers-outline',
    description: 'Anything overdue first, then your schedule.',
  },
];

/**
 * @param {string[]} pinnedTools
 * @param {string} toolId
 * @returns {string[]} `pinnedTools` without `toolId` if it was present, else with it appended.
 */
export function togglePinnedTool(pinnedTools, toolId) {
  return pinnedTools.includes(toolId)
    ? pinnedTools.filter((pinnedId) => pinnedId !== toolId)
    : [...pinnedTools, toolId];
}

/**
 * @param {{id: string}[]} tools
 * @param {string[]} pinnedTools
 * @returns {object[]} The pinned tools, then the others, each in their given order.
 */
export function sortPinnedFirst(tools, pinnedTools) {
  const isPinned = ({ id }) => pinnedTools.includes(id);
  return [...tools].sort((left, right) => isPinned(right) - isPinned(left));
}
