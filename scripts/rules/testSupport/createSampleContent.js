import fc from 'fast-check';
import * as v from 'valibot';

const listPipeItems = (schema) => schema.pipe?.flatMap(listPipeItems) ?? [schema];
const findRequirement = (schema, type) =>
  listPipeItems(schema).find((item) => item.type === type)?.requirement;

/** Returns valid values for a map of schemas. */
function createSampleFields(entries) {
  return Object.fromEntries(
    Object.entries(entries).map(([name, schema]) => [name, createSampleValue(schema)]),
  );
}

/** Returns valid content of a record, which also meets the collection's `constraint`. */
export function createSampleContent({ fields, constraint }) {
  return { ...createSampleFields(fields), ...(constraint && createSampleValue(constraint)) };
}

/** Returns a valid value that is never null, so that the rules evaluate all of its conditions. */
function createSampleValue(schema) {
  if (schema.wrapped) return createSampleValue(schema.wrapped);
  if (schema.entries) return createSampleFields(schema.entries);
  switch (schema.type) {
    case 'array':
      return [createSampleValue(schema.item)];
    case 'boolean':
      return true;
    case 'literal':
      return schema.literal;
    case 'number':
      return findRequirement(schema, 'max_value') ?? findRequirement(schema, 'min_value') ?? 1;
    case 'picklist':
      return schema.options.at(-1);
    case 'record':
      return {};
    case 'string': {
      const pattern = findRequirement(schema, 'regex');
      if (!pattern) return 'a';
      const samples = fc.sample(fc.stringMatching(pattern), { seed: 1, numRuns: 20 });
      return samples.find((sample) => v.is(schema, sample));
    }
    case 'union':
    case 'variant':
      return createSampleValue(schema.options.at(-1));
    default:
      throw new Error(`No sample for the valibot schema "${schema.type}".`);
  }
}
