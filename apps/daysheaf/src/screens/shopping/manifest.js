import { createLazyComponent } from '../../shared/createLazyComponent.js';
import { useShoppingSummary } from './useShoppingSummary.js';

const createShoppingComponent = (exportName) =>
  createLazyComponent(() => import('./lazyComponents.js'), { exportName });

/** @type {import('../../context/ToolsContext.js').ToolManifest} */
export const shoppingManifest = {
  id: 'shopping',
  title: 'Shopping',
  description: 'Lists for the shops',
  icon: 'cart',
  Screen: createShoppingComponent('ShoppingScreen'),
  startupCollections: ['shoppingItems'],
  useSummary: useShoppingSummary,
  recordTypes: [
    { collection: 'shoppingItems', noun: 'item', Editor: createShoppingComponent('ItemEditor') },
  ],
};
