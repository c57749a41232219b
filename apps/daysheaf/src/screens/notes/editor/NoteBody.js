import { RichTextEditor } from '@daysheaf/ui/notes';
import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { useServices } from '../../../context/ServicesContext.js';

/**
 * Connects the rich-text editor to `session`, which has the document whenever this remounts.
 * `images` is the result of `useEditorImages`.
 */
const NoteBody = ({ ref, session, images }) => {
  const { browser } = useServices();
  const editorRef = useRef(null);
  const [initialDocument] = useState(session.getDocument);
  useImperativeHandle(ref, () => ({ focus: () => editorRef.current.focus() }), []);

  useLayoutEffect(() => {
    session.setEditor(editorRef.current);
    return () => session.setEditor(null);
  }, [session]);

  const { pickedImageId, setPickedImageId } = images;
  useEffect(() => {
    if (!pickedImageId) return;
    editorRef.current.insertImage(pickedImageId);
    setPickedImageId(null);
  }, [pickedImageId, setPickedImageId]);

  return (
    <RichTextEditor
      ref={editorRef}
      initialDocument={initialDocument}
      storeImage={images.storeImage}
      loadImage={images.loadImage}
      onChange={session.changeDocument}
      onUnsupported={session.markUnsupported}
      onAddImage={images.addImage}
      onOpenLink={(url) => browser.openUrl(url)}
    />
  );
};

export default NoteBody;
