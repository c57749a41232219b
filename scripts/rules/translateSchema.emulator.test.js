import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import * as v from 'valibot';
import { defineCollection } from '../../packages/core/src/records/defineCollection.js';
import { generateRules } from './generateRules.js';
import { createRulesFixture } from './testSupport/createRulesFixture.js';

const createNumberSchema = (...actions) => v.pipe(v.number(), ...actions);
const createStringSchema = (...actions) => v.pipe(v.string(), ...actions);

// A schema, then values that it accepts or refuses. `undefined` omits the field.
const CASES = {
  optional: [v.optional(v.string()), undefined, 'a', null, 1],
  nullish: [v.nullish(v.boolean()), undefined, null, true, 1],
  union: [v.union([v.literal("it's"), v.null(), v.number()]), "it's", null, 1.5, 'its'],
  variant: [
    v.variant('kind', [
      v.object({ kind: v.literal('daily') }),
      v.object({ kind: v.literal('weekly'), weekdays: v.pipe(v.array(v.number()), v.nonEmpty()) }),
    ]),
    { kind: 'daily' },
    { kind: 'weekly', weekdays: [1] },
    { kind: 'weekly', weekdays: [] },
    { kind: 'weekly' },
  ],
  numberItems: [v.array(v.picklist([1, 2])), [], [2, 1, 2], [1, 3], ['1'], [null], 1],
  stringItems: [v.array(v.picklist(['a', "it's"])), ["it's", 'a'], ['a', 'its']],
  strictObject: [v.strictObject({ a: v.number() }), { a: 1 }, { a: 1, b: 1 }, 'a'],
  openRange: [createNumberSchema(v.gtValue(0), v.ltValue(1)), 0.5, 0, 1, NaN],
  closedRange: [createNumberSchema(v.safeInteger(), v.maxValue(30)), 30, 31, 1.5],
  finite: [createNumberSchema(v.finite()), 1.5, -3, Infinity, NaN],
  bytes: [createStringSchema(v.maxBytes(4)), 'éé', 'ééa'],
  length: [createStringSchema(v.length(2)), 'DE', 'D', 'DEU'],
  escapes: [createStringSchema(v.regex(/^\d+\.\d\/'$/)), "12.3/'", "12x3/'"],
  entries: [v.pipe(v.record(v.string(), v.number()), v.maxEntries(1)), { a: 1 }, { a: 1, b: 2 }],
};

let fixture;
beforeAll(async () => {
  const collections = Object.entries(CASES).map(([name, [schema]]) =>
    defineCollection({ name, fields: { value: schema } }),
  );
  fixture = await createRulesFixture(generateRules(collections));
});
afterAll(() => fixture.cleanUp());

test.each(Object.entries(CASES))(
  'the rules of a new collection agree with its schema: %s',
  async (name, [schema, ...values]) => {
    const account = await fixture.createAccount();
    for (const value of values) {
      const push = account.push(name, [account.createRecord(value === undefined ? {} : { value })]);
      await (v.is(schema, value) ? assertSucceeds(push) : assertFails(push));
    }
  },
);
