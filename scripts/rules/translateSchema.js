/** Formats a JavaScript value as a literal of the rules language. */
export function formatLiteral(value) {
  if (Array.isArray(value)) return `[${value.map(formatLiteral).join(', ')}]`;
  if (typeof value !== 'string') return String(value);
  return `'${value.replace(/[\\']/g, '\\$&')}'`;
}

const joinConditions = (conditions) => conditions.join(' && ') || 'true';

/** `matches()` tests the whole string, and RE2 has neither lookaround nor backreferences. */
function translatePattern(pattern) {
  const { source, flags } = pattern;
  if (flags || !/^\^.*\$$/.test(source) || /\(\?<?[=!]|\\[1-9]/.test(source)) {
    throw new Error(
      `Pattern ${pattern} must be anchored and have no flags, lookaround or backreferences.`,
    );
  }
  return formatLiteral(source);
}

const compareSize = (operator) => (value, limit) => `${value}.size() ${operator} ${limit}`;
const compareValue = (operator) => (value, limit) => `${value} ${operator} ${formatLiteral(limit)}`;

const ACTION_TRANSLATORS = {
  // A JavaScript predicate cannot be translated; devices still apply it.
  check: () => [],
  finite: (value) => `${value} - ${value} == 0`,
  gt_value: compareValue('>'),
  integer: (value) => `${value} is int`,
  length: compareSize('=='),
  lt_value: compareValue('<'),
  max_bytes: (value, limit) => `${value}.toUtf8().size() <= ${limit}`,
  max_code_points: (value, limit) => `hasMaxCodePoints(${value}, ${limit})`,
  max_entries: compareSize('<='),
  max_length: compareSize('<='),
  max_value: compareValue('<='),
  min_length: compareSize('>='),
  min_value: compareValue('>='),
  non_empty: (value) => `${value}.size() > 0`,
  regex: (value, pattern) => `${value}.matches(${translatePattern(pattern)})`,
  safe_integer: (value) => `${value} is int`,
};

const SCHEMA_TRANSLATORS = {
  // Rules cannot iterate, so only picklist items are checked, and no values of a record.
  array: (value, { item }) => [
    `${value} is list`,
    ...(item.type === 'picklist' ? [`${value}.hasOnly(${formatLiteral(item.options)})`] : []),
  ],
  record: (value) => `${value} is map`,
  boolean: (value) => `${value} is bool`,
  literal: (value, { literal }) => `${value} == ${formatLiteral(literal)}`,
  loose_object: (value, { entries }) => [`${value} is map`, ...translateEntries(entries, value)],
  null: (value) => `${value} == null`,
  nullable: translateNullable,
  nullish: translateNullable,
  number: (value) => `${value} is number`,
  object: (value, schema) => SCHEMA_TRANSLATORS.loose_object(value, schema),
  optional: (value, { wrapped }) => translateSchema(wrapped, value),
  picklist: (value, { options }) => `${value} in ${formatLiteral(options)}`,
  strict_object: (value, { entries }) => [
    `${value}.keys().hasOnly(${formatLiteral(Object.keys(entries))})`,
    ...translateEntries(entries, value),
  ],
  string: (value) => `${value} is string`,
  union: translateUnion,
  variant: translateUnion,
};

function translateNullable(value, { wrapped }) {
  return `(${value} == null || (${joinConditions(translateSchema(wrapped, value))}))`;
}

function translateUnion(value, { options }) {
  const alternatives = options.map((option) => joinConditions(translateSchema(option, value)));
  return `((${alternatives.join(') || (')}))`;
}

function getTranslator(translators, { kind, type }, value) {
  if (Object.hasOwn(translators, type)) return translators[type];
  throw new Error(`No rules translation for the valibot ${kind} "${type}" of ${value}.`);
}

/**
 * Translates the fields of an object schema. Reading a missing field denies the request, so a
 * required field needs no test of its presence.
 * @param {Record<string, object>} entries Valibot schemas by field name.
 * @param {string} value Rules expression of the map.
 * @returns {string[]} One condition per field.
 */
export function translateEntries(entries, value) {
  return Object.entries(entries).map(([name, schema]) => {
    const condition = joinConditions(translateSchema(schema, `${value}.${name}`));
    const isOptional = schema.type === 'optional' || schema.type === 'nullish';
    return isOptional ? `(!(${formatLiteral(name)} in ${value}) || (${condition}))` : condition;
  });
}

/**
 * Translates a valibot schema to conditions of the Firestore rules language.
 * It throws on a construct that it does not know, so that none is skipped unnoticed.
 * @param {object} schema
 * @param {string} value Rules expression of the value to check.
 * @returns {string[]} Conditions that must all hold.
 */
export function translateSchema(schema, value) {
  if (!schema.pipe) return [getTranslator(SCHEMA_TRANSLATORS, schema, value)(value, schema)].flat();
  const conditions = schema.pipe.flatMap((item) => {
    if (item.kind === 'schema') return translateSchema(item, value);
    if (item.kind === 'metadata') return [];
    return getTranslator(ACTION_TRANSLATORS, item, value)(value, item.requirement);
  });
  const isInteger = conditions.includes(`${value} is int`);
  return conditions.filter((condition) => !isInteger || condition !== `${value} is number`);
}
