import { getItemKey } from '@daysheaf/core';
import { selectRecords } from '@daysheaf/store';
import { useFormatter } from '@daysheaf/ui';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useIsAccountLoaded } from '../../shared/loadingState.js';

const countOpenItems = (items) =>
  new Set(items.filter(({ checked }) => !checked).map((item) => item.listId + getItemKey(item)))
    .size;

/** @type {(count: number, formatter: object) => string} */
export const describeOpenCount = (count, { formatNumber }) =>
  `${count === 0 ? 'Nothing' : formatNumber(count)} to buy`;

/** @returns {string | null} The number of unchecked items in words; null until all are loaded. */
export function useShoppingSummary() {
  const formatter = useFormatter();
  const items = useSelector((state) => selectRecords(state, 'shoppingItems'));
  const count = useMemo(() => countOpenItems(items), [items]);
  return useIsAccountLoaded() ? describeOpenCount(count, formatter) : null;
}
