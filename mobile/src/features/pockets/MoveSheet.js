import { object } from 'yup';
import { money, today } from '../../shared/format.js';
import { newId } from '../../shared/store/changes.js';
import { useStore } from '../../shared/store/hooks.js';
import { useDelete } from '../../shared/store/useDelete.js';
import {
  AmountField,
  amountSchema,
  amountText,
  DateField,
  dateRule,
  Form,
  readAmount,
  Sheet,
  SubmitButton,
} from '../../shared/ui/index.js';
import { checkMove, saveMove } from './api.js';

/** Adds money to a pocket or, with `isWithdrawal`, takes it out. With `saved`, it edits or deletes that move. */
export function MoveSheet({ pocket, currency, saved, isWithdrawal, hint, onClose }) {
  const [store, deleteWithUndo] = [useStore(), useDelete()];

  async function submit(values, { intent }) {
    if (intent === 'delete') {
      await checkMove(store, pocket.id, { was: saved.amount }, money);
      await deleteWithUndo(isWithdrawal ? 'the withdrawal' : 'the money added', [['pocketMove', saved]]);
    } else {
      const amount = (isWithdrawal ? '-' : '') + readAmount(values.amount, currency);
      await saveMove(store, { ...saved, ...values, pocketId: pocket.id, amount }, money);
    }
    onClose();
  }

  return (
    <Sheet title={`${isWithdrawal ? 'Withdraw from' : 'Add to'} ${pocket.name}`} onClose={onClose}>
      <Form
        initialValues={{
          id: saved?.id ?? newId(),
          amount: amountText(saved?.amount.replace('-', '')),
          date: saved?.date ?? today(),
        }}
        schema={object({ amount: amountSchema(currency), date: dateRule })}
        onSubmit={submit}
        confirmLeave={false}
      >
        <AmountField currency={currency} hint={hint} autoFocus={!saved} />
        <DateField name="date" label="Date" />
        <SubmitButton />
        {saved && <SubmitButton variant="link" tone="negative" label="Delete" intent="delete" />}
      </Form>
    </Sheet>
  );
}
