import * as v from 'valibot';

/**
 * @typedef {object} BackendConfiguration
 * @property {string} apiKey
 * @property {string} projectId
 * @property {string} authDomain
 * @property {string} appId
 * @property {string} [authOrigin] Replaces the hosts of Firebase Authentication.
 * @property {string} [firestoreOrigin] Replaces the host of Cloud Firestore.
 * @property {string} [functionsOrigin] Serves callables at `/{projectId}/{region}/{name}`.
 */

// Requests carry tokens, so plain HTTP is accepted only for the loopback interface.
const ORIGIN_PATTERN = /^(https:\/\/[a-z0-9.-]+|http:\/\/(localhost|127\.0\.0\.1))(:\d{1,5})?$/;

const requiredSchema = v.pipe(v.string('is missing'), v.trim(), v.nonEmpty('is missing'));
const originSchema = v.optional(
  v.pipe(
    v.string('must be a string'),
    v.transform((origin) => origin.trim().replace(/\/$/, '') || undefined),
    v.check(
      (origin) => origin === undefined || ORIGIN_PATTERN.test(origin),
      'must be an HTTPS origin or a loopback HTTP origin, without a path',
    ),
  ),
);
const configurationSchema = v.object(
  {
    apiKey: requiredSchema,
    projectId: requiredSchema,
    authDomain: requiredSchema,
    appId: requiredSchema,
    authOrigin: originSchema,
    firestoreOrigin: originSchema,
    functionsOrigin: originSchema,
  },
  'is missing',
);

/**
 * Validates the settings of the Firebase project. An empty origin counts as absent.
 * @param {Record<string, string | undefined>} settings
 * @returns {BackendConfiguration}
 * @throws {Error} Names every invalid setting.
 */
export function parseBackendConfiguration(settings) {
  const { success, output, issues } = v.safeParse(configurationSchema, settings);
  if (success) return output;
  const problems = issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(`Invalid Firebase configuration: ${problems.join('; ')}.`);
}
