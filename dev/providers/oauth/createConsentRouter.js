import { emailSchema } from '@daysheaf/core';
import express from 'express';
import * as v from 'valibot';
import { ApiError, assertRequest, createErrorHandler } from '../ApiError.js';
import { OAUTH_CREDENTIALS } from '../oauthClients.js';
import { renderConsentPage, renderErrorPage } from './pages.js';

const REDIRECT_URI_PATTERN = /^http:\/\/127\.0\.0\.1:\d+(\/[\w-]+)*\/handleAccountCallback$/;

function assertValidQuery(query, requiredParameters) {
  if (query.client_id !== OAUTH_CREDENTIALS.clientId) {
    throw new ApiError(401, 'invalid_client', 'client_id is not registered.');
  }
  if (!REDIRECT_URI_PATTERN.test(query.redirect_uri)) {
    throw new ApiError(400, 'redirect_uri_mismatch', `${query.redirect_uri} is not registered.`);
  }
  const missingName = ['scope', ...requiredParameters].find((name) => !query[name]);
  assertRequest(!missingName, 'invalid_request', `${missingName} is missing.`);
}

/**
 * Creates a consent page that redirects to the request's `redirect_uri`.
 * @param {object} options
 * @param {string} options.title
 * @param {string} options.defaultEmail Fills the form when there is no `login_hint`.
 * @param {{name: string, label: string}[]} [options.choices] Checkboxes.
 * @param {string[]} [options.requiredParameters]
 * @param {(query: object, form: object) => object} options.onAllow Returns the redirect's parameters.
 */
export function createConsentRouter({ defaultEmail, requiredParameters = [], onAllow, ...page }) {
  const getReply = (query, form) => {
    if (form?.decision !== 'allow') return { error: 'access_denied' };
    const { success, output: email } = v.safeParse(emailSchema, form.email);
    assertRequest(success, 'invalid_request', 'email is not an address.');
    return onAllow(query, { ...form, email });
  };

  return express
    .Router()
    .use(express.urlencoded(), ({ query }, response, next) => {
      assertValidQuery(query, requiredParameters);
      next();
    })
    .get('/', ({ query }, response) => {
      const email = query.login_hint ?? defaultEmail;
      response.send(renderConsentPage({ ...page, email, scope: query.scope }));
    })
    .post('/', ({ query, body }, response) => {
      const parameters = new URLSearchParams(getReply(query, body));
      if (query.state) parameters.set('state', query.state);
      response.redirect(`${query.redirect_uri}?${parameters}`);
    })
    .use(createErrorHandler(renderErrorPage));
}
