import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';
import { promisify } from 'node:util';
import { ServiceError } from '@daysheaf/core';
import ipaddr from 'ipaddr.js';
import { buildConnector } from 'undici';

const MAX_ATTEMPT_COUNT = 3;
const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');
// OpenSSL's errors for a reply in plain text.
const NO_TLS_ERROR_PATTERN = /^ERR_SSL_(WRONG_VERSION_NUMBER|PACKET_LENGTH_TOO_LONG)$/;
const CERTIFICATE_ERROR_PATTERN = /CERT|^ERR_(SSL|TLS)_|^UNABLE_TO_|^INVALID_(CA|PURPOSE)$/;

/**
 * @typedef {object} HostPolicy
 * @property {(target: {protocol: string, host: string, hostname: string, port: string})
 *   => Promise<import('node:net').Socket>} connect Rejects with `insecureUrl`, `privateHost`,
 *   `hostUnreachable` or `invalidCertificate`.
 * @property {(server: {host: string, port: number}) => Promise<{address: string, requiresTls: boolean}>}
 *   resolveServer For clients that open their own socket: they connect to `address`, with `host`
 *   as the TLS servername. Rejects with `privateHost` or `hostUnreachable`.
 */

/** The operating system's resolver and connector. */
export const SYSTEM_NETWORK = Object.freeze({
  resolve: (hostname) => lookup(hostname, { all: true, order: 'ipv4first' }),
  connect: promisify(buildConnector({})),
});

function isPublicAddress({ address }) {
  const parsedAddress = ipaddr.process(address);
  // ipaddr.js also calls unassigned IPv6 space unicast, such as the IPv4-compatible ::/96.
  const isAssigned = parsedAddress.kind() === 'ipv4' || parsedAddress.match(GLOBAL_IPV6_RANGE);
  return isAssigned && parsedAddress.range() === 'unicast';
}

function getConnectionFailure(code) {
  if (NO_TLS_ERROR_PATTERN.test(code)) return 'insecureUrl';
  return CERTIFICATE_ERROR_PATTERN.test(code) ? 'invalidCertificate' : 'hostUnreachable';
}

/** Throws a resolver's or a socket's error as a ServiceError. */
export function throwConnectionError(cause) {
  throw new ServiceError(
    getConnectionFailure(cause.code),
    `The connection failed with code ${cause.code}.`,
    { cause },
  );
}

/**
 * Creates the policy for hosts that users type: TLS to public unicast addresses only. `connect`
 * receives the checked address as `hostname`, so a second DNS answer cannot replace it, and the
 * name to verify the certificate against as `host`.
 * @param {typeof SYSTEM_NETWORK} network
 * @returns {HostPolicy}
 */
export function createHostPolicy({ resolve, connect }) {
  async function resolvePublicAddresses(hostname) {
    const addresses = isIP(hostname)
      ? [{ address: hostname }]
      : await resolve(hostname).catch(throwConnectionError);
    if (addresses.every(isPublicAddress)) return addresses;
    throw new ServiceError('privateHost', 'The host has an address that is not public.');
  }

  return {
    async resolveServer({ host }) {
      const [{ address }] = await resolvePublicAddresses(host);
      return { address, requiresTls: true };
    },
    async connect(target) {
      if (target.protocol !== 'https:') {
        throw new ServiceError('insecureUrl', 'The protocol must be https.');
      }
      const addresses = await resolvePublicAddresses(target.hostname);
      let firstError;
      for (const { address } of addresses.slice(0, MAX_ATTEMPT_COUNT)) {
        try {
          return await connect({ ...target, hostname: address });
        } catch (error) {
          firstError ??= error;
        }
      }
      return throwConnectionError(firstError);
    },
  };
}
