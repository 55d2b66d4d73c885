import { fromMinor, LIMITS, toMinor } from '@household-budget/entities';
import { money } from '../../shared/format.js';
import {
  AmountField,
  amountText,
  Card,
  Field,
  Notice,
  Stack,
  TextField,
  useForm,
  useFormField,
} from '../../shared/ui/index.js';
import { blankItem, itemsTotalOf } from './values.js';

/** Items are a note of the bill, so a difference is pointed out and never refused. */
export function ItemsWarning({ entry }) {
  const { setFieldValue } = useForm();
  const { lineItems, amount, currency } = entry;
  const total = itemsTotalOf(entry);
  if (lineItems.length === 0 || (amount && toMinor(amount, currency) === total)) return null;
  const adopt = {
    label: 'Use it',
    onPress: () => setFieldValue('amount', amountText(fromMinor(total, currency))),
  };
  return (
    <Notice tone="warning" icon="🧮" action={total > 0 && adopt}>
      {`The items add up to ${money(total, currency)}, which is not the amount.`}
    </Notice>
  );
}

export function ItemFields({ currency }) {
  const { value: items, setValue, error } = useFormField('lineItems');
  const add = items.length < LIMITS.lineItems && {
    label: 'Add an item',
    onPress: () => setValue([...items, blankItem()]),
  };
  return (
    <Field label="Items" action={add} error={error}>
      {items.map((item, index) => (
        <Card key={item.id}>
          <TextField
            name={`lineItems.${index}.name`}
            label={`Item ${index + 1}`}
            action={{ label: 'Remove', onPress: () => setValue(items.filter((other) => other !== item)) }}
          />
          <Stack row gap="sm" align="flex-start">
            <TextField
              grow
              name={`lineItems.${index}.qty`}
              label="Quantity"
              placeholder="1"
              inputMode="decimal"
            />
            <AmountField grow name={`lineItems.${index}.price`} label="Price each" currency={currency} />
          </Stack>
        </Card>
      ))}
    </Field>
  );
}
