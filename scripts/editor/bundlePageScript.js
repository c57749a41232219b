import { build } from 'esbuild';

export const PAGE_SCRIPT_PATH = 'packages/ui/src/notes/pageScript.generated.json';

// The page uses no limit, and its script must not change with each new one.
const omitUnusedConfig = {
  name: 'omit-unused-config',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^@daysheaf\/config$/ }, () => ({ external: true, sideEffects: false })),
};

/** @returns {Promise<string>} The content of `PAGE_SCRIPT_PATH`: a script as a JSON string. */
export async function bundlePageScript() {
  const { outputFiles } = await build({
    entryPoints: ['packages/ui/src/notes/page/startPage.js'],
    bundle: true,
    minifySyntax: true,
    minifyWhitespace: true,
    plugins: [omitUnusedConfig],
    pure: ['Object.freeze'],
    target: ['safari16', 'chrome100'],
    write: false,
  });
  return `${JSON.stringify(outputFiles[0].text)}\n`;
}
