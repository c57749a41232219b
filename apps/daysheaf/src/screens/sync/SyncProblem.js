import { COLLECTIONS } from '@daysheaf/core';
import { dismissSyncProblem, saveRejectedEditAsRecord } from '@daysheaf/store';
import { Button, Notice, Stack, Text } from '@daysheaf/ui';
import { useState } from 'react';
import { useToolEntries } from '../../context/ToolsContext.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';

const TEXT_FIELD_NAMES = ['title', 'name', 'location', 'notes', 'preview'];

function describeProblem({ kind, fields }, { noun, isSavable, isDiscarding }) {
  if (isDiscarding) return 'Discard this change? Its text can’t be recovered.';
  if (kind === 'invalidRecord') {
    return `One ${noun} can’t be shown in this version of Daysheaf. It is kept as it is.`;
  }
  const advice = isSavable
    ? `Save it as a new ${noun} to keep it.${fields.locked ? ' It stays locked.' : ''}`
    : 'Copy any text you want to keep.';
  return `Your change to this ${noun} wasn’t accepted. ${advice}`;
}

/** An entry of `selectSyncProblems`. Text that is too large to show can be saved as a new record. */
const SyncProblem = ({ problem }) => {
  const { key, kind, collection, fields } = problem;
  const dispatch = useReportingDispatch();
  const [isSaving, setIsSaving] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const recordType = useToolEntries('recordTypes').find((type) => type.collection === collection);
  const { trash, detachedField } = COLLECTIONS[collection] ?? {};
  const noun = recordType?.noun ?? trash?.noun ?? 'setting';
  const isSavable = kind === 'rejectedEdit' && detachedField in fields;
  const content = TEXT_FIELD_NAMES.map((name) => fields[name])
    .filter((value) => value && typeof value === 'string')
    .join('\n');

  async function saveAsRecord() {
    setIsSaving(true);
    await dispatch(saveRejectedEditAsRecord(key));
    setIsSaving(false);
  }

  return (
    <Stack>
      <Notice
        severity="warning"
        message={describeProblem(problem, { noun, isSavable, isDiscarding })}
        action={
          isSavable && !isDiscarding
            ? { label: 'Discard', onPress: () => setIsDiscarding(true) }
            : {
                label: isSavable ? 'Yes, discard' : 'Dismiss',
                onPress: () => dispatch(dismissSyncProblem(key)),
              }
        }
      />
      {content !== '' && (
        <Text variant="small" selectable>
          {content}
        </Text>
      )}
      {isSavable && (
        <Button label={`Save as a new ${noun}`} isBusy={isSaving} onPress={saveAsRecord} />
      )}
    </Stack>
  );
};

export default SyncProblem;
