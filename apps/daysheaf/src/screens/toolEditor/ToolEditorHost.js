import { showToast } from '@daysheaf/ui';
import { useCallback, useState } from 'react';
import { ToolEditorContext } from '../../context/ToolEditorContext.js';
import { createLazyModule } from '../../shared/lazyModules.js';

const { loadModule } = createLazyModule(() => import('./ToolEditor.js'));

const reportLoadFailure = () =>
  showToast({ message: 'That didn’t load. Check your connection and try again.', isError: true });

/** Shows the tool editor when one of `children` requests it through `useToolEditor`. */
const ToolEditorHost = ({ children }) => {
  const [editorModule, setEditorModule] = useState(null);
  const openEditor = useCallback(() => loadModule().then(setEditorModule, reportLoadFailure), []);
  return (
    <ToolEditorContext value={openEditor}>
      {children}
      {editorModule && <editorModule.default onClose={() => setEditorModule(null)} />}
    </ToolEditorContext>
  );
};

export default ToolEditorHost;
