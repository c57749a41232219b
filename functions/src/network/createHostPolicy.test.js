import { createHostPolicy } from './createHostPolicy.js';

// The resolver and the connector are mocks: no address in this file is ever contacted.
const PUBLIC_ADDRESSES = ['93.184.215.14', '2606:2800:21f:cb07::1'];
const NON_PUBLIC_ADDRESSES = [
  ...['0.0.0.0', '10.0.0.1', '100.64.0.1', '127.0.0.1', '169.254.0.1', '172.16.0.1'],
  ...['192.168.0.1', '198.18.0.1', '224.0.0.1', '255.255.255.255'],
  ...['::', '::1', 'fc00::1', 'fe80::1', 'fec0::1', 'ff02::1'],
  ...['::ffff:127.0.0.1', '::ffff:a00:1', '::7f00:1', '64:ff9b::a00:1', '2002:a00:1::', '2001::1'],
];
const HOSTNAME = 'calendar.example.test';

const resolve = jest.fn();
const connect = jest.fn();
const policy = createHostPolicy({ resolve, connect });
const setAddresses = (addresses) =>
  resolve.mockResolvedValue(addresses.map((address) => ({ address })));
const connectTo = (hostname, protocol = 'https:') =>
  policy.connect({ protocol, host: hostname, hostname, port: '' });

beforeEach(() => jest.resetAllMocks());

test.each(PUBLIC_ADDRESSES)('connects to %s and keeps the name for TLS', async (address) => {
  setAddresses([address]);
  await connectTo(HOSTNAME);
  expect(connect.mock.calls).toEqual([
    [{ protocol: 'https:', host: HOSTNAME, hostname: address, port: '' }],
  ]);
});

test.each(NON_PUBLIC_ADDRESSES)('refuses %s as a literal and in a DNS answer', async (address) => {
  setAddresses([PUBLIC_ADDRESSES[0], address]);
  await expect(connectTo(address)).rejects.toMatchObject({ reason: 'privateHost' });
  await expect(connectTo(HOSTNAME)).rejects.toMatchObject({ reason: 'privateHost' });
  expect(resolve.mock.calls).toEqual([[HOSTNAME]]);
  expect(connect).not.toHaveBeenCalled();
});

test('a mail server needs TLS and only public addresses', async () => {
  const server = { host: HOSTNAME, port: 993 };
  setAddresses(PUBLIC_ADDRESSES);
  expect(await policy.resolveServer(server)).toEqual({
    address: PUBLIC_ADDRESSES[0],
    requiresTls: true,
  });
  setAddresses([PUBLIC_ADDRESSES[0], '10.0.0.1']);
  await expect(policy.resolveServer(server)).rejects.toMatchObject({ reason: 'privateHost' });
});

test('refuses plain HTTP before it resolves the name', async () => {
  await expect(connectTo(HOSTNAME, 'http:')).rejects.toMatchObject({ reason: 'insecureUrl' });
  expect(resolve).not.toHaveBeenCalled();
});

test('an unknown name is unreachable', async () => {
  resolve.mockRejectedValue({ code: 'ENOTFOUND' });
  await expect(connectTo(HOSTNAME)).rejects.toMatchObject({ reason: 'hostUnreachable' });
});

test('a host is unreachable only if its next address fails too', async () => {
  setAddresses(PUBLIC_ADDRESSES);
  const refusal = { code: 'ECONNREFUSED' };
  connect.mockRejectedValueOnce(refusal).mockResolvedValueOnce('socket').mockRejectedValue(refusal);
  expect(await connectTo(HOSTNAME)).toBe('socket');
  await expect(connectTo(HOSTNAME)).rejects.toMatchObject({ reason: 'hostUnreachable' });
});
