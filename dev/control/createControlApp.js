import { emailSchema, ServiceError } from '@daysheaf/core';
import { getAddressId, SERVER_COLLECTIONS } from '@daysheaf/functions/administration';
import cors from 'cors';
import express from 'express';
import * as v from 'valibot';
import { createAppleRouter } from '../providers/apple/createAppleRouter.js';
import { drawSampleImage } from '../sampleData/mail/sampleImages.js';
import { connectToEmulators } from './connectToEmulators.js';
import { createAdjustableClock } from './createAdjustableClock.js';
import { createBillingRouter } from './createBillingRouter.js';
import { createBillingStandIn } from './createBillingStandIn.js';
import { createProviderRouter } from './createProviderRouter.js';
import { openStateFile } from './openStateFile.js';
import { seedAccount } from './seedAccount.js';
import { DEVELOPMENT_SIGN_IN_KEY } from './signInKey.js';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;
const STATUSES_BY_REASON = {
  invalidArgument: 400,
  purchaseRefused: 402,
  permissionDenied: 403,
  notFound: 404,
  purchasesUnavailable: 503,
};

const optionalEmailSchema = v.optional(emailSchema);
const clockSchema = v.object({ offsetMs: v.pipe(v.number(), v.safeInteger()) });
const fakesSchema = v.record(v.string(), v.unknown());

/** Keeps other sites in the developer's browser from reading codes or changing state. */
function requireLoopbackOrigin({ headers }, response, next) {
  const origins = [`http://${headers.host}`, headers.origin].filter(Boolean);
  if (!origins.every((origin) => LOOPBACK_ORIGIN_PATTERN.test(origin))) {
    throw new ServiceError('permissionDenied', 'Host and Origin must be loopback addresses.');
  }
  next();
}

function sendSampleImage({ params }, response) {
  const image = drawSampleImage(params.name);
  if (!image) throw new ServiceError('notFound', `No sample image is named ${params.name}.`);
  response.type('png').send(image);
}

function sendError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const isInvalidInput = v.isValiError(error) || error.status === 400;
  const reason = isInvalidInput ? 'invalidArgument' : (error.reason ?? 'unavailable');
  response.status(STATUSES_BY_REASON[reason] ?? 500).json({ reason, message: error.message });
}

/**
 * Creates the control server's HTTP routes; docs/stand-ins.md lists them.
 * @param {{ports: object, stateDirectory: string, mailServer: object, drivers: object}} options
 * @returns {import('express').Express}
 */
export function createControlApp({ ports, stateDirectory, mailServer, drivers }) {
  const clock = createAdjustableClock(stateDirectory);
  const { auth, firestore } = connectToEmulators(ports);
  const fakesFile = openStateFile(stateDirectory, 'fakes');
  const billing = createBillingStandIn({
    clock,
    stateFile: openStateFile(stateDirectory, 'billing'),
  });

  return express()
    .use(requireLoopbackOrigin, cors({ origin: true }), express.json({ limit: '200mb' }))
    .use('/billing', createBillingRouter(billing, { auth, firestore, clock }))
    .use('/apple', createAppleRouter({ stateDirectory, clock }))
    .use('/providers', createProviderRouter(drivers))
    .get('/images/:name.png', sendSampleImage)
    .get('/mail', (request, response) => {
      response.json(mailServer.listMessages(v.parse(optionalEmailSchema, request.query.to)));
    })
    .get('/clock', (request, response) => response.json({ offsetMs: clock.getOffset() }))
    .put('/clock', (request, response) => {
      const { offsetMs } = v.parse(clockSchema, request.body);
      clock.setOffset(offsetMs);
      response.json({ offsetMs });
    })
    .get('/fakes', (request, response) => response.json(fakesFile.read()))
    .put('/fakes', (request, response) => {
      fakesFile.write({ ...fakesFile.read(), ...v.parse(fakesSchema, request.body) });
      response.json(fakesFile.read());
    })
    .post('/accounts', async (request, response) => {
      response.json(await seedAccount({ ...request.body, ports }));
    })
    .delete('/sign-in-limits', async (request, response) => {
      const email = v.parse(optionalEmailSchema, request.query.email);
      const limits = firestore.collection(SERVER_COLLECTIONS.signInLimits);
      if (email) await limits.doc(getAddressId(DEVELOPMENT_SIGN_IN_KEY, email)).delete();
      else await firestore.recursiveDelete(limits);
      response.json({});
    })
    .use(() => {
      throw new ServiceError('notFound', 'No route matches the request.');
    }, sendError);
}
