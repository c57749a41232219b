import { isRunOpen } from '@daysheaf/core';
import { selectClock } from '@daysheaf/store';
import { changeRun } from '@daysheaf/store/routineThunks';
import { DetailPane } from '@daysheaf/ui';
import { useSelector } from 'react-redux';
import { useReportingDispatch } from '../../../shared/useReportingDispatch.js';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';
import CurrentStep from './CurrentStep.js';
import RunControls from './RunControls.js';
import RunSummary from './RunSummary.js';

/** One step at a time, then the summary. Closing it leaves the run going. */
const RunScreen = ({ record: run, onClose }) => {
  const dispatch = useReportingDispatch();
  const { dispatchWithUndo } = useUndoableActions();
  const isOpen = useSelector((state) => isRunOpen(run, selectClock(state)));
  const applyAction = (action) => dispatch(changeRun(run.id, action));
  const stopRun = () => dispatchWithUndo(changeRun(run.id, 'stop'), `Stopped “${run.name}”`);

  return (
    <DetailPane
      isExpanded
      title={run.name}
      contentKey={`${run.stepIndex} ${isOpen}`}
      footer={<RunControls run={run} isOpen={isOpen} onAction={applyAction} onClose={onClose} />}
      onClose={onClose}
    >
      {isOpen ? (
        <CurrentStep run={run} onAction={applyAction} onStop={stopRun} />
      ) : (
        <RunSummary run={run} onClose={onClose} />
      )}
    </DetailPane>
  );
};

export default RunScreen;
