import { emailSchema, entitlementCollection } from '@daysheaf/core';
import { savePurchase } from '@daysheaf/functions/administration';
import { Router } from 'express';
import * as v from 'valibot';
import { BILLING_MODES } from '../fakes/billingTerms.js';
import { renderSubscriptionPage } from './renderSubscriptionPage.js';

const modeSchema = v.object({
  mode: v.picklist(BILLING_MODES),
  notifyBackend: v.optional(v.boolean()),
});
const orderSchema = v.object({ planId: entitlementCollection.fields.plan });
const termSchema = v.omit(v.object(entitlementCollection.fields), ['isGranted']);
const verificationSchema = v.object({ purchaseToken: v.string() });

/**
 * Creates the HTTP routes of the billing stand-in.
 * @param {object} billing The result of `createBillingStandIn`.
 * @param {{auth: object, firestore: object, clock: object}} backend
 * @returns {import('express').Router}
 */
export function createBillingRouter(billing, backend) {
  const getEmail = (request) => v.parse(emailSchema, request.params.email);
  return Router()
    .post('/verifications', (request, response) => {
      const { purchaseToken } = v.parse(verificationSchema, request.body);
      response.json(billing.verifyPurchase(purchaseToken));
    })
    .get('/:email', (request, response) => {
      response.json({ mode: billing.getMode(getEmail(request)) });
    })
    .put('/:email', async (request, response) => {
      const email = getEmail(request);
      const { mode, notifyBackend } = v.parse(modeSchema, request.body);
      const purchase = billing.setMode(email, mode);
      if (notifyBackend && purchase) {
        const { uid } = await backend.auth.getUserByEmail(email);
        await savePurchase(backend, uid, purchase);
      }
      response.json({ mode });
    })
    .get('/:email/page', (request, response) => {
      const email = getEmail(request);
      const customer = { mode: billing.getMode(email), purchase: billing.getPurchase(email) };
      response.send(renderSubscriptionPage(customer));
    })
    .post('/:email/purchases', (request, response) => {
      const { planId } = v.parse(orderSchema, request.body);
      response.json(billing.createPurchase(getEmail(request), planId));
    })
    .get('/:email/purchase', (request, response) => {
      response.json(billing.getPurchase(getEmail(request)));
    })
    .put('/:email/purchase', (request, response) => {
      response.json(billing.replacePurchase(getEmail(request), v.parse(termSchema, request.body)));
    });
}
