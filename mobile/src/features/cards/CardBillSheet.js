import { useState } from 'react';
import { object, string } from 'yup';
import { newId, put } from '../../shared/store/changes.js';
import { useStore } from '../../shared/store/hooks.js';
import {
  AmountField,
  amountSchema,
  amountText,
  DateField,
  Form,
  readAmount,
  Sheet,
  Stack,
  SubmitButton,
} from '../../shared/ui/index.js';
import { useLikelyBill } from './hooks.js';

/** Enters a bill of `card`, starting from the `likely` one, or edits `saved`. */
export function CardBillSheet({ card, likely, saved, onClose }) {
  const store = useStore();
  const [bill] = useState(() => saved ?? { ...likely, id: newId() });
  const { currency } = card;
  const schema = object({
    amount: amountSchema(currency),
    dueDate: string().required('Choose the day that it is due.'),
  });

  async function submit(values) {
    const record = { ...(saved ?? bill), ...values, amount: readAmount(values.amount, currency) };
    await store.save([put('cardBill', record)], { label: `${card.name} bill` });
    onClose();
  }

  return (
    <Sheet title={saved ? 'Edit card bill' : 'Enter card bill'} onClose={onClose}>
      <Form
        initialValues={{
          amount: amountText(bill.amount),
          statementDate: bill.statementDate,
          dueDate: bill.dueDate,
        }}
        schema={schema}
        onSubmit={submit}
        confirmLeave={false}
      >
        <AmountField currency={currency} hint="What the statement asks for." selectTextOnFocus />
        <Stack row align="flex-start">
          <DateField grow name="statementDate" label="Statement date" />
          <DateField grow name="dueDate" label="Due date" />
        </Stack>
        <SubmitButton />
      </Form>
    </Sheet>
  );
}

export function NewCardBillSheet({ card, onClose }) {
  const { data, isError } = useLikelyBill(card.id);
  return (
    (data || isError) && (
      <CardBillSheet card={card} likely={data ?? { accountId: card.id }} onClose={onClose} />
    )
  );
}
