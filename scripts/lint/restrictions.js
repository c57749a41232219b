const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, does not implement this.';

/** Options of `no-restricted-globals`. */
export const HERMES_MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'FinalizationRegistry',
  'Iterator',
  'Temporal',
  'WebAssembly',
].map((name) => ({ name, message: HERMES_MESSAGE }));

/** Options of `no-restricted-properties`. luxon's `toHuman` needs `Intl.ListFormat`. */
export const HERMES_MISSING_PROPERTIES = [
  ...['toSorted', 'formatRange', 'toHuman'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

/** Options of `no-restricted-syntax`: the regular expression flag `v` and iterator helpers. */
export const HERMES_MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

/** Options of `no-restricted-syntax`: colours that are not design tokens. */
export const COLOUR_LITERAL_SYNTAX = [
  'Literal[value=/(^|\\s)#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\(/i]',
  'TemplateElement[value.raw=/(rgb|hsl)a?\\(/i]',
  'Property[key.name=/color$/i] > Literal.value[value=/^[a-z]+$/]',
  'JSXAttribute[name.name=/color$/i] > Literal',
].map((selector) => ({ selector, message: 'Use a colour token from @daysheaf/config.' }));

/** Options of `no-restricted-syntax`: reads of the system clock. */
export const SYSTEM_CLOCK_SYNTAX = [
  'CallExpression[callee.object.name=/^(Date|DateTime)$/][callee.property.name="now"]',
  'CallExpression[callee.object.name="DateTime"][callee.property.name=/^(local|utc)$/][arguments.length=0]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map((selector) => ({ selector, message: 'Take the current time as a parameter.' }));
