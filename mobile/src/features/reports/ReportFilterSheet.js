import { object, string } from 'yup';
import { DateField, endRule, Form, Sheet, Stack, SubmitButton, TextField } from '../../shared/ui/index.js';
import { WhoseFields } from '../entries/WhoseFields.js';
import { useHabits } from '../entryForm/hooks.js';

const schema = object({
  from: string().required('Choose the first day.'),
  to: endRule('from').required('Choose the last day.'),
});

export function ReportFilterSheet({ filter, onChange, onClose }) {
  const shops = useHabits().data?.shops;
  const { from, to, accountIds = [], memberId = null, categoryIds = [], shop = '' } = filter;

  function apply(values) {
    const tidy = Object.entries({ ...values, shop: values.shop.trim() });
    onChange(Object.fromEntries(tidy.map(([key, value]) => [key, value?.length ? value : undefined])));
    onClose();
  }

  return (
    <Sheet title="Filters" onClose={onClose}>
      <Form
        initialValues={{ from, to, accountIds, memberId, categoryIds, shop }}
        schema={schema}
        onSubmit={apply}
        confirmLeave={false}
      >
        <Stack row align="flex-start">
          <DateField name="from" label="From" grow />
          <DateField name="to" label="To" grow />
        </Stack>
        <WhoseFields />
        <TextField name="shop" label="Shop" suggestions={shops} />
        <SubmitButton label="Show report" />
      </Form>
    </Sheet>
  );
}
