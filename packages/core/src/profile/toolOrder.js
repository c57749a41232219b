/**
 * @typedef {object} ToolArrangement The fields of a profile that order the tools. Both may hold ids
 *   from another version.
 * @property {string[]} pinnedTools
 * @property {string[]} toolOrder
 */

/**
 * Orders the tools for the grid, the tabs, the More sheet and the sidebar.
 * @param {{id: string}[]} tools In registry order.
 * @param {ToolArrangement} arrangement
 * @returns {object[]} The pinned tools, then the others. Each group follows `toolOrder`, and ends
 *   with the tools that it omits, in registry order.
 */
export function sortTools(tools, { pinnedTools, toolOrder }) {
  const isPinned = ({ id }) => pinnedTools.includes(id);
  const getIndex = ({ id }) => (toolOrder.includes(id) ? toolOrder.indexOf(id) : toolOrder.length);
  return [...tools].sort(
    (left, right) => isPinned(right) - isPinned(left) || getIndex(left) - getIndex(right),
  );
}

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
 * Computes the changes after which `sortTools` returns `orderedIds`. A tool that moved above a
 * pinned one is pinned, and one that moved below an unpinned one is unpinned.
 * @param {ToolArrangement} arrangement
 * @param {string[]} orderedIds The ids of this version's tools after the move.
 * @param {string} movedId
 * @returns {Partial<ToolArrangement>} Ids that `orderedIds` lacks keep their indexes and pins.
 */
export function moveTool({ pinnedTools, toolOrder }, orderedIds, movedId) {
  const isPinned = (id) => pinnedTools.includes(id);
  const movedIndex = orderedIds.indexOf(movedId);
  const hasChangedGroup = isPinned(movedId)
    ? !orderedIds.slice(0, movedIndex).every(isPinned)
    : orderedIds.slice(movedIndex).some(isPinned);
  const nextOrder = [...orderedIds];
  toolOrder.forEach((id, index) => {
    if (!nextOrder.includes(id)) nextOrder.splice(index, 0, id);
  });
  return {
    toolOrder: nextOrder,
    ...(hasChangedGroup && { pinnedTools: togglePinnedTool(pinnedTools, movedId) }),
  };
}
