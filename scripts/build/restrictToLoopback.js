// Preloaded into the Expo CLI. Even with EXPO_OFFLINE and --localhost, it probes for a LAN gateway
// (with a DHCP broadcast) and tests its port on all interfaces; no setting turns those off.
import net from 'node:net';
import os from 'node:os';

os.networkInterfaces = () => ({});

const { listen } = net.Server.prototype;
net.Server.prototype.listen = function listenOnLoopback(options, ...otherArguments) {
  const address = options?.host === null ? { ...options, host: '127.0.0.1' } : options;
  return listen.call(this, address, ...otherArguments);
};
