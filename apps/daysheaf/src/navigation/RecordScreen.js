import { COLLECTIONS, isPurgedRecord } from '@daysheaf/core';
import { restoreRecords, selectRecord } from '@daysheaf/store';
import { Button, DetailPane, StatusMessage } from '@daysheaf/ui';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext.js';
import { useToolEntries } from '../context/ToolsContext.js';
import { NEW_RECORD_ID } from '../context/useAppNavigation.js';
import { useIsAccountLoaded } from '../shared/loadingState.js';
import { useReportingDispatch } from '../shared/useReportingDispatch.js';

const UnavailableRecord = ({ recordType, record }) => {
  const dispatch = useReportingDispatch();
  const isAccountLoaded = useIsAccountLoaded();
  if (record && isPurgedRecord(COLLECTIONS[recordType.collection], record)) {
    return (
      <StatusMessage
        icon="trash-outline"
        title={`This ${recordType.noun} is gone`}
        description="It was deleted and is no longer in Trash, so it can’t be restored."
      />
    );
  }
  if (record) {
    const reference = { collection: recordType.collection, id: record.id };
    return (
      <StatusMessage icon="trash-outline" title={`This ${recordType.noun} was deleted`}>
        <Button
          variant="secondary"
          label="Restore"
          onPress={() => dispatch(restoreRecords([reference]))}
        />
      </StatusMessage>
    );
  }
  if (!isAccountLoaded) return <StatusMessage />;
  return (
    <StatusMessage
      icon="search-outline"
      title="Nothing found at this link"
      description="It may belong to another account, or it hasn’t synced to this device yet."
    />
  );
};

/** Opens the editor that a tool registered for the record in the route. */
const RecordScreen = ({ route, navigation }) => {
  const { noun, id, newId, ...params } = route.params;
  const { idGenerator } = useServices();
  // A new record's id is chosen here, so that its editor stays mounted when the route names it.
  const recordId = useMemo(
    () => (id === NEW_RECORD_ID ? (newId ?? idGenerator.createId()) : id),
    [id, newId, idGenerator],
  );
  const recordType = useToolEntries('recordTypes').find((entry) => entry.noun === noun);
  const record = useSelector((state) =>
    !recordType || recordType.isExternal
      ? undefined
      : selectRecord(state, recordType.collection, recordId),
  );
  const closeRecord = () => navigation.pop();

  const isNew = id === NEW_RECORD_ID && recordType?.isCreatable;
  if (isNew || recordType?.isExternal || record?.deleted === false) {
    return (
      <recordType.Editor
        key={recordId}
        record={record}
        recordId={recordId}
        params={params}
        onCreate={() => isNew && navigation.replaceParams({ noun, id: recordId })}
        onClose={closeRecord}
      />
    );
  }
  return (
    <DetailPane title="Details" onClose={closeRecord}>
      <UnavailableRecord recordType={recordType} record={record} />
    </DetailPane>
  );
};

export default RecordScreen;
