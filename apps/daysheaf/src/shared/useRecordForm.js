import { validateFields } from '@daysheaf/core';
import { createRecord, updateRecord } from '@daysheaf/store';
import { useDispatch } from 'react-redux';
import { NEW_RECORD_ID } from '../context/useAppNavigation.js';
import { useDraftForm } from './useDraftForm.js';

/**
 * The state of a synced record's editor, which saves only the fields that the user changed.
 * @param {object} options
 * @param {object} options.collection The collection definition.
 * @param {object} [options.record] Undefined for a new record.
 * @param {(fields: object) => object} options.convertToValues Record fields to input values.
 * @param {(values: object) => object} options.convertToFields The inverse.
 * @param {(values: object) => object} [options.validateValues] Errors that no schema reports.
 * @param {(id: string) => void} [options.onCreate] Called once a new record is stored.
 * @param {() => void} options.onClose
 * @returns {object} The `form` prop of `RecordForm`.
 */
export function useRecordForm({
  collection,
  record,
  convertToValues,
  convertToFields,
  validateValues,
  onCreate,
  onClose,
}) {
  const dispatch = useDispatch();
  return useDraftForm({
    draftId: `${collection.name}:${record?.id ?? NEW_RECORD_ID}`,
    record,
    convertToValues: (baseRecord) => convertToValues(baseRecord ?? collection.defaults),
    convertToFields,
    validate: ({ changes, values }) => ({
      ...validateFields(collection, changes),
      ...validateValues?.(values),
    }),
    onSave: ({ fields, changes, baseRecord }) =>
      record
        ? dispatch(
            updateRecord({ collection: collection.name, id: record.id, changes, baseRecord }),
          )
        : dispatch(createRecord({ collection: collection.name, fields })).then(onCreate),
    onClose,
  });
}
