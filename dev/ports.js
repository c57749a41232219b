/** A project id with the `demo-` prefix keeps the Firebase CLI away from every real service. */
export const PROJECT_ID = 'demo-daysheaf';

/** The only address that the development stack listens on or connects to. */
export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  web: 4600,
  control: 4601,
  auth: 4602,
  firestore: 4603,
  functions: 4604,
  smtp: 4605,
  hub: 4606,
  logging: 4607,
  eventarc: 4608,
  tasks: 4609,
  firestoreWebSocket: 4610,
  google: 4611,
  microsoft: 4612,
  caldav: 4613,
  imap: 4614,
  submission: 4615,
  // Only the protocol tests and the mail benchmark start Dovecot.
  dovecot: 4616,
  // Only the mail benchmark starts Roundcube.
  roundcube: 4617,
  // Only the tasks benchmark serves Super Productivity.
  superProductivity: 4618,
  // Nothing listens here: requests that a tool cannot be told to skip are refused at this port.
  closed: 4619,
};

/**
 * Returns the port of every server in one stack.
 * @param {number} [offset] Added to every port.
 * @returns {Record<string, number>}
 */
export function getPorts(offset = 0) {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]),
  );
}

/**
 * Returns the HTTP origin of a loopback port.
 * @param {number} port
 * @returns {string}
 */
export function getOrigin(port) {
  return `http://${LOOPBACK_HOST}:${port}`;
}
