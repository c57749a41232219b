import { LIMITS } from '@daysheaf/config';
import * as v from 'valibot';
import { defineCollection } from '../records/defineCollection.js';
import { createTextSchema, recordIdSchema } from '../records/fieldSchemas.js';

const createNameSchema = (maxLength) =>
  createTextSchema({ label: 'Name', maxLength, isRequired: true });

const LIST_DEFAULTS = { name: 'Groceries' };

// The first list of an offline device can be created after another device has renamed its own.
function resolveListConflict({ stored }, { name }) {
  const isUnnamed = stored.name === LIST_DEFAULTS.name && !('name' in stored.fieldUpdatedAt);
  return name && isUnnamed ? { name } : {};
}

/** Shopping lists. The first one omits `name`, so that it overwrites no name set elsewhere. */
export const shoppingListCollection = defineCollection({
  name: 'shoppingLists',
  fields: { name: createNameSchema(LIMITS.shoppingListNameLength) },
  defaults: LIST_DEFAULTS,
  resolveConflict: resolveListConflict,
  trash: { noun: 'shopping list', icon: 'cart-outline', titleField: 'name' },
});

// Forgetting a suggestion deletes its cleared record, which another device may have reused.
function resolveItemConflict({ edited, stored, merged }, changes) {
  const { deleted, cleared } = changes.deleted ? edited : stored;
  return deleted && cleared && !merged.checked ? { deleted: false } : {};
}

/**
 * Shopping items. A `cleared` one is off its list and remains as a suggestion. Only a checked item
 * can be cleared, so unchecking wins over a concurrent clear. docs/shopping.md has the format.
 */
export const shoppingItemCollection = defineCollection({
  name: 'shoppingItems',
  fields: {
    listId: recordIdSchema,
    text: createNameSchema(LIMITS.shoppingItemTextLength),
    qty: v.nullable(
      createTextSchema({
        label: 'Quantity',
        maxLength: LIMITS.shoppingQuantityLength,
        isRequired: true,
      }),
    ),
    checked: v.boolean(),
    cleared: v.boolean(),
    order: v.pipe(v.number(), v.integer()),
    useCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
  },
  defaults: { qty: null, checked: false, cleared: false, order: 0, useCount: 1 },
  resolveConflict: resolveItemConflict,
  deriveFields: ({ checked, cleared }) => ({ cleared: checked && cleared }),
  isStartupPartition: () => false,
  trash: {
    noun: 'shopping item',
    icon: 'basket-outline',
    titleField: 'text',
    parentFields: { listId: 'shoppingLists' },
    isHidden: ({ cleared }) => cleared,
  },
});
