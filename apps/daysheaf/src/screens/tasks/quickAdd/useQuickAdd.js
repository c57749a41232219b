import { createTasks, deleteTasks } from '@daysheaf/store';
import { showToast, useFormatter } from '@daysheaf/ui';
import { useEffect, useState } from 'react';
import { useServices } from '../../../context/ServicesContext.js';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import { createLazyModule } from '../../../shared/lazyModules.js';
import { useDraft } from '../../../shared/useDraft.js';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';

// The importers use the parser too. Imported statically, it would be shared and load at start-up.
const { getModule, loadModule } = createLazyModule(async () => {
  const [parser, { readQuickAdd }] = await Promise.all([
    import('@daysheaf/core/quickAdd'),
    import('./readQuickAdd.js'),
  ]);
  return { readQuickAdd: (text, options) => readQuickAdd(text, options, parser) };
});

/**
 * The state of a quick-add field.
 * @param {string} draftId
 * @param {object} defaultFields Fields that apply unless the text names them.
 * @returns {object} `result` is that of `readQuickAdd`, and undefined while the parser loads.
 */
export function useQuickAdd(draftId, defaultFields) {
  const dispatch = useReportingDispatch();
  const { clock } = useServices();
  const { timeZone, languageTag, formatCount } = useFormatter();
  const { openRecordEditor } = useAppNavigation();
  const [text = '', setDraft] = useDraft(draftId);
  const [ignoredTexts, setIgnoredTexts] = useState([]);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [loadedParser, setLoadedParser] = useState();
  const parser = loadedParser ?? getModule();
  useEffect(() => {
    // Submitting reports a failure to load.
    if (text && !parser) loadModule().then(setLoadedParser, () => {});
  }, [text, parser]);

  const getOptions = () => ({
    nowMs: clock.now(),
    timeZone,
    languageTag,
    ignoredTexts,
    defaultFields,
  });
  const result = text ? parser?.readQuickAdd(text, getOptions()) : undefined;
  const isUntitled = text.trim() === '' || (result?.tasks.length === 1 && !result.tasks[0].title);

  const setText = (value) => {
    setDraft(value || undefined);
    setHasSubmitted(false);
    setIgnoredTexts(ignoredTexts.filter((ignoredText) => value.includes(ignoredText)));
  };

  const addTasks = async (storeDispatch) => {
    const { tasks } = (parser ?? (await loadModule())).readQuickAdd(text, getOptions());
    const ids = await storeDispatch(createTasks(tasks));
    const openTask = () => openRecordEditor({ collection: 'tasks', id: ids[0] });
    showToast(
      ids.length === 1
        ? { message: `Added “${tasks[0].title}”`, action: { label: 'Edit', onPress: openTask } }
        : {
            message: `Added ${formatCount(ids.length, 'task')}`,
            action: { label: 'Undo', onPress: () => dispatch(deleteTasks(ids)) },
          },
    );
  };

  const submitText = async () => {
    if (isUntitled || result?.error) {
      setHasSubmitted(true);
      return;
    }
    setText('');
    if (!(await dispatch(addTasks))) setText(text);
  };

  return {
    text,
    result,
    error: isUntitled ? hasSubmitted && 'Enter a title.' : result?.error,
    setText,
    submitText,
    ignoreTexts: (texts) => setIgnoredTexts([...ignoredTexts, ...texts]),
  };
}
