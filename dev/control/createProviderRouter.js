import { Router } from 'express';

/**
 * Exposes each method of the provider stand-ins' drivers as `POST /<provider>/<method>`.
 * @param {Record<string, Record<string, Function>>} drivers
 * @returns {import('express').Router}
 */
export function createProviderRouter(drivers) {
  const router = Router();
  for (const [provider, driver] of Object.entries(drivers)) {
    for (const [methodName, method] of Object.entries(driver)) {
      router.post(`/${provider}/${methodName}`, async ({ body }, response) => {
        response.json(await method(body));
      });
    }
  }
  return router;
}
