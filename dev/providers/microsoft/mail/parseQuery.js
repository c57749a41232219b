import { assertRequest } from '../../ApiError.js';
import { containsPhrase } from '../../mail/parseContent.js';
import { formatMessage } from './formatMessage.js';

const CLAUSE_PATTERN =
  /^(receivedDateTime|isRead|conversationId|internetMessageId) (eq|ge|gt|le|lt) ('.*'|\S+)$/;
const COMPARISONS = {
  eq: (first, second) => first === second,
  ge: (first, second) => first >= second,
  gt: (first, second) => first > second,
  le: (first, second) => first <= second,
  lt: (first, second) => first < second,
};
const SEARCH_FIELDS = {
  default: ['from', 'subject', 'text'],
  participants: ['from', 'to', 'cc', 'bcc'],
};

function parseClause(clause) {
  const [, name, operator, literal] = CLAUSE_PATTERN.exec(clause) ?? [];
  assertRequest(name, 'ErrorInvalidUrlQueryFilter', 'The stand-in lacks this $filter.');
  const compare = COMPARISONS[operator];
  if (name === 'receivedDateTime')
    return (mailbox, { receivedAt }) => compare(receivedAt, Date.parse(literal));
  const expected = literal.replace(/^'|'$/g, '').replaceAll("''", "'");
  return (mailbox, message) => compare(String(formatMessage(mailbox, message, {})[name]), expected);
}

/** Parses a `$filter` of comparisons joined by `and` into a test of `(mailbox, message)`. */
export function parseFilter({ $filter, $orderby }) {
  assertRequest(
    !$orderby || $orderby === 'receivedDateTime desc',
    'BadRequest',
    'The stand-in lacks this $orderby.',
  );
  assertRequest(
    !$orderby || !$filter || $filter.startsWith('receivedDateTime '),
    'InefficientFilter',
    'The restriction or sort order is too complex for this operation.',
  );
  const tests = $filter?.split(' and ').map(parseClause) ?? [];
  return (mailbox, message) => tests.every((test) => test(mailbox, message));
}

function parseTerm(token) {
  const [, property = 'default', phrase] = /^(?:(\w+):)?"?(.*?)"?$/.exec(token);
  assertRequest(SEARCH_FIELDS[property], 'BadRequest', `The stand-in cannot search ${property}.`);
  return (content) => containsPhrase(content, SEARCH_FIELDS[property], phrase);
}

function parseExpression(tokens) {
  const alternatives = [[]];
  for (let token = tokens.shift(); token && token !== ')'; token = tokens.shift()) {
    if (token === 'OR') alternatives.push([]);
    else if (token !== 'AND')
      alternatives.at(-1).push(token === '(' ? parseExpression(tokens) : parseTerm(token));
  }
  return (content) => alternatives.some((tests) => tests.every((test) => test(content)));
}

/** Parses a `$search`, which is KQL in quotes with its own quotes escaped, into a test of a content. */
export function parseSearch($search) {
  assertRequest(/^"([^"\\]|\\.)+"$/.test($search), 'BadRequest', 'Syntax error in $search.');
  const expression = $search.slice(1, -1).replace(/\\(.)/g, '$1');
  return parseExpression(expression.match(/[()]|(?:\w+:)?"[^"]*"|[^\s()]+/g) ?? []);
}
