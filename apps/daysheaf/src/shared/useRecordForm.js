import { validateFields } from '@daysheaf/core';
import { createRecord, updateRecord } from '@daysheaf/store';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { NEW_RECORD_ID } from '../context/useAppNavigation.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useDraft } from './useDraft.js';

const filterEntries = (object, predicate) =>
  Object.fromEntries(Object.entries(object).filter(([name, value]) => predicate(name, value)));

/**
 * The state of a record's editor. The form follows the stored record until the first edit; from
 * then on it keeps that version as its base and saves only the fields that differ from it.
 * @param {object} options
 * @param {object} options.collection The collection definition.
 * @param {object} [options.record] Undefined for a new record.
 * @param {(fields: object) => object} options.convertToValues Record fields to input values.
 * @param {(values: object) => object} options.convertToFields The inverse.
 * @param {(values: object) => object} [options.validateValues] Errors that no schema reports.
 * @param {() => void} options.onClose
 * @returns {object} The `form` prop of `RecordForm`.
 */
export function useRecordForm({
  collection,
  record,
  convertToValues,
  convertToFields,
  validateValues,
  onClose,
}) {
  const dispatch = useDispatch();
  const { runAction, pendingName, failure } = useAsyncAction();
  const [draft, setDraft] = useDraft(`${collection.name}:${record?.id ?? NEW_RECORD_ID}`);
  const [isDraftRestored] = useState(Boolean(draft));
  const baseRecord = draft ? draft.baseRecord : record;
  const baseValues = convertToValues(baseRecord ?? collection.defaults);

  const discardAndClose = () => {
    setDraft(undefined);
    onClose();
  };

  const saveFields = (fields) => {
    if (!record) return dispatch(createRecord({ collection: collection.name, fields }));
    const baseFields = convertToFields(baseValues);
    const changes = filterEntries(fields, (name, value) => value !== baseFields[name]);
    return dispatch(
      updateRecord({ collection: collection.name, id: record.id, changes, baseRecord }),
    );
  };

  // Formik's values hold only the edited inputs.
  const formik = useFormik({
    initialValues: draft?.edits ?? {},
    validate: (edits) => {
      const values = { ...baseValues, ...edits };
      return {
        ...validateFields(collection, convertToFields(values)),
        ...validateValues?.(values),
      };
    },
    onSubmit: async (edits) => {
      await saveFields(convertToFields({ ...baseValues, ...edits }));
      discardAndClose();
    },
  });
  const hasSubmitted = formik.submitCount > 0;

  const setValues = (changes) => {
    const edits = filterEntries(
      { ...formik.values, ...changes },
      (name, value) => value !== baseValues[name],
    );
    formik.setValues(edits);
    setDraft(Object.keys(edits).length > 0 ? { baseRecord, edits } : undefined);
  };

  return {
    values: { ...baseValues, ...formik.values },
    errors: filterEntries(formik.errors, (name) => hasSubmitted || name in formik.values),
    hasSubmitted,
    isDirty: Boolean(draft),
    isDraftRestored,
    isSaving: pendingName !== null,
    failure,
    setValues,
    submit: () => runAction('save', formik.submitForm),
    discardAndClose,
  };
}
