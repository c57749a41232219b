import { describeProviderFailure } from '../../shared/describeProviderFailure.js';

const SERVER_NAMES = { imap: 'incoming mail server (IMAP)', smtp: 'outgoing mail server (SMTP)' };
const SERVER_PROBLEMS = {
  wrongPassword: 'didn’t accept this address and password. Most providers need an app password.',
  hostUnreachable: 'can’t be reached. Check its name and port, or try again later.',
  privateHost: 'is on a private network. Daysheaf can only reach public servers.',
  insecureUrl: 'has no secure connection on that port, so Daysheaf didn’t send it your password.',
  invalidCertificate: 'has a security certificate that isn’t valid. Check its name.',
  blockedPort: 'can’t be reached on port 25. Use port 587 or 465.',
  providerUnavailable: 'isn’t responding. Try again in a moment.',
};

/** Returns the message for a connection form's failure, which names the mail server at fault. */
export function describeConnectFailure({ reason, details }) {
  const serverName = SERVER_NAMES[details?.server];
  if (serverName && SERVER_PROBLEMS[reason]) return `The ${serverName} ${SERVER_PROBLEMS[reason]}`;
  const advice = reason === 'insecureUrl' ? ' Use an address that starts with https.' : '';
  return `${describeProviderFailure(reason)}${advice}`;
}
