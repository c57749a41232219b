import { FAILSAFE_SCHEMA, load } from 'js-yaml';
import { SLICE_LENGTH } from '../sliceText.js';

const FRONT_MATTER = /^---[ \t]*\n((?:.*\n)*?)(?:---|\.\.\.)[ \t]*(?:\n|$)/;

function formatValue(value) {
  if (Array.isArray(value)) return value.map(formatValue).filter(Boolean).join(', ');
  if (value === null || typeof value !== 'object') return (value ?? '').trim();
  return Object.entries(value)
    .map(([key, item]) => `${key}: ${formatValue(item)}`)
    .join(', ');
}

function parseMapping(yaml) {
  try {
    // Every scalar stays text, so that the title `1.10` is not a number. Aliases can multiply.
    const value = load(yaml, { schema: FAILSAFE_SCHEMA, maxAliases: 0 });
    return typeof value === 'object' && !Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}

/**
 * Separates the YAML front matter. Anything else between two `---` lines stays in the body.
 * @param {string} text With LF line endings.
 * @returns {{properties: [string, string][], body: string}} Each value as one text.
 */
export function readFrontMatter(text) {
  const [block, yaml] = FRONT_MATTER.exec(text.slice(0, SLICE_LENGTH)) ?? [];
  const mapping = block && parseMapping(yaml);
  if (!mapping) return { properties: [], body: text };
  const properties = Object.entries(mapping).map(([key, value]) => [key, formatValue(value)]);
  return { properties, body: text.slice(block.length) };
}
