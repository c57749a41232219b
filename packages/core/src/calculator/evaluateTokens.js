import Fraction from 'fraction.js';
import { isInRange } from '../numbers/index.js';
import { completeTokens } from './tokens.js';

// The smallest value in range, 1e-100, keeps 100 significant digits.
const DECIMAL_PLACE_COUNT = 200;
const MAX_DENOMINATOR = BigInt(10) ** BigInt(DECIMAL_PLACE_COUNT);

class EvaluationError extends Error {
  constructor(reason) {
    super(`Cannot evaluate the expression: ${reason}`);
    this.reason = reason;
  }
}

// Rounding a denominator above MAX_DENOMINATOR bounds the cost of every later operation.
function boundValue(value) {
  if (!isInRange(value)) throw new EvaluationError(value.abs().gt(1) ? 'overflow' : 'underflow');
  return value.d > MAX_DENOMINATOR ? value.round(DECIMAL_PLACE_COUNT) : value;
}

// Each reader consumes its tokens from the front of `queue`.
function readOperand(queue) {
  const token = queue.shift();
  if (token === '-') {
    const { value, isPercentage } = readOperand(queue);
    return { value: value.neg(), isPercentage };
  }
  const value = token === '(' ? readSum(queue) : boundValue(new Fraction(token));
  if (token === '(') queue.shift();
  if (queue[0] !== '%') return { value, isPercentage: false };
  queue.shift();
  return { value: boundValue(value.div(100)), isPercentage: true };
}

function readProduct(queue) {
  let product = readOperand(queue);
  while (queue[0] === '*' || queue[0] === '/') {
    const isDivision = queue.shift() === '/';
    const { value } = readOperand(queue);
    if (isDivision && value.equals(0)) throw new EvaluationError('divisionByZero');
    const result = isDivision ? product.value.div(value) : product.value.mul(value);
    product = { value: boundValue(result), isPercentage: false };
  }
  return product;
}

function readSum(queue) {
  let sum = readProduct(queue).value;
  while (queue[0] === '+' || queue[0] === '-') {
    const isSubtraction = queue.shift() === '-';
    const { value, isPercentage } = readProduct(queue);
    const term = isPercentage ? sum.mul(value) : value;
    sum = boundValue(isSubtraction ? sum.sub(term) : sum.add(term));
  }
  return sum;
}

/**
 * Evaluates `completeTokens(tokens)`; an empty expression is 0. A percentage that is a whole term
 * after `+` or `-` is a share of the sum before it. Any other is a hundredth.
 * @param {import('./tokens.js').Token[]} tokens
 * @returns {{value: Fraction} | {error: 'divisionByZero' | 'overflow' | 'underflow'}}
 */
export function evaluateTokens(tokens) {
  const queue = completeTokens(tokens);
  try {
    return { value: queue.length === 0 ? new Fraction(0) : readSum(queue) };
  } catch (error) {
    if (error instanceof EvaluationError) return { error: error.reason };
    throw error;
  }
}
