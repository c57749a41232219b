import {
  createHostPolicy,
  SYSTEM_NETWORK,
  throwConnectionError,
} from '../../functions/src/network/createHostPolicy.js';
import { LOOPBACK_HOST } from '../ports.js';

const refuseRequest = () =>
  Promise.reject(Object.assign(new Error('Only loopback is reachable.'), { code: 'ENETUNREACH' }));
const offlinePolicy = createHostPolicy({ resolve: refuseRequest, connect: refuseRequest });

/**
 * Creates a host policy that allows connections without TLS to the given loopback ports.
 * @param {number[]} ports
 * @param {object} [fallbackPolicy] Handles every other target. The default is the production
 *   policy without a resolver or a connector.
 * @returns {import('../../functions/src/network/createHostPolicy.js').HostPolicy}
 */
export function createLoopbackHostPolicy(ports, fallbackPolicy = offlinePolicy) {
  const isAllowed = (host, port) => host === LOOPBACK_HOST && ports.includes(Number(port));
  return {
    resolveServer: async (server) =>
      isAllowed(server.host, server.port)
        ? { address: LOOPBACK_HOST, requiresTls: false }
        : fallbackPolicy.resolveServer(server),
    connect: (target) =>
      target.protocol === 'http:' && isAllowed(target.hostname, target.port)
        ? SYSTEM_NETWORK.connect(target).catch(throwConnectionError)
        : fallbackPolicy.connect(target),
  };
}
