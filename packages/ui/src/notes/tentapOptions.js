import { ColorBridge, editorHtml, ImageBridge, TenTapStartKit } from '@10play/tentap-editor';
import { PALETTES } from '@daysheaf/config';
import { EXTENSION_OPTIONS, IMAGE_OVERRIDES } from './extensionOptions.js';
import pageScript from './pageScript.generated.json';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:; form-action 'none'; base-uri 'none'";
const HEAD_CONTENT = `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}"><script>${pageScript}</script>`;

/** The options of tentap's `useEditorBridge`: its own page, with a policy and `page/startPage.js`. */
export const BRIDGE_OPTIONS = {
  customSource: editorHtml.replace('</title>', (tag) => tag + HEAD_CONTENT),
  bridgeExtensions: TenTapStartKit.filter((bridge) => bridge !== ColorBridge)
    .map((bridge) => (bridge === ImageBridge ? bridge.extendExtension(IMAGE_OVERRIDES) : bridge))
    .map((bridge) => bridge.configureExtension(EXTENSION_OPTIONS[bridge.name]).configureCSS('')),
  disableColorHighlight: true,
  theme: { webview: { backgroundColor: PALETTES.light.transparent } },
};
