import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { DateTime } from 'luxon';
import { PLANS } from '../fakes/billingTerms.js';

const GRACE_MS = 6 * DAY_MS;
const PERIODS = { monthly: { months: 1 }, yearly: { years: 1 } };
const NEW_CUSTOMER = { mode: 'renewing', purchase: null };

const addPeriod = (startMs, plan) =>
  DateTime.fromMillis(startMs, { zone: 'utc' }).plus(PERIODS[plan]).toMillis();

/** Applies the renewals or the expiry that fell due up to `nowMs`. */
function advancePurchase({ mode, purchase }, nowMs) {
  if (!purchase || purchase.status === 'expired' || nowMs < purchase.expiresAt) return purchase;
  if (mode === 'cancelled' || mode === 'grace') return { ...purchase, status: 'expired' };
  let { expiresAt } = purchase;
  while (expiresAt <= nowMs) expiresAt = addPeriod(expiresAt, purchase.plan);
  return { ...purchase, status: 'active', expiresAt };
}

/** Applies the immediate effect of a new mode. */
function applyMode(purchase, mode, nowMs) {
  if (mode === 'grace') return { ...purchase, status: 'grace', expiresAt: nowMs + GRACE_MS };
  if (mode === 'expired') {
    return { ...purchase, status: 'expired', expiresAt: Math.min(purchase.expiresAt, nowMs) };
  }
  if (mode === 'renewing' && ['grace', 'expired'].includes(purchase.status)) {
    return { ...purchase, status: 'active', expiresAt: addPeriod(nowMs, purchase.plan) };
  }
  return purchase;
}

function assertAvailable({ mode }) {
  if (mode === 'unavailable')
    throw new ServiceError('purchasesUnavailable', 'mode is unavailable.');
}

function assertAccepted(customer) {
  assertAvailable(customer);
  if (customer.mode === 'refused') throw new ServiceError('purchaseRefused', 'mode is refused.');
}

/**
 * Creates a stand-in for an app store, with at most one subscription per e-mail address.
 * A purchase is `{purchaseToken, purchaseId, plan, status, expiresAt}`.
 * @param {{clock: {now: () => number}, stateFile: {read: Function, write: Function}}} options
 * @returns {object}
 */
export function createBillingStandIn({ clock, stateFile }) {
  const readCustomer = (email) => {
    const customer = stateFile.read()[email] ?? NEW_CUSTOMER;
    return { mode: customer.mode, purchase: advancePurchase(customer, clock.now()) };
  };
  const writeCustomer = (email, customer) => {
    stateFile.write({ ...stateFile.read(), [email]: customer });
    return customer.purchase;
  };
  const replacePurchase = (email, term, renewalMode = 'renewing') =>
    writeCustomer(email, {
      mode: ['grace', 'expired'].includes(term.status) ? term.status : renewalMode,
      purchase: { purchaseToken: randomUUID(), purchaseId: randomUUID(), ...term },
    });

  return {
    replacePurchase,
    getMode: (email) => readCustomer(email).mode,
    setMode(email, mode) {
      const { purchase } = readCustomer(email);
      return writeCustomer(email, {
        mode,
        purchase: purchase && applyMode(purchase, mode, clock.now()),
      });
    },
    createPurchase(email, plan) {
      const customer = readCustomer(email);
      assertAccepted(customer);
      const { trialDays } = PLANS.find(({ id }) => id === plan);
      const hasTrial = trialDays > 0 && !customer.purchase;
      const term = hasTrial
        ? { plan, status: 'trial', expiresAt: clock.now() + trialDays * DAY_MS }
        : { plan, status: 'active', expiresAt: addPeriod(clock.now(), plan) };
      return replacePurchase(email, term, customer.mode === 'cancelled' ? 'cancelled' : 'renewing');
    },
    getPurchase(email) {
      const customer = readCustomer(email);
      assertAvailable(customer);
      return customer.purchase;
    },
    verifyPurchase(purchaseToken) {
      const customers = stateFile.read();
      const email = Object.keys(customers).find(
        (address) => customers[address].purchase?.purchaseToken === purchaseToken,
      );
      if (!email) throw new ServiceError('purchaseRefused', 'purchaseToken is unknown.');
      const customer = readCustomer(email);
      assertAccepted(customer);
      return customer.purchase;
    },
  };
}
