import { useState } from 'react';
import { put } from '../../shared/store/changes.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { DateField, FormScreen, Text, TextField } from '../../shared/ui/index.js';
import { AccountField, PersonField } from './fields.js';
import { loanTitle } from './labels.js';
import { LoanAudience } from './LoanAudience.js';
import { loanSchema, loanValues, termsOf } from './loanValues.js';
import { TermsFields } from './TermsFields.js';
import { useSaveAndClose } from './useSaveAndClose.js';

export function EditLoanForm({ loan }) {
  const directory = useDirectory();
  const saveAndClose = useSaveAndClose();
  const [initialValues] = useState(() => loanValues(loan, directory));
  const edited = (values) => ({ ...loan, ...termsOf(values, loan.currency) });

  return (
    <FormScreen
      title="Edit loan"
      initialValues={initialValues}
      saved={loan}
      valuesOf={(version) => loanValues(version, directory)}
      schema={loanSchema(() => loan.currency)}
      onSubmit={(values) => saveAndClose([put('loan', edited(values))], loanTitle(values))}
    >
      {({ values }) => (
        <>
          <PersonField name="counterparty" label="Person" />
          <DateField optional name="dueDate" label="Due date" />
          <TermsFields loan={edited(values)} />
          <TextField name="notes" label="Notes" multiline />
          <AccountField
            label="Account that decides who sees it"
            currency={loan.currency}
            hint="Each payment stays on the account that it went through, and is seen there."
          />
          <LoanAudience
            people={[values]}
            accountId={values.accountId}
            what="this loan, who it is with, and each amount and date"
          />
          <Text variant="caption" tone="muted">
            To change an amount, a date or a photo, open that step in the loan’s history.
          </Text>
        </>
      )}
    </FormScreen>
  );
}
