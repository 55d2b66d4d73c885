import { object, string } from 'yup';
import { newId } from '../../shared/store/changes.js';
import { useStore } from '../../shared/store/hooks.js';
import { useDelete } from '../../shared/store/useDelete.js';
import {
  AmountField,
  amountSchema,
  amountText,
  Button,
  Form,
  readAmount,
  Sheet,
  Stack,
  SubmitButton,
  TextField,
} from '../../shared/ui/index.js';
import { addItem, changeItem } from './api.js';

const BLANK = { name: '', price: '' };

const schemaOf = (currency) =>
  object({
    name: string().trim().required('Name the item.'),
    price: amountSchema(currency, { optional: true, allowZero: true }),
  });

const fieldsOf = ({ name, price }, currency) => ({ name, price: readAmount(price, currency) });

/** Stays open and keeps the keyboard, so that a whole list can be typed in one go. */
export function AddItemForm({ list: { id: listId, currency } }) {
  const store = useStore();

  async function submit(values, { setValues }) {
    // Cleared first, or the next item would be typed onto the end of this one.
    setValues(() => BLANK);
    try {
      await addItem(store, { id: newId(), listId, ...fieldsOf(values, currency) });
    } catch (error) {
      setValues(() => values);
      throw error;
    }
  }

  return (
    <Form initialValues={BLANK} schema={schemaOf(currency)} onSubmit={submit}>
      <Stack row gap="sm" align="flex-start">
        <TextField grow name="name" label="Item" placeholder="Milk" submitOnEnter blurOnSubmit={false} />
        <AmountField grow name="price" label="Price" currency={currency} />
      </Stack>
      <SubmitButton variant="secondary" label="Add item" />
    </Form>
  );
}

export function ItemSheet({ item, currency, onClose }) {
  const [store, deleteWithUndo] = [useStore(), useDelete()];

  async function submit(values) {
    await changeItem(store, item.id, fieldsOf(values, currency));
    onClose();
  }

  async function deleteItem() {
    await deleteWithUndo(item.name, [['listItem', item]]);
    onClose();
  }

  return (
    <Sheet title="Edit item" onClose={onClose}>
      <Form
        initialValues={{ name: item.name, price: amountText(item.price) }}
        schema={schemaOf(currency)}
        onSubmit={submit}
        confirmLeave={false}
      >
        <TextField name="name" label="Name" />
        <AmountField name="price" label="Price" currency={currency} selectTextOnFocus />
        <SubmitButton />
        <Button variant="link" tone="negative" label="Delete" onPress={deleteItem} />
      </Form>
    </Sheet>
  );
}
