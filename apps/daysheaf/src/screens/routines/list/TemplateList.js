import { createRecord, deleteRecords } from '@daysheaf/store';
import { Icon, ignoreDoublePress, ListGroup, ListRow, Text, useFormatter } from '@daysheaf/ui';
import { useUndoableActions } from '../../../shared/useUndoableActions.js';
import { describeSteps } from '../routineTexts.js';
import { TEMPLATES } from './templates.js';

const addRoutine = (fields) => async (dispatch) => {
  const id = await dispatch(createRecord({ collection: 'routines', fields }));
  return deleteRecords([{ collection: 'routines', id }]);
};

/** The empty state of one kind of routine. */
const TemplateList = ({ kind }) => {
  const formatter = useFormatter();
  const { dispatchWithUndo } = useUndoableActions();
  return (
    <>
      <Text variant="small" tone="textMuted">
        No {kind} routine yet. Add one of these and change it as you like.
      </Text>
      <ListGroup>
        {TEMPLATES.filter((template) => template.kind === kind).map((template) => (
          <ListRow
            key={template.name}
            leading={<Icon name="add-circle-outline" tone="accent" />}
            title={template.name}
            description={describeSteps(template.steps, formatter)}
            aria-label={`Add ${template.name}, ${describeSteps(template.steps, formatter)}`}
            onPress={ignoreDoublePress(() =>
              dispatchWithUndo(addRoutine(template), `Added “${template.name}”`),
            )}
          />
        ))}
      </ListGroup>
    </>
  );
};

export default TemplateList;
