import { shoppingItemCollection, validateFields } from '@daysheaf/core';
import { collapseSpaces } from '@daysheaf/core/shopping';
import {
  addShoppingItems,
  deleteShoppingItem,
  editShoppingItem,
  selectItemEntry,
  selectItemListId,
  selectShoppingLists,
} from '@daysheaf/store/shopping';
import {
  Button,
  FormField,
  GrowingField,
  ListGroup,
  Notice,
  SelectRow,
  TextField,
} from '@daysheaf/ui';
import { useDispatch, useSelector } from 'react-redux';
import RecordForm from '../../shared/RecordForm.js';
import { useDraftForm } from '../../shared/useDraftForm.js';
import { useReportingDispatch } from '../../shared/useReportingDispatch.js';
import { useUndoableActions } from '../../shared/useUndoableActions.js';

function useItemForm(record, onClose) {
  const dispatch = useDispatch();
  const { text, qty } = useSelector((state) => selectItemEntry(state, record));
  const listId = useSelector((state) => selectItemListId(state, record));
  return useDraftForm({
    draftId: `shoppingItems:${record.id}`,
    record: { text, qty, listId },
    convertToValues: (item) => ({ ...item, qty: item.qty ?? '' }),
    convertToFields: (values) => ({
      text: collapseSpaces(values.text),
      qty: collapseSpaces(values.qty) || null,
      listId: values.listId,
    }),
    validate: ({ changes }) => validateFields(shoppingItemCollection, changes),
    onSave: ({ changes }) => dispatch(editShoppingItem(record.id, changes)),
    onClose,
  });
}

const ListField = ({ form }) => {
  const lists = useSelector(selectShoppingLists);
  const listId = useSelector((state) => selectItemListId(state, form.values));
  if (lists.length < 2) return null;
  return (
    <ListGroup>
      <SelectRow
        label="List"
        options={lists.map(({ id, name }) => ({ value: id, label: name }))}
        value={listId}
        onChange={(value) => form.setValues({ listId: value })}
      />
    </ListGroup>
  );
};

const ClearedNotice = ({ record: { listId, text, qty } }) => {
  const dispatch = useReportingDispatch();
  const addAgain = () => dispatch(addShoppingItems(listId, [{ text, qty }]));
  return (
    <Notice
      message="This item was cleared from its list."
      action={{ label: 'Add again', onPress: addAgain }}
    />
  );
};

const ItemEditor = ({ record, onClose }) => {
  const { dispatchWithUndo } = useUndoableActions();
  const form = useItemForm(record, onClose);
  const { values, errors, setValues, submit } = form;
  const deleteItem = () => {
    form.discardAndClose();
    dispatchWithUndo(deleteShoppingItem(record.id), `Deleted “${record.text}”`);
  };

  return (
    <RecordForm title="Edit item" form={form}>
      {record.cleared && <ClearedNotice record={record} />}
      <FormField label="Name" error={errors.text}>
        <GrowingField
          label="Name"
          value={values.text}
          isInvalid={Boolean(errors.text)}
          onChangeText={(text) => setValues({ text })}
          onSubmit={submit}
        />
      </FormField>
      <TextField
        label="Quantity"
        placeholder="Such as 2, 500 g or a handful"
        value={values.qty}
        error={errors.qty}
        autoCapitalize="none"
        autoComplete="off"
        onChangeText={(qty) => setValues({ qty })}
        onSubmitEditing={submit}
      />
      <ListField form={form} />
      {!record.cleared && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Delete item"
          onPress={deleteItem}
        />
      )}
    </RecordForm>
  );
};

export default ItemEditor;
