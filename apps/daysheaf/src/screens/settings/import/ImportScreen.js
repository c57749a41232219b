import { getImportSession } from '@daysheaf/store/transfer';
import { showToast, useFormatter, useLatestHandler } from '@daysheaf/ui';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';
import { useAppNavigation } from '../../../context/useAppNavigation.js';
import MenuScreenTitleBar from '../../../shared/MenuScreenTitleBar.js';
import ImportPreview from './ImportPreview.js';
import ImportProgress from './ImportProgress.js';
import ImportStart from './ImportStart.js';
import ImportSummary from './ImportSummary.js';
import { describeOutcome } from './importTexts.js';

const VIEWS_BY_STEP = { idle: ImportStart, preview: ImportPreview, summary: ImportSummary };

// The screen stays mounted behind another one, where an import can end.
function useResultToast({ summary, outcome }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { openTool } = useAppNavigation();
  const announceResult = useLatestHandler(() => {
    if (navigation.isFocused()) return;
    const { message, severity } = outcome
      ? describeOutcome(outcome, formatter)
      : { message: 'Import complete' };
    const action = { label: 'View', onPress: () => openTool('import') };
    showToast({ message, isError: severity === 'error', action });
  });
  useEffect(() => {
    if (summary || outcome) announceResult();
  }, [summary, outcome, announceResult]);
}

const ImportScreen = () => {
  const dispatch = useDispatch();
  const [session] = useState(() => dispatch(getImportSession()));
  const snapshot = useSyncExternalStore(session.subscribe, session.getSnapshot);
  // The answer to the date question reads the files again, under the preview.
  const step = snapshot.step === 'reading' && snapshot.preview ? 'preview' : snapshot.step;
  const StepView = VIEWS_BY_STEP[step] ?? ImportProgress;
  useResultToast(snapshot);

  useFocusEffect(
    useCallback(() => {
      session.startOffered().then((isAccepted) => {
        if (!isAccepted) showToast({ message: 'Choose those files again when this is finished.' });
      });
      return () => {
        if (session.getSnapshot().outcome) session.close();
      };
    }, [session]),
  );

  return (
    <>
      <MenuScreenTitleBar title="Import" parentId="settings" />
      <StepView session={session} snapshot={snapshot} />
    </>
  );
};

export default ImportScreen;
