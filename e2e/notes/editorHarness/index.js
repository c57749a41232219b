// Mounts the editor of either platform without the app, for editorPages.spec.js.
import { PALETTES } from '@daysheaf/config';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { Platform } from 'react-native';
import { createEditorCss } from '../../../packages/ui/src/notes/createEditorCss.js';
import { createEditorSession } from '../../../packages/ui/src/notes/createEditorSession.js';
import { createTiptapEditor } from '../../../packages/ui/src/notes/createTiptapEditor.web.js';
import PhoneSurface from '../../../packages/ui/src/notes/EditorSurface.js';
import {
  EXTENSION_OPTIONS,
  IMAGE_OVERRIDES,
} from '../../../packages/ui/src/notes/extensionOptions.js';
import { connectEditor } from '../../../packages/ui/src/notes/page/connectEditor.js';

let phoneRoot;

window.mountEditor = (platform, initialDocument, imageUrl) => {
  phoneRoot?.unmount();
  const calls = { changes: [], loadedIds: [], storedSources: [], unsupportedCount: 0 };
  const session = createEditorSession(initialDocument, () => ({
    onChange: (getDocument) => calls.changes.push(getDocument()),
    onUnsupported: () => (calls.unsupportedCount += 1),
    onFormatChange: (format) => (calls.format = format),
    storeImage: async (source) => `stored-${calls.storedSources.push(source)}`,
    async loadImage(imageId) {
      calls.loadedIds.push(imageId);
      if (!navigator.onLine) throw new Error('offline');
      return imageUrl;
    },
  }));
  Object.assign(window, { calls, session });

  const element = document.createElement('div');
  element.style = 'display: flex; height: 90vh';
  document.body.replaceChildren(element);
  if (platform === 'web') {
    const editor = createTiptapEditor(element, EXTENSION_OPTIONS, IMAGE_OVERRIDES);
    session.attach(connectEditor(editor, session.host));
    return;
  }
  // tentap reads it to load the page twice on iOS.
  Platform.OS = platform;
  const css = createEditorCss(PALETTES.light, 1);
  phoneRoot = createRoot(element);
  phoneRoot.render(createElement(PhoneSurface, { session, css }));
};
