import fc from 'fast-check';
import * as v from 'valibot';
import {
  CALCULATION_SCHEMA,
  EMPTY_CALCULATION,
  evaluateTokens,
  formatDisplay,
  insertTokens,
  parseExpression,
} from './index.js';
import { pressKeys } from './testSupport/pressKeys.js';

const SETTINGS = { seed: 8, numRuns: 400 };
const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'en-IN', 'de-CH', 'ar-EG'].map((languageTag) => ({
  languageTag,
}));

// The oracle evaluates a generated tree as unreduced [numerator, denominator] pairs. A division by
// zero gives [0, 0], which every later operation preserves.
const OPERATIONS = {
  '+': ([a, b], [c, d]) => [a * d + c * b, b * d],
  '-': ([a, b], [c, d]) => [a * d - c * b, b * d],
  '*': ([a, b], [c, d]) => [a * c, b * d],
  '/': ([a, b], [c, d]) => (c === 0n ? [0n, 0n] : [a * d, b * c]),
};

function computeOperand({ body, isNegative, isPercentage }) {
  const value = body.terms ? computeSum(body) : [BigInt(body.units), 10n ** BigInt(body.scale)];
  return OPERATIONS['*'](value, [isNegative ? -1n : 1n, isPercentage ? 100n : 1n]);
}

const computeProduct = ([first, ...others]) =>
  others.reduce(
    (product, operand) => OPERATIONS[operand.operator](product, computeOperand(operand)),
    computeOperand(first),
  );

const computeSum = ({ terms: [first, ...others] }) =>
  others.reduce((sum, { operator, operands }) => {
    const product = computeProduct(operands);
    const isShare = operands.length === 1 && operands[0].isPercentage;
    return OPERATIONS[operator](sum, isShare ? OPERATIONS['*'](sum, product) : product);
  }, computeProduct(first.operands));

function createSumArbitrary(depth) {
  const number = fc.record({ units: fc.nat(99_999), scale: fc.nat(3) });
  const operand = fc.record({
    operator: fc.constantFrom('*', '/'),
    body: depth === 0 ? number : fc.oneof(number, number, createSumArbitrary(depth - 1)),
    isNegative: fc.boolean(),
    isPercentage: fc.constantFrom(false, false, true),
    isImplicit: fc.boolean(),
  });
  const term = fc.record({
    operator: fc.constantFrom('+', '-'),
    operands: fc.array(operand, { minLength: 1, maxLength: 2 }),
  });
  return fc.record({ terms: fc.array(term, { minLength: 1, maxLength: depth === 2 ? 3 : 2 }) });
}
const sumArbitrary = createSumArbitrary(2);

function writeSum({ terms }, notation) {
  const { writeNumber, writeNegative, signs = {} } = notation;
  const writeOperand = ({ operator, body, isNegative, isPercentage, isImplicit }, index) => {
    const bodyText = body.terms ? `(${writeSum(body, notation)})` : writeNumber(body);
    const text = bodyText + (isPercentage ? '%' : '');
    const isOmitted = index === 0 || (isImplicit && operator === '*' && body.terms && !isNegative);
    const prefix = isOmitted ? '' : (signs[operator] ?? operator);
    return prefix + (isNegative ? writeNegative(text) : text);
  };
  const writeTerm = ({ operator, operands }, index) =>
    (index === 0 ? '' : (signs[operator] ?? operator)) + operands.map(writeOperand).join('');
  return terms.map(writeTerm).join('');
}

const writeKeys = (sum) =>
  writeSum(sum, {
    writeNumber: ({ units, scale }) => (units / 10 ** scale).toFixed(scale),
    writeNegative: (text) => `${text}±`,
  });

function expectValue(calculation, [numerator, denominator]) {
  expect(calculation.error?.reason).toBe(denominator === 0n ? 'divisionByZero' : undefined);
  if (denominator === 0n) return;
  const { s, n, d } = evaluateTokens(calculation.tokens).value;
  expect(String(s * n * denominator)).toBe(String(numerator * d));
}

test('typed expressions equal the exact value, with or without their last parentheses', () => {
  const property = fc.property(sumArbitrary, fc.boolean(), (sum, isLeftOpen) => {
    const keys = isLeftOpen ? writeKeys(sum).replace(/\)+$/, '') : writeKeys(sum);
    expectValue(pressKeys(`${keys}=`), computeSum(sum));
  });
  fc.assert(property, SETTINGS);
});

test('pasted expressions equal the exact value in each locale', () => {
  const signsArbitrary = fc.record({
    '*': fc.constantFrom('*', ' × ', 'x'),
    '/': fc.constantFrom('/', ' ÷ '),
    '-': fc.constantFrom('-', ' − '),
  });
  const property = fc.property(
    sumArbitrary,
    fc.constantFrom(...LOCALES),
    signsArbitrary,
    fc.constantFrom('', '€'),
    (sum, locale, signs, currency) => {
      const { format } = new Intl.NumberFormat(locale.languageTag);
      const writeNumber = ({ units, scale }) => currency + format(units / 10 ** scale);
      const text = writeSum(sum, { writeNumber, writeNegative: (part) => `-${part}`, signs });
      const { tokens } = parseExpression(`${text} =`, locale);
      expectValue(pressKeys('=', insertTokens(EMPTY_CALCULATION, tokens)), computeSum(sum));
    },
  );
  fc.assert(property, SETTINGS);
});

test('a result keeps its exact value when it is carried on or reused from storage', () => {
  const operatorArbitrary = fc.constantFrom(...Object.keys(OPERATIONS));
  const property = fc.property(sumArbitrary, operatorArbitrary, (sum, operator) => {
    const finished = JSON.parse(JSON.stringify(pressKeys(`${writeKeys(sum)}=`)));
    fc.pre(!finished.error);
    const [value, operand] = [computeSum(sum), [7n, 10n]];
    expectValue(pressKeys(`${operator}.7=`, finished), OPERATIONS[operator](value, operand));
    const reused = insertTokens(pressKeys(`.7${operator}`), finished.tokens);
    expectValue(pressKeys('=', reused), OPERATIONS[operator](operand, value));
  });
  fc.assert(property, SETTINGS);
});

test('no sequence of keys and pastes throws, shows NaN or makes an unstorable state', () => {
  const keyArbitrary = fc.constantFrom(...'00159..,,+-*/(())%±<=', '999999999', '((((((((');
  const textArbitrary = fc.oneof(
    fc.string({ unit: fc.constantFrom(...'019.,e+-x/()%= $', '1e99', '1e-99'), maxLength: 8 }),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const inputArbitrary = fc.oneof(
    { weight: 6, arbitrary: fc.record({ keys: keyArbitrary }) },
    { weight: 1, arbitrary: fc.record({ text: textArbitrary }) },
  );
  const inputsArbitrary = fc.array(inputArbitrary, { maxLength: 80, size: 'max' });
  const property = fc.property(inputsArbitrary, fc.constantFrom(...LOCALES), (inputs, locale) => {
    let calculation = EMPTY_CALCULATION;
    for (const { keys, text } of inputs) {
      const { tokens, error } = keys ? {} : parseExpression(text, locale);
      if (keys) calculation = pressKeys(keys, calculation);
      else calculation = error ? { ...calculation, error } : insertTokens(calculation, tokens);
      const displayText = Object.values(formatDisplay(calculation, locale)).join();
      expect(displayText).not.toMatch(/NaN|Infinity|undefined|∞/);
      expect(v.is(CALCULATION_SCHEMA, calculation)).toBe(true);
    }
  });
  fc.assert(property, { ...SETTINGS, numRuns: 250 });
});
