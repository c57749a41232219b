import isEqual from 'fast-deep-equal';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useAsyncAction } from './useAsyncAction.js';
import { useDraft } from './useDraft.js';

const filterEntries = (object, predicate) =>
  Object.fromEntries(Object.entries(object).filter(([name, value]) => predicate(name, value)));
const pickChanges = (object, base) =>
  filterEntries(object, (name, value) => !isEqual(value, base[name]));

/**
 * @typedef {object} FormEdit
 * @property {object} values
 * @property {object} fields
 * @property {object} changes The fields that differ from the base, or all of them without one.
 * @property {object} [baseRecord]
 */

/**
 * The state of an editor, kept as a draft on the device. The form follows `record` until the first
 * edit; from then on it keeps that version as its base.
 * @param {object} options
 * @param {string} options.draftId
 * @param {object} [options.record] What is edited, as JSON.
 * @param {(baseRecord?: object) => object} options.convertToValues Gives the input values.
 * @param {(values: object, baseRecord?: object) => object} options.convertToFields The inverse.
 * @param {(edit: FormEdit) => object} options.validate Gives errors by the name of a value.
 * @param {(edit: FormEdit) => Promise<unknown>} options.onSave
 * @param {() => void} options.onClose
 * @returns {object} The `form` prop of `RecordForm`.
 */
export function useDraftForm({
  draftId,
  record,
  convertToValues,
  convertToFields,
  validate,
  onSave,
  onClose,
}) {
  const { runAction, pendingName, failure } = useAsyncAction();
  const [draft, setDraft] = useDraft(draftId);
  const [isDraftRestored] = useState(Boolean(draft));
  const baseRecord = draft ? draft.baseRecord : record;
  const baseValues = convertToValues(baseRecord);

  const discardAndClose = () => {
    setDraft(undefined);
    onClose();
  };

  const createEdit = (edits) => {
    const values = { ...baseValues, ...edits };
    const fields = convertToFields(values, baseRecord);
    const changes = baseRecord
      ? pickChanges(fields, convertToFields(baseValues, baseRecord))
      : fields;
    return { fields, changes, values, baseRecord };
  };

  // Formik's values hold only the edited inputs.
  const formik = useFormik({
    initialValues: draft?.edits ?? {},
    validate: (edits) => validate(createEdit(edits)),
    onSubmit: async (edits) => {
      await onSave(createEdit(edits));
      discardAndClose();
    },
  });
  const hasSubmitted = formik.submitCount > 0;

  const setValues = (changes) => {
    const edits = pickChanges({ ...formik.values, ...changes }, baseValues);
    formik.setValues(edits);
    setDraft(Object.keys(edits).length > 0 ? { baseRecord, edits } : undefined);
  };

  return {
    baseRecord,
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
