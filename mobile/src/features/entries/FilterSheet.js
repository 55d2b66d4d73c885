import { object } from 'yup';
import {
  ChipsField,
  DateField,
  endRule,
  Form,
  Sheet,
  Stack,
  SubmitButton,
  TextField,
} from '../../shared/ui/index.js';
import { useHabits } from '../entryForm/hooks.js';
import { WhoseFields } from './WhoseFields.js';

export const KIND_OPTIONS = [
  { value: 'expense', label: 'Expenses' },
  { value: 'income', label: 'Income' },
  { value: 'transfer', label: 'Transfers' },
  { value: 'loan', label: 'Loans' },
];

const BLANK = { kind: null, accountIds: [], memberId: null, categoryIds: [], tag: '', from: null, to: null };

const schema = object({ to: endRule('from') });

export function FilterSheet({ filter, onChange, onClose }) {
  const tags = useHabits().data?.tags;
  const initialValues = Object.fromEntries(
    Object.entries(BLANK).map(([key, blank]) => [key, filter[key] ?? blank]),
  );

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
        <WhoseFields />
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
