import { useState } from 'react';
import { array, lazy, object } from 'yup';
import { today } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import {
  AmountField,
  amountSchema,
  amountText,
  ChipsField,
  DateField,
  dateRule,
  Disclosure,
  FormScreen,
  readAmount,
  Stack,
  TextField,
} from '../../shared/ui/index.js';
import { likeliestCategoryOptions } from '../categories/labels.js';
import { useHabits } from '../entryForm/hooks.js';
import { PhotoField } from '../photos/PhotoField.js';
import { payForOthers } from './changes.js';
import { AccountField } from './fields.js';
import { LoanAudience } from './LoanAudience.js';
import { currencyOfAccount, personRule, startingAccount } from './loanValues.js';
import { blankOther, ShareFields } from './ShareFields.js';
import { useSaveAndClose } from './useSaveAndClose.js';

const valuesOf = (expense, directory) => ({
  amount: amountText(expense.amount),
  accountId: startingAccount(directory, expense).id,
  categoryId: expense.categoryId ?? null,
  shop: expense.shop ?? '',
  date: expense.date ?? today(),
  notes: expense.notes ?? '',
  tags: expense.tags,
  photo: expense.photo,
  ownShare: '',
  others: [blankOther()],
});

function billOf(values, directory) {
  const currency = currencyOfAccount(values, directory);
  const read = (text) => readAmount(text, currency);
  const others = values.others.map((other) => ({ ...other, share: read(other.share) }));
  return { ...values, currency, amount: read(values.amount), ownShare: read(values.ownShare), others };
}

const schemaOf = (directory) =>
  lazy((values) => {
    const currency = currencyOfAccount(values, directory);
    return object({
      amount: amountSchema(currency),
      ownShare: amountSchema(currency, { optional: true, allowZero: true }),
      others: array(object({ counterparty: personRule, share: amountSchema(currency, { optional: true }) })),
      date: dateRule,
    });
  });

function Fields({ bill }) {
  const directory = useDirectory();
  const usedIds = useHabits().data?.categoryIds;

  return (
    <>
      <AmountField large currency={bill.currency} hint="The whole bill." />
      <ShareFields bill={bill} />
      <ChipsField
        name="categoryId"
        label="Category of my share"
        options={likeliestCategoryOptions(directory, 'expense', [bill.categoryId], usedIds)}
        optional
        limit={4}
      />
      <AccountField />
      <Stack row align="flex-start">
        <TextField grow name="shop" label="Shop" />
        <DateField grow name="date" label="Date" />
      </Stack>
      <LoanAudience
        accountId={bill.accountId}
        people={bill.others}
        what="your share, and each loan with its person"
        movesMoney
      />
      <Disclosure label="Notes, photo" initiallyOpen={Boolean(bill.notes || bill.photo)}>
        <TextField name="notes" label="Notes" multiline />
        <PhotoField />
      </Disclosure>
    </>
  );
}

/** "I paid for others". `expense` is whatever the entry form already held. */
export function SharedBillForm({ expense = {} }) {
  const directory = useDirectory();
  const saveAndClose = useSaveAndClose();
  const [initialValues] = useState(() => valuesOf(expense, directory));
  const submit = (values) =>
    saveAndClose(payForOthers(billOf(values, directory)), 'A bill paid for others', values.photo);

  return (
    <FormScreen
      title="I paid for others"
      initialValues={initialValues}
      schema={schemaOf(directory)}
      onSubmit={submit}
    >
      {({ values }) => <Fields bill={billOf(values, directory)} />}
    </FormScreen>
  );
}
