import { compareVersions, validateStrict } from 'compare-versions';

/** @type {(value: unknown) => boolean} Whether `value` is a semantic version, such as `1.4.0`. */
export const isVersion = validateStrict;

/**
 * Compares by the precedence rules of Semantic Versioning 2.0.0.
 * @param {unknown} version
 * @param {unknown} otherVersion
 * @returns {boolean} False if either is not a semantic version.
 */
export function isNewerVersion(version, otherVersion) {
  return [version, otherVersion].every(isVersion) && compareVersions(version, otherVersion) > 0;
}
