import { useLayoutEffect, useRef, useState } from 'react';
import Button from '../buttons/Button.js';
import StatusMessage from '../feedback/StatusMessage.js';
import { EXTENSION_OPTIONS, IMAGE_OVERRIDES } from './extensionOptions.js';
import { connectEditor } from './page/connectEditor.js';

const SCROLLER_STYLE = { flex: '1 1 0', overflowY: 'auto' };

const importTiptap = () => import('./createTiptapEditor.web.js');
// The first note then opens without a wait, also offline. Mounting repeats and reports a failed load.
importTiptap().catch(() => {});

/** Tiptap in the app's own page, attached to `session`. */
const EditorSurface = ({ session, css }) => {
  const elementRef = useRef(null);
  const [hasFailed, setHasFailed] = useState(false);

  useLayoutEffect(() => {
    if (hasFailed) return;
    let editor;
    let isCancelled = false;
    importTiptap().then(
      ({ createTiptapEditor }) => {
        if (isCancelled) return;
        editor = createTiptapEditor(elementRef.current, EXTENSION_OPTIONS, IMAGE_OVERRIDES);
        session.attach(connectEditor(editor, session.host));
      },
      () => setHasFailed(true),
    );
    return () => {
      isCancelled = true;
      session.detach();
      editor?.destroy();
    };
  }, [session, hasFailed]);

  if (hasFailed) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title="The editor didn’t load"
        description="Your note is safe. Check your connection and try again."
      >
        <Button label="Try again" onPress={() => setHasFailed(false)} />
      </StatusMessage>
    );
  }
  return (
    <>
      <style>{css}</style>
      <div ref={elementRef} style={SCROLLER_STYLE} />
    </>
  );
};

export default EditorSurface;
