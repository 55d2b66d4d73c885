import { useDirectory } from '../../shared/store/hooks.js';
import {
  AmountField,
  ChipsField,
  DateField,
  Notice,
  SegmentedField,
  SelectField,
  Stack,
  SwitchField,
  TextField,
  useForm,
} from '../../shared/ui/index.js';
import { accountsToSendTo } from '../accounts/choices.js';
import { accountOption } from '../accounts/labels.js';
import { likeliestCategoryOptions } from '../categories/labels.js';
import { BILL_TYPES, reminderLabel, REPEATS } from './labels.js';
import { accountsToPlanOn } from './values.js';

const optionsOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const KINDS = optionsOf({ expense: 'Expense', transfer: 'Transfer' });

const OFTEN_BILLED = ['Rent', 'Utilities', 'Education', 'Transport'];

const reminderOptions = (chosen) =>
  [...new Set([0, 1, 2, 3, 5, 7, 14, 30, chosen])].map((value) => ({ value, label: reminderLabel(value) }));

function TargetField({ account }) {
  const directory = useDirectory();
  const { values } = useForm();
  // Others could pay a shared bill, but would not see an only-me target.
  const targets = accountsToSendTo(directory, values.toAccountId).filter(
    ({ id, visibility }) =>
      id !== account?.id && (account?.visibility !== 'shared' || visibility !== 'private'),
  );
  const hint = targets.length === 0 && 'A transfer needs a second account.';
  return (
    <ChipsField name="toAccountId" label="To" options={targets.map(accountOption)} hint={hint} limit={4} />
  );
}

function ExpenseFields() {
  const directory = useDirectory();
  const { values } = useForm();

  return (
    <>
      <ChipsField
        name="categoryId"
        label="Category"
        options={likeliestCategoryOptions(directory, 'expense', [values.categoryId], OFTEN_BILLED)}
        optional
        limit={4}
      />
      <SegmentedField
        name="billType"
        label="Bill type"
        options={optionsOf(BILL_TYPES)}
        hint="Prepaid is paid before you use it, postpaid after."
      />
      <SwitchField name="isGift" label="This is a standing gift" />
      {values.isGift ? (
        <TextField name="recipient" label="Recipient" />
      ) : (
        <TextField name="shop" label="Paid to" />
      )}
    </>
  );
}

const clearTarget = (_accountId, { setFieldValue }) => setFieldValue('toAccountId', null);

export function BillFields() {
  const directory = useDirectory();
  const { values, initialValues } = useForm();
  const account = directory.find(values.accountId);
  const isShared = account?.visibility === 'shared';
  return (
    <>
      <SegmentedField name="kind" label="Kind" hideLabel options={KINDS} />
      <TextField name="name" label="Name" placeholder="Rent" autoFocus={!initialValues.name} />
      <Stack row align="flex-start">
        <AmountField grow currency={account?.currency} />
        <DateField grow name="dueDate" label="Due date" />
      </Stack>
      <Stack row align="flex-start">
        <SelectField grow name="repeat" label="Repeats" options={optionsOf(REPEATS)} />
        <SelectField
          grow
          name="remindDaysBefore"
          label="Reminder"
          options={reminderOptions(values.remindDaysBefore)}
        />
      </Stack>
      <ChipsField
        name="accountId"
        label="From"
        options={accountsToPlanOn(directory, values.accountId).map(accountOption)}
        limit={4}
        onChange={clearTarget}
      />
      {values.kind === 'transfer' ? <TargetField account={account} /> : <ExpenseFields />}
      <Notice icon={isShared ? '👥' : '🔒'}>
        {isShared ? `Everyone in ${directory.household.name} will see this.` : 'Only you will see this.'}
      </Notice>
    </>
  );
}
