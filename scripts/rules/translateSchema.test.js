import * as v from 'valibot';
import { translateSchema } from './translateSchema.js';

test.each([
  ['schema "date" of data.field', v.date()],
  ['validation "url" of data.field', v.pipe(v.string(), v.url())],
  ['transformation "trim" of data.field.name', v.object({ name: v.pipe(v.string(), v.trim()) })],
])('refuses the %s', (expectedMessage, schema) => {
  expect(() => translateSchema(schema, 'data.field')).toThrow(expectedMessage);
});

test.each([/a/, /^a$/i, /^(?!a)b$/, /^(a)\1$/])('refuses the pattern %s', (pattern) => {
  expect(() => translateSchema(v.pipe(v.string(), v.regex(pattern)), 'data.field')).toThrow(
    'must be anchored',
  );
});

test.each([
  ['a picklist', v.picklist([1, 'a']), ['data.field is list', "data.field.hasOnly([1, 'a'])"]],
  ['any other schema', v.string(), ['data.field is list']],
])('translates an array of %s', (title, itemSchema, expectedConditions) => {
  expect(translateSchema(v.array(itemSchema), 'data.field')).toEqual(expectedConditions);
});
