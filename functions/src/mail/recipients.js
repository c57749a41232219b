import { domainToASCII } from 'node:url';

const listAddresses = ({ to, cc, bcc }) => [...to, ...cc, ...bcc].map(({ address }) => address);

// A server can name a recipient in another case, or with its domain in Punycode.
const getAddressKey = (address) => address.toLowerCase().replace(/[^@]*$/, domainToASCII);

/** Returns each address in To, Cc and Bcc of an OutgoingMessage once. */
export function listEnvelopeAddresses(message) {
  const addresses = listAddresses(message);
  const keys = addresses.map(getAddressKey);
  return addresses.filter((address, index) => keys.indexOf(keys[index]) === index);
}

/** Returns the indexes of `addresses` in `[...to, ...cc, ...bcc]` of an OutgoingMessage. */
export function findRecipientIndexes(message, addresses) {
  const keys = new Set(addresses.map(getAddressKey));
  return listAddresses(message).flatMap((address, index) =>
    keys.has(getAddressKey(address)) ? index : [],
  );
}
