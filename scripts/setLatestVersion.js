import { parseArgs } from 'node:util';
import { releaseSchema, setLatestVersion } from '@daysheaf/functions/administration';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import * as v from 'valibot';

const USAGE = `Usage:
  npm run latest-version -- web 1.4.0 --project ID
  npm run latest-version -- ios|android 1.4.0 --project ID --store-url https://…`;

function parseCommand() {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' }, 'store-url': { type: 'string' } },
    allowPositionals: true,
  });
  const { project, 'store-url': storeUrl } = values;
  const [platform, version] = positionals;
  const result = v.safeParse(releaseSchema, { platform, version, ...(storeUrl && { storeUrl }) });
  if (project && result.success) return { project, release: result.output };
  const argumentName = project ? v.getDotPath(result.issues[0]) : 'project';
  throw new Error(`"${argumentName}" is missing or invalid.\n${USAGE}`);
}

try {
  const { project, release } = parseCommand();
  await setLatestVersion(getFirestore(initializeApp({ projectId: project })), release);
  console.log(`${release.platform}: ${release.version}`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
