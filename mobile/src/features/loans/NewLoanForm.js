import { useState } from 'react';
import { useDirectory } from '../../shared/store/hooks.js';
import {
  AmountField,
  ChipsField,
  DateField,
  Disclosure,
  FormScreen,
  SegmentedField,
  Stack,
  SwitchField,
  TextField,
} from '../../shared/ui/index.js';
import { memberOption } from '../household/labels.js';
import { PhotoField } from '../photos/PhotoField.js';
import { startLoan } from './changes.js';
import { AccountField, PersonField } from './fields.js';
import { loanTitle, SIDES } from './labels.js';
import { LoanAudience } from './LoanAudience.js';
import { advanceOf, currencyOfAccount, loanSchema, loanValues, termsOf } from './loanValues.js';
import { TermsFields } from './TermsFields.js';
import { useSaveAndClose } from './useSaveAndClose.js';

const DIRECTIONS = Object.entries(SIDES).map(([value, { start }]) => ({ value, label: start }));

function Fields({ values, currency, isPrefilled }) {
  const { activeMembers, find } = useDirectory();
  const { accountId, direction, noCash } = values;
  const asksWho = activeMembers.length > 1 && find(accountId)?.visibility === 'shared';
  const loan = { ...termsOf(values, currency), principal: advanceOf(values, currency).amount };
  return (
    <>
      <SegmentedField name="direction" label="Direction" hideLabel options={DIRECTIONS} />
      <AmountField large currency={currency} autoFocus={!isPrefilled} />
      <PersonField name="counterparty" label="Person" />
      <AccountField label={noCash ? 'Account that decides who sees it' : 'Account'} />
      <Stack row align="flex-start">
        <DateField grow name="date" label="Date" />
        <DateField grow optional name="dueDate" label="Due date" />
      </Stack>
      <SwitchField name="noCash" label="An earlier debt" hint="No balance changes now." />
      <LoanAudience people={[values]} accountId={accountId} movesMoney={!noCash} />
      <Disclosure label="Instalments, notes, photo" initiallyOpen={Boolean(values.notes)}>
        <TermsFields loan={loan} />
        {asksWho && (
          <ChipsField name="memberId" label={`Who ${direction}`} options={activeMembers.map(memberOption)} />
        )}
        <TextField name="notes" label="Notes" multiline />
        <PhotoField />
      </Disclosure>
    </>
  );
}

/** `given` is any part of the loan and of its first entry. */
export function NewLoanForm({ given }) {
  const directory = useDirectory();
  const saveAndClose = useSaveAndClose();
  const [initialValues] = useState(() => loanValues(given, directory));
  const currencyOf = (values) => currencyOfAccount(values, directory);

  function submit(values) {
    const terms = termsOf(values, currencyOf(values));
    return saveAndClose(startLoan(terms, advanceOf(values, terms.currency)), loanTitle(terms), values.photo);
  }

  return (
    <FormScreen
      title="New loan"
      initialValues={initialValues}
      schema={loanSchema(currencyOf, true)}
      onSubmit={submit}
    >
      {({ values }) => (
        <Fields values={values} currency={currencyOf(values)} isPrefilled={Boolean(given.amount)} />
      )}
    </FormScreen>
  );
}
