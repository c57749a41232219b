import { isIP } from 'node:net';

const CONNECTION_TIMEOUT_MS = 15_000;
const SOCKET_TIMEOUT_MS = 60_000;

/**
 * Applies the host policy to `server`.
 * @returns {Promise<{options: object, usesStartTls: boolean}>} `options` are those that imapflow
 *   and nodemailer have in common.
 */
export async function resolveEndpoint({ resolveServer }, { host, port, isImplicitTls }) {
  const { address, requiresTls } = await resolveServer({ host, port });
  const usesTls = requiresTls !== false;
  return {
    usesStartTls: usesTls && !isImplicitTls,
    options: {
      host: address,
      port,
      servername: isIP(host) ? undefined : host,
      secure: usesTls && Boolean(isImplicitTls),
      logger: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
    },
  };
}
