import GoalScreen from './detail/GoalScreen.js';
import EntryDialog from './editor/EntryDialog.js';
import GoalEditor from './editor/GoalEditor.js';

/** A goal's page, or with the route's `action`, its editor or the dialog of a new entry. */
const GoalRoute = ({ record, params: { action }, onClose }) => {
  if (!record || action === 'edit') return <GoalEditor record={record} onClose={onClose} />;
  if (action === 'log') return <EntryDialog goal={record} onClose={onClose} />;
  return <GoalScreen goal={record} onClose={onClose} />;
};

export default GoalRoute;
