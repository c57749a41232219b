import { useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColours } from '../theme/ThemeProvider.js';
import { createEditorCss } from './createEditorCss.js';
import { createEditorSession } from './createEditorSession.js';
import EditorSurface from './EditorSurface';
import EditorToolbar from './toolbar/EditorToolbar.js';
import LinkBar from './toolbar/LinkBar.js';
import LinkDialog from './toolbar/LinkDialog.js';

const INITIAL_FORMAT = { active: [], disabled: ['undo', 'redo'], linkUrl: null };

/**
 * A note's body above its toolbar. It fills its parent, which keeps it clear of the keyboard.
 * @param {object} props
 * @param {object} props.ref Receives `insertImage(imageId)`, `focus()`, `flush()`, which resolves
 *   once `onChange` has reported all typing, and `setDocument(document)`, which cannot be undone
 *   and resolves to false if the editor kept its text because a change was still being reported.
 * @param {import('@daysheaf/core/notes').NoteNode} props.initialDocument
 * @param {(getDocument: () => object) => void} props.onChange Called after each change by the user.
 *   `getDocument` returns the document as of that change, also after unmounting.
 * @param {() => void} props.onUnsupported The schema cannot hold a document; nothing is shown.
 * @param {(source: 'library' | 'camera') => void} props.onAddImage
 * @param {(source: Blob | string) => Promise<string | null>} props.storeImage Stores a pasted or
 *   dropped file or data URL, and resolves to its id, or to null if it was refused.
 * @param {(imageId: string) => Promise<string>} props.loadImage Resolves to a data URL.
 * @param {(url: string) => void} props.onOpenLink Receives only http(s), mailto and tel URLs.
 */
const RichTextEditor = ({ ref, initialDocument, onAddImage, ...callbacks }) => {
  const [format, setFormat] = useState(INITIAL_FORMAT);
  const [editedLink, setEditedLink] = useState(null);
  const [isUnsupported, setIsUnsupported] = useState(false);
  const callbacksRef = useRef(callbacks);
  useLayoutEffect(() => {
    callbacksRef.current = callbacks;
  });
  const [session] = useState(() =>
    createEditorSession(initialDocument, () => ({
      ...callbacksRef.current,
      onFormatChange: setFormat,
      onEditLink: setEditedLink,
      onUnsupported() {
        setIsUnsupported(true);
        callbacksRef.current.onUnsupported();
      },
    })),
  );
  useImperativeHandle(
    ref,
    () => ({
      setDocument: session.setDocument,
      insertImage: (imageId) => session.runCommand('insertImage', imageId),
      focus: () => session.runCommand('focus'),
      flush: session.flush,
    }),
    [session],
  );

  const colours = useColours();
  const { fontScale } = useWindowDimensions();
  // Android's WebView applies the system's font scale itself.
  const css = useMemo(
    () => createEditorCss(colours, Platform.OS === 'ios' ? fontScale : 1),
    [colours, fontScale],
  );

  function closeLinkDialog(link) {
    setEditedLink(null);
    session.runCommand(link ? 'setLink' : 'focus', link);
  }

  if (isUnsupported) return null;
  return (
    <View style={styles.editor}>
      <EditorSurface session={session} css={css} />
      {format.linkUrl && (
        <LinkBar url={format.linkUrl} onOpen={session.host.openLink} onRun={session.runCommand} />
      )}
      <EditorToolbar
        format={format}
        onRun={session.runCommand}
        onAddImage={onAddImage}
        onHideKeyboard={session.blur}
      />
      {editedLink && <LinkDialog {...editedLink} onClose={closeLinkDialog} />}
    </View>
  );
};

const styles = StyleSheet.create({ editor: { flex: 1 } });

export default RichTextEditor;
