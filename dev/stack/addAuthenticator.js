/** Gives a Chromium page a virtual platform authenticator, and resolves to its controls. */
export async function addAuthenticator(page, { hasPrf }) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasUserVerification: true,
      isUserVerified: true,
      hasPrf,
    },
  });
  const send = (method, parameters) =>
    session.send(`WebAuthn.${method}`, { authenticatorId, ...parameters });
  return {
    setUserVerified: (isUserVerified) => send('setUserVerified', { isUserVerified }),
    listCredentials: async () => (await send('getCredentials')).credentials,
    clearCredentials: () => send('clearCredentials'),
  };
}
