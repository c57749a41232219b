import { createContext, useContext } from 'react';

/**
 * @typedef {object} RecordType
 * @property {string} collection
 * @property {string} noun The record's name in messages and URL paths.
 * @property {Function} Editor Receives `record` (undefined for a new one), `params` and `onClose`.
 *   One that saves while it is open creates the record with `recordId`, then calls `onCreate`.
 * @property {boolean} [isCreatable] Whether `Editor` can create a record.
 * @property {boolean} [isExternal] Whether the item is no synced record, so that `Editor` finds it
 *   from `params`.
 */

/**
 * @typedef {object} TodayCard
 * @property {string} id
 * @property {Function} Card
 * @property {Record<string, number>} orderByFocus The card's sort key for each profile `focus`.
 * @property {'schedule' | 'tasks'} [column] Its column in wide windows; without one it spans both.
 */

/**
 * @typedef {object} ToolManifest
 * @property {string} id The route name and URL path.
 * @property {string} title
 * @property {string} description
 * @property {string} icon An Ionicons name that also has an `-outline` variant.
 * @property {Function} Screen From `createLazyComponent`.
 * @property {string[]} [startupCollections] Their current records load first at the tool's URL.
 * @property {() => string | null} useSummary The status line of the tool's tile on Today.
 * @property {(state: object) => number} [selectUnreadCount] The badge of its tab.
 * @property {Function} [Background] Mounted on every screen while the user has a plan.
 * @property {Function} [Gate] Wraps the whole app, which it receives as `children`, outside the
 *   lock, the plan guard and navigation. It must not be lazy.
 * @property {() => Promise<Function>} [loadBackgroundThunk] Loads a thunk that a phone's periodic
 *   task dispatches after its pull, with no screen mounted.
 * @property {RecordType[]} [recordTypes]
 * @property {TodayCard[]} [todayCards]
 * @property {{id: string, Row: Function}[]} [settingsRows]
 * @property {{id: string, Row: Function}[]} [notificationSettingsRows]
 */

export const ToolsContext = createContext([]);

/** @returns {ToolManifest[]} */
export const useTools = () => useContext(ToolsContext);

/**
 * @param {string} manifestKey The name of one of a manifest's lists.
 * @returns {object[]} The entries that all tools declare under `manifestKey`.
 */
export const useToolEntries = (manifestKey) =>
  useTools().flatMap((tool) => tool[manifestKey] ?? []);
