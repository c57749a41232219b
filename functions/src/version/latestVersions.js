import { isVersion } from '@daysheaf/core';
import * as v from 'valibot';
import { SERVER_COLLECTIONS } from '../database/references.js';

const STORE_PLATFORMS = ['ios', 'android'];
const versionSchema = v.pipe(v.string(), v.check(isVersion));

/** A platform's newest release. Only phones have a store page. */
export const releaseSchema = v.variant('platform', [
  v.strictObject({ platform: v.literal('web'), version: versionSchema }),
  v.strictObject({
    platform: v.picklist(STORE_PLATFORMS),
    version: versionSchema,
    storeUrl: v.pipe(v.string(), v.url(), v.startsWith('https://')),
  }),
]);

const getReference = (firestore, platform) =>
  firestore.collection(SERVER_COLLECTIONS.latestVersions).doc(platform);

/**
 * Makes a release the latest of its platform, also if its version is lower than the stored one.
 * @param {import('firebase-admin/firestore').Firestore} firestore
 * @param {{platform: string, version: string, storeUrl?: string}} release Valid for `releaseSchema`.
 */
export async function setLatestVersion(firestore, { platform, version, storeUrl = null }) {
  await getReference(firestore, platform).set({ version, storeUrl });
}

/** Callable that gives the latest version of a platform's app, or null if none was set. */
export const getLatestVersion = {
  schema: v.strictObject({ platform: v.picklist([...STORE_PLATFORMS, 'web']) }),
  allowsSignedOut: true,
  async handle({ firestore }, { data: { platform } }) {
    const snapshot = await getReference(firestore, platform).get();
    return snapshot.data() ?? { version: null, storeUrl: null };
  },
};
