/**
 * Creates middleware that applies the fault of the account in a request's Basic credentials. It
 * sets `email`, `password` and `takeFault(fault)` in `response.locals`.
 * @param {ReturnType<import('../createFaultInjector.js').createFaultInjector>} faults
 */
export function createFaultMiddleware(faults) {
  return (request, response, next) => {
    const encodedCredentials = /^Basic (.*)/.exec(request.get('Authorization'))?.[1] ?? '';
    const [email, password] = Buffer.from(encodedCredentials, 'base64').toString().split(/:(.*)/);
    const takeFault = (fault) => faults.takeFault(email, fault);
    Object.assign(response.locals, { email, password, takeFault });
    const isIntercepted = faults.interceptRequest({
      email,
      isWrite: ['PUT', 'DELETE'].includes(request.method),
      response,
      sendFault: (fault) =>
        fault === 'serverError'
          ? response.sendStatus(503)
          : response.set('Retry-After', '1').sendStatus(429),
    });
    if (!isIntercepted) next();
  };
}
