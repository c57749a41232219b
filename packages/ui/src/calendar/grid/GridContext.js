import { createContext } from 'react';

/**
 * What the grids need from their screen. `times` is `{allDay, start, end}`. A dropped event's
 * preview stays until `onMove` resolves.
 * @type {import('react').Context<{
 *   describeOccurrence: (occurrence: object) => {title: string, label: string, colour: string,
 *     isMovable: boolean},
 *   onOpen: (occurrence: object) => void,
 *   onMove: (occurrence: object, times: object) => Promise<void>,
 *   onCreate: (times: object) => void,
 *   onOpenDay: (date: string) => void,
 *   onOpenOverflow: (item: {day: object, hiddenOccurrences: object[]}) => void,
 * }>}
 */
export const GridContext = createContext(null);
