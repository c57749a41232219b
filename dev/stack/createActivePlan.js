import { DateTime } from 'luxon';

/**
 * Returns the plan of a seeded account: a yearly one that starts now.
 * @returns {{plan: string, status: string, expiresAt: number}}
 */
export function createActivePlan() {
  return {
    plan: 'yearly',
    status: 'active',
    expiresAt: DateTime.now().plus({ years: 1 }).toMillis(),
  };
}
