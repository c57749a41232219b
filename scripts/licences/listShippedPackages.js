import { posix } from 'node:path';

const APP_WORKSPACE_PATTERN = /^(?:apps|packages)\/[^/]+$/;

// Expo, React Native and Firebase list these as production dependencies, but they run only in
// Node: during a build, or in Firebase's server variant.
const NODE_ONLY_PATTERN = new RegExp(
  `^(?:${[
    '@expo/(?:cli|config|config-plugins|env|fingerprint|image-utils|local-build-cache-provider)',
    '@expo/(?:metro|metro-config|plist|prebuild-config)',
    '@grpc/.+',
    '@react-native/(?:codegen|community-cli-plugin|gradle-plugin)',
    '@types/.+',
    'babel-.+|commander|expo-modules-autolinking|metro-source-map|tinyglobby|ws|xml2js|yargs',
  ].join('|')})$`,
);

// Follows Node's resolution: the nearest `node_modules` above `fromPath` that has `name`.
function resolvePath(packages, fromPath, name) {
  const path = posix.join(fromPath, 'node_modules', name);
  if (packages[path]) return path;
  if (fromPath === '.') throw new Error(`The lockfile has no package "${name}".`);
  return resolvePath(packages, posix.dirname(fromPath), name);
}

/**
 * Lists the third-party packages that the app's workspaces depend on in production. Optional
 * dependencies are left out, so the result is the same on every operating system and processor.
 * @param {{packages: Record<string, object>}} lockfile
 * @returns {{name: string, path: string}[]} By name. Of several versions, the first one reached.
 */
export function listShippedPackages({ packages }) {
  const paths = new Set(Object.keys(packages).filter((path) => APP_WORKSPACE_PATTERN.test(path)));
  const pathsByName = new Map();
  for (const dependentPath of paths) {
    for (const name of Object.keys(packages[dependentPath].dependencies ?? {})) {
      if (NODE_ONLY_PATTERN.test(name)) continue;
      const path = resolvePath(packages, dependentPath, name);
      if (packages[path].link) continue;
      paths.add(path);
      if (!pathsByName.has(name)) pathsByName.set(name, path);
    }
  }
  return [...pathsByName.keys()].sort().map((name) => ({ name, path: pathsByName.get(name) }));
}
