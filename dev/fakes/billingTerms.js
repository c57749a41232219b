/** What the billing stand-in does with a customer's subscription. */
export const BILLING_MODES = [
  'renewing',
  'cancelled',
  'grace',
  'expired',
  'refused',
  'unavailable',
];

/** Length of the yearly plan's free trial. */
export const TRIAL_DAYS = 7;

/** The plans that the billing stand-in sells. */
export const PLANS = [
  { id: 'monthly', price: 6.99, currencyCode: 'USD', trialDays: 0 },
  { id: 'yearly', price: 49.99, currencyCode: 'USD', trialDays: TRIAL_DAYS },
];
