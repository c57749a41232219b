import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

/** @returns {Promise<string>} The script of index.js, with an iframe in place of the WebView. */
export async function bundleHarness() {
  const { outputFiles } = await build({
    entryPoints: [resolvePath('./index.js')],
    alias: {
      'react-native': 'react-native-web',
      'react-native-webview': resolvePath('./FrameWebView.js'),
    },
    bundle: true,
    define: { __DEV__: 'false', global: 'window', 'process.env.NODE_ENV': '"production"' },
    external: ['expo-constants'],
    jsx: 'automatic',
    loader: { '.js': 'jsx', '.png': 'empty' },
    write: false,
  });
  return outputFiles[0].text;
}
