import fc from 'fast-check';
import { moveTool, sortTools, togglePinnedTool } from './toolOrder.js';

const IDS = ['calendar', 'mail', 'tasks', 'notes', 'timer'];
const NEWER_IDS = ['journal', 'weather'];
const TOOLS = IDS.map((id) => ({ id }));

const sortIds = (arrangement) =>
  sortTools(TOOLS, { pinnedTools: [], toolOrder: [], ...arrangement }).map(({ id }) => id);

test.each([
  ['no arrangement', {}, IDS],
  [
    'pins without an order',
    { pinnedTools: ['timer', 'mail'] },
    ['mail', 'timer', 'calendar', 'tasks', 'notes'],
  ],
  [
    'an order that omits tools',
    { toolOrder: ['notes', 'mail'] },
    ['notes', 'mail', 'calendar', 'tasks', 'timer'],
  ],
  [
    'pins and an order',
    { pinnedTools: ['calendar', 'tasks'], toolOrder: ['timer', 'tasks', 'calendar'] },
    ['tasks', 'calendar', 'timer', 'mail', 'notes'],
  ],
  [
    'unknown and repeated ids',
    { pinnedTools: ['journal'], toolOrder: ['weather', 'timer', 'mail', 'timer'] },
    ['timer', 'mail', 'calendar', 'tasks', 'notes'],
  ],
])('sortTools handles %s', (title, arrangement, expectedIds) => {
  expect(sortIds(arrangement)).toEqual(expectedIds);
});

test('togglePinnedTool keeps the other pins', () => {
  expect(togglePinnedTool(['journal'], 'mail')).toEqual(['journal', 'mail']);
  expect(togglePinnedTool(['journal', 'mail'], 'mail')).toEqual(['journal']);
});

test.each([
  ['above a pinned tool pins it', ['mail', 'calendar', 'tasks'], 'mail', ['calendar', 'mail']],
  ['below an unpinned tool unpins it', ['mail', 'calendar', 'tasks'], 'calendar', []],
  ['to the start of its group writes no pins', ['calendar', 'tasks', 'mail'], 'tasks', undefined],
])('moving a tool %s', (title, orderedIds, movedId, pinnedTools) => {
  expect(moveTool({ pinnedTools: ['calendar'], toolOrder: [] }, orderedIds, movedId)).toEqual({
    toolOrder: orderedIds,
    pinnedTools,
  });
});

test('a moved tool shows at its target index, and ids of a newer version are kept', () => {
  const idsArbitrary = fc.shuffledSubarray([...IDS, ...NEWER_IDS]);
  const indexArbitrary = fc.nat(IDS.length - 1);
  const listNewerIds = (ids) => ids.filter((id) => NEWER_IDS.includes(id));
  fc.assert(
    fc.property(
      fc.record({ pinnedTools: idsArbitrary, toolOrder: idsArbitrary }),
      indexArbitrary,
      indexArbitrary,
      (arrangement, fromIndex, toIndex) => {
        const orderedIds = sortIds(arrangement);
        const [movedId] = orderedIds.splice(fromIndex, 1);
        orderedIds.splice(toIndex, 0, movedId);
        const result = { ...arrangement, ...moveTool(arrangement, orderedIds, movedId) };

        expect(sortIds(result)).toEqual(orderedIds);
        expect(listNewerIds(result.pinnedTools)).toEqual(listNewerIds(arrangement.pinnedTools));
        for (const id of NEWER_IDS) {
          expect(result.toolOrder.indexOf(id)).toBe(arrangement.toolOrder.indexOf(id));
        }
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
