import ipaddr from 'ipaddr.js';

/**
 * Returns the address that a client's requests are counted under. Google's front end appends the
 * connection's address to `X-Forwarded-For`; earlier entries are the client's own claim. An IPv6
 * client is its /64 network, since one subscriber controls all of it.
 * @param {string} [forwardedFor] Value of the header.
 * @returns {string | null} Null if the header holds no address.
 */
export function getClientAddress(forwardedFor = '') {
  const lastEntry = forwardedFor.split(',').at(-1).trim();
  if (!ipaddr.isValid(lastEntry)) return null;
  const address = ipaddr.process(lastEntry);
  if (address.kind() === 'ipv4') return address.toString();
  return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
}
