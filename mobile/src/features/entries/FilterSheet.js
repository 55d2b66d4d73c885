import { isOpen } from '@household-budget/entities';
import { object, string } from 'yup';
import { useDirectory } from '../../shared/store/hooks.js';
import { ChipsField, DateField, Form, Sheet, Stack, SubmitButton, TextField } from '../../shared/ui/index.js';
import { accountOption } from '../accounts/labels.js';
import { categoryOption } from '../categories/labels.js';
import { useHabits } from '../entryForm/hooks.js';
import { memberOption } from '../household/labels.js';
import { NO_CATEGORY } from './filter.js';

export const KIND_OPTIONS = [
  { value: 'expense', label: 'Expenses' },
  { value: 'income', label: 'Income' },
  { value: 'transfer', label: 'Transfers' },
  { value: 'loan', label: 'Loans' },
];

const BLANK = { kind: null, accountIds: [], memberId: null, categoryIds: [], tag: '', from: null, to: null };

const schema = object({
  to: string()
    .nullable()
    .test('order', 'The end cannot be before the start.', (to, { parent }) => !to || !(to < parent.from)),
});

export function FilterSheet({ filter, onChange, onClose }) {
  const { me, accounts, members, categories, find } = useDirectory();
  const tags = useHabits().data?.tags;
  const initialValues = Object.fromEntries(
    Object.entries(BLANK).map(([key, blank]) => [key, filter[key] ?? blank]),
  );
  const accountOptions = accounts.filter((account) => isOpen(account, me)).map(accountOption);
  const categoryOptions = [
    ...categories.map((category) => categoryOption(category, find)),
    { value: NO_CATEGORY, label: 'No category' },
  ];

  function apply(values) {
    onChange(
      Object.fromEntries(
        Object.entries(values).map(([key, value]) => [key, value?.length ? value : undefined]),
      ),
    );
    onClose();
  }

  return (
    <Sheet title="Filters" onClose={onClose}>
      <Form initialValues={initialValues} schema={schema} onSubmit={apply} confirmLeave={false}>
        <ChipsField name="kind" label="Kind" options={KIND_OPTIONS} optional />
        <ChipsField name="accountIds" label="Account" options={accountOptions} multiple limit={3} />
        <ChipsField name="memberId" label="Member" options={members.map(memberOption)} optional limit={4} />
        <ChipsField name="categoryIds" label="Category" options={categoryOptions} multiple limit={3} />
        <TextField name="tag" label="Tag" suggestions={tags} autoCapitalize="none" />
        <Stack row>
          <DateField name="from" label="From" optional grow />
          <DateField name="to" label="To" optional grow />
        </Stack>
        <SubmitButton label="Show entries" />
      </Form>
    </Sheet>
  );
}
