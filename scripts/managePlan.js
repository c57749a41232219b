import { parseArgs } from 'node:util';
import { DAY_MS } from '@daysheaf/config';
import { emailSchema, entitlementCollection } from '@daysheaf/core';
import { grantPlan, revokeGrant } from '@daysheaf/functions/administration';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as v from 'valibot';

const MAX_DAY_COUNT = 36_500;
const USAGE = `Usage:
  npm run plan -- grant --project ID --email ADDRESS --plan monthly|yearly --days 1-${MAX_DAY_COUNT}
  npm run plan -- revoke --project ID --email ADDRESS`;

const accountEntries = { project: v.pipe(v.string(), v.nonEmpty()), email: emailSchema };
const grantEntries = {
  ...accountEntries,
  plan: entitlementCollection.fields.plan,
  days: v.pipe(v.string(), v.digits(), v.toNumber(), v.minValue(1), v.maxValue(MAX_DAY_COUNT)),
};
const commandSchema = v.variant('action', [
  v.strictObject({ action: v.literal('grant'), ...grantEntries }),
  v.strictObject({ action: v.literal('revoke'), ...accountEntries }),
]);

function parseCommand() {
  const options = Object.fromEntries(
    Object.keys(grantEntries).map((name) => [name, { type: 'string' }]),
  );
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const result = v.safeParse(commandSchema, { action: positionals.join(' '), ...values });
  if (result.success) return result.output;
  throw new Error(`"${v.getDotPath(result.issues[0])}" is missing or invalid.\n${USAGE}`);
}

function describeEntitlement(entitlement) {
  if (!entitlement) return 'no plan';
  const { plan, status, expiresAt } = entitlement;
  return `${plan}, ${status}, expiresAt ${new Date(expiresAt).toISOString()}`;
}

async function runCommand({ action, project, email, plan, days }) {
  const app = initializeApp({ projectId: project });
  const { users } = await getAuth(app).getUsers([{ email }]);
  if (!users[0]?.emailVerified) throw new Error(`No user has the verified address ${email}.`);
  const [{ uid }] = users;
  const dependencies = { firestore: getFirestore(app), clock: { now: Date.now } };
  const entitlement =
    action === 'grant'
      ? await grantPlan(dependencies, uid, { plan, expiresAt: Date.now() + days * DAY_MS })
      : await revokeGrant(dependencies, uid);
  console.log(`${email}: ${describeEntitlement(entitlement)}`);
}

try {
  await runCommand(parseCommand());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
