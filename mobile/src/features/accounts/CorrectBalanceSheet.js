import { isDebt } from '@household-budget/entities';
import { object } from 'yup';
import { today } from '../../shared/format.js';
import { useStoreAction } from '../../shared/store/hooks.js';
import {
  AmountField,
  amountSchema,
  amountText,
  Form,
  readAmount,
  Sheet,
  SubmitButton,
} from '../../shared/ui/index.js';
import { correctBalance } from './api.js';
import { asSpoken } from './values.js';

export function CorrectBalanceSheet({ account, onClose }) {
  const correct = useStoreAction(correctBalance);
  const { currency } = account;

  async function submit({ amount }) {
    await correct(account, asSpoken(readAmount(amount, currency), account), today());
    onClose();
  }

  return (
    <Sheet title="Correct the balance" onClose={onClose}>
      <Form
        initialValues={{ amount: amountText(asSpoken(account.balance, account)) }}
        schema={object({ amount: amountSchema(currency, { allowZero: true, allowNegative: true }) })}
        onSubmit={submit}
        confirmLeave={false}
      >
        <AmountField
          label={isDebt(account.type) ? 'What is really owed' : 'What it really holds'}
          hint="The difference counts as neither income nor spending."
          currency={currency}
          allowNegative
          selectTextOnFocus
        />
        <SubmitButton />
      </Form>
    </Sheet>
  );
}
